import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState, type ReactElement } from 'react';
import { deleteSignIn, getSessionListQuery } from '../../api/auth';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { DeletionCard } from './DeletionCard';
import { PasswordFormDialog } from './PasswordFormDialog';
import { SessionRow } from './SessionRow';

export function SecurityPage(): ReactElement {
  const { member, workspace } = useSession();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const sessions = useApiQuery(getSessionListQuery());
  const { refetch } = sessions;

  useEffect(() => void refetch(), [refetch]);

  return (
    <ScrollPage isPane>
      <Card>
        <ListRow
          leading={<IconTile icon={KeyRound} size={36} />}
          title="Change password"
          subtitle="Also signs out your other devices"
          isFirst
          hasChevron
          onPress={() => setIsChangingPassword(true)}
        />
      </Card>
      <Card>
        <CardHeader title="Signed-in devices" subtitle="Sign out any that you don’t recognise" />
        <QueryView query={sessions} subject="your devices" skeletonRowCount={2}>
          {({ items }) =>
            items.map(session => (
              <SessionRow key={session.id} session={session} onRevoked={refetch} />
            ))
          }
        </QueryView>
      </Card>
      <DeletionCard
        label="Delete my sign-in"
        summary={`Leave ${workspace.name} for good`}
        title={`Delete ${member.email}?`}
        consequences={`Your e-mail address and password are deleted. Your name, hours and work stay in the records of ${workspace.name}.`}
        successMessage="Your sign-in was deleted"
        createRequest={deleteSignIn}
      />
      {isChangingPassword && (
        <PasswordFormDialog onChanged={refetch} onClose={() => setIsChangingPassword(false)} />
      )}
    </ScrollPage>
  );
}
