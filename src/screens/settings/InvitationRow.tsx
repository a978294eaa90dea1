import { isPast } from 'date-fns/isPast';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ROLE_LABELS } from '../../../server/src/domain/roleLabels.ts';
import { resendInvitation, revokeInvitation, type Invitation } from '../../api/invitations';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

function describeStatus({ mailedAt, expiresAt }: Invitation): string {
  if (!mailedAt || !expiresAt) {
    return 'E-mail waiting to be sent';
  }
  return isPast(expiresAt) ? 'Expired' : `Valid until ${formatDate(expiresAt, 'd MMM')}`;
}

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, email, role } = invitation;
  const { showToast, askConfirmation } = useFeedback();
  const sendRequest = useSendRequest();

  async function sendAgain(): Promise<void> {
    await sendRequest(resendInvitation(id));
    showToast('Invitation sent again');
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Withdraw the invitation?',
      message: `The code sent to ${email} stops working.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(revokeInvitation(id));
      showToast('Invitation withdrawn');
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={Mail} tone="info" size={36} />}
      title={email}
      subtitle={joinParts([ROLE_LABELS[role], describeStatus(invitation)])}
      trailingControl={
        <ActionMenu
          title={email}
          label={`Actions for ${email}`}
          isPlain
          actions={[
            { label: 'Send again', icon: Send, onPress: sendAgain },
            { label: 'Withdraw', icon: Trash, isDestructive: true, onPress: confirmRevocation },
          ]}
        />
      }
    />
  );
}
