import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { ROLE_LABELS } from '../../../server/src/domain/roleLabels.ts';
import { updateMember, type Member } from '../../api/members';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useLayout } from '../../hooks/useLayout';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { DeactivationDialog } from './DeactivationDialog';
import { MemberFormDialog } from './MemberFormDialog';

function MemberStatus({ member }: { member: Member }): ReactElement {
  const { baseCurrency } = useSession().workspace;
  if (!member.active) {
    return <Badge label="Deactivated" />;
  }
  return member.billRate ? (
    <Text variant="strong">{formatMoney(member.billRate, baseCurrency)}/h</Text>
  ) : (
    <Text variant="caption">No rate</Text>
  );
}

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { isCompact } = useLayout();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const [openDialog, setOpenDialog] = useState<'edit' | 'deactivate' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function reactivateMember(): Promise<void> {
    await sendRequest(updateMember(member.id, { active: true }));
    showToast(`${member.name} is active again`);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={joinParts([
          ROLE_LABELS[member.role],
          !isCompact && (member.email ?? 'No sign-in'),
        ])}
        trailing={<MemberStatus member={member} />}
        onPress={() => setOpenDialog('edit')}
        trailingControl={
          <ActionMenu
            title={member.name}
            label={`Actions for ${member.name}`}
            isPlain
            actions={[
              { label: 'Edit role and rates', icon: Pencil, onPress: () => setOpenDialog('edit') },
              member.active
                ? {
                    label: 'Deactivate',
                    icon: UserX,
                    isDestructive: true,
                    onPress: () => setOpenDialog('deactivate'),
                  }
                : { label: 'Reactivate', icon: UserCheck, onPress: reactivateMember },
            ]}
          />
        }
      />
      {openDialog === 'edit' && <MemberFormDialog member={member} onClose={closeDialog} />}
      {openDialog === 'deactivate' && <DeactivationDialog member={member} onClose={closeDialog} />}
    </>
  );
}
