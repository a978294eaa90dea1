import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { ImportButton } from '../../components/imports/ImportButton';
import { StateMessage } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useRowEffects } from '../../hooks/useRowEffects';
import type { Action } from '../../types/action';

interface FirstDealPromptProps {
  /** The board. */
  children: ReactElement;
  isBoardEmpty: boolean;
  /** When the server's count was fetched. */
  countedAt: number;
  createAction: Action | false;
}

/** Replaces a board for which the server counts no deals, unless this device has changed one since. */
export function FirstDealPrompt(props: FirstDealPromptProps): ReactElement {
  const { children, isBoardEmpty, countedAt, createAction } = props;
  const { tw } = useTheme();
  const hasUncountedChange = useRowEffects('deals', countedAt).length > 0;
  if (!isBoardEmpty || hasUncountedChange) {
    return children;
  }
  return (
    <Card style={tw`flex-1`}>
      <StateMessage
        icon={Handshake}
        title="No open deals"
        message="Each deal is a card that moves through the stages, from first call to won."
        action={createAction && { ...createAction, label: 'Add a deal' }}
      >
        <ImportButton kind="deals" />
      </StateMessage>
    </Card>
  );
}
