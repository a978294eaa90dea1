import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { revokeSession, type SessionSummary } from '../../api/auth';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatInstant } from '../../utils/dates';

interface SessionRowProps {
  session: SessionSummary;
  onRevoked(): Promise<unknown>;
}

export function SessionRow({ session, onRevoked }: SessionRowProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const deviceName = session.deviceName ?? 'Unnamed device';

  async function signOutDevice(): Promise<void> {
    await sendRequest(revokeSession(session.id));
    await onRevoked();
    showToast(`${deviceName} signed out`);
  }

  return (
    <ListRow
      leading={<IconTile icon={TabletSmartphone} tone="neutral" size={36} />}
      title={deviceName}
      subtitle={`Signed in · ${formatInstant(session.createdAt)}`}
      trailing={session.isCurrent && <Badge label="This device" tone="success" />}
      trailingControl={
        !session.isCurrent && (
          <IconButton
            icon={LogOut}
            label={`Sign out ${deviceName}`}
            variant="plain"
            onPress={signOutDevice}
          />
        )
      }
    />
  );
}
