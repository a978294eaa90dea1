import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useRowEffects } from '../../hooks/useRowEffects';

/** Shown above a board for which the server counts no deals, unless one is waiting to sync. */
export function FirstDealPrompt({ onCreate }: { onCreate(): void }): ReactElement | null {
  const hasQueuedDeal = useRowEffects('deals', 0).some(effect => effect.isPending);
  if (hasQueuedDeal) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title="No open deals"
        subtitle="Add one, then hold and drag its card through the stages."
        leading={<IconTile icon={Handshake} />}
        trailingControl={<Button label="Add a deal" variant="tinted" onPress={onCreate} />}
        isFirst
      />
    </Card>
  );
}
