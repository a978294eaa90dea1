import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import { PendingBadge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useTheme } from '../../context/theme';
import type { QueuedChange } from '../../store/queueSlice';
import { useStoreSelector } from '../../store/store';
import { useSyncEngine } from '../../sync/SyncProvider';
import { formatInstant } from '../../utils/dates';
import { RefusedChangeEditor } from './RefusedChangeEditor';
import { RefusedChangeRow } from './RefusedChangeRow';

export function PendingChangesScreen(): ReactElement {
  const { tw } = useTheme();
  const { queue } = useSyncEngine();
  const changes = useStoreSelector(state => state.queue.changes);
  const isOnline = useStoreSelector(state => state.connection.isOnline);
  const [editedChange, setEditedChange] = useState<QueuedChange | null>(null);
  const refusedChanges = changes.filter(change => change.refusal);
  const waitingChanges = changes.filter(change => !change.refusal);

  return (
    <Screen title="Pending changes" subtitle="Made on this device, not on the server yet">
      <ScrollPage>
        {refusedChanges.length > 0 && (
          <Card>
            <CardHeader title="Couldn’t be saved" subtitle="These stay here until you decide." />
            {refusedChanges.map(change => (
              <RefusedChangeRow
                key={change.clientId}
                change={change}
                onEdit={() => setEditedChange(change)}
              />
            ))}
          </Card>
        )}
        {waitingChanges.length > 0 && (
          <Card>
            <CardHeader
              title="Waiting to sync"
              subtitle="They are sent in this order."
              trailing={
                isOnline && (
                  <Button label="Sync now" icon={RefreshCw} variant="link" onPress={queue.flush} />
                )
              }
            />
            {waitingChanges.map(({ clientId, label, createdAt }) => (
              <ListRow
                key={clientId}
                title={label}
                subtitle={formatInstant(createdAt)}
                trailing={<PendingBadge />}
              />
            ))}
          </Card>
        )}
        {changes.length === 0 && (
          <Card style={tw`grow`}>
            <StateMessage
              icon={CloudCheck}
              tone="success"
              title="Everything is synced"
              message="Changes that you make without a connection wait here until they reach the server."
            />
          </Card>
        )}
      </ScrollPage>
      {editedChange && (
        <RefusedChangeEditor change={editedChange} onClose={() => setEditedChange(null)} />
      )}
    </Screen>
  );
}
