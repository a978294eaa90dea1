import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ImportButton } from '../../components/imports/ImportButton';
import { StateMessage } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { useRowEffects } from '../../hooks/useRowEffects';

/** Shown above a board for which the server counts no deals, unless one is waiting to sync. */
export function FirstDealPrompt({ onCreate }: { onCreate(): void }): ReactElement | null {
  const hasQueuedDeal = useRowEffects('deals', 0).some(effect => effect.isPending);
  if (hasQueuedDeal) {
    return null;
  }
  return (
    <Card>
      <StateMessage
        icon={Handshake}
        title="No open deals"
        message="Add one, then hold and drag its card through the stages."
        action={{ label: 'Add a deal', icon: Plus, onPress: onCreate }}
      >
        <ImportButton kind="deals" />
      </StateMessage>
    </Card>
  );
}
