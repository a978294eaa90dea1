import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { describeError } from '../../api/errorMessages';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import type { Action } from '../../types/action';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An entry is left out when it is falsy, as in `can('…') && { … }`. */
export type OptionalActions = (Action | false | null | undefined)[];

interface ActionMenuProps {
  title: string;
  actions: OptionalActions;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose(): void }): ReactElement {
  const { tw } = useTheme();
  const { showToast } = useFeedback();

  function runAction(action: Action): void {
    onClose();
    // Deferred until the sheet is gone, so that the action can present a modal of its own.
    new Promise(resolve => setTimeout(resolve, 0))
      .then(action.onPress)
      .catch(error => showToast(describeError(error), 'error'));
  }

  return (
    <Dialog title={title} width={380} onClose={onClose} isBare>
      <ScrollView contentContainerStyle={tw`pb-3`}>
        {actions.map(
          action =>
            action && (
              <Touchable
                key={action.label}
                label={action.label}
                disabled={Boolean(action.disabledReason)}
                onPress={() => runAction(action)}
                style={tw`min-h-13 flex-row items-center gap-3 px-5 py-1.5`}
              >
                <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'neutral'} />
                <View style={tw`flex-1`}>
                  <Text variant="strong" color={getLabelColor(action)}>
                    {action.label}
                  </Text>
                  {action.disabledReason ? (
                    <Text variant="caption">{action.disabledReason}</Text>
                  ) : null}
                </View>
              </Touchable>
            ),
        )}
      </ScrollView>
    </Dialog>
  );
}

function getLabelColor({
  disabledReason,
  isDestructive,
}: Action): 'secondary' | 'danger' | 'primary' {
  if (disabledReason) {
    return 'secondary';
  }
  return isDestructive ? 'danger' : 'primary';
}

/** The "…" button with its sheet. Renders nothing without actions. */
export function ActionMenu(
  props: ActionMenuProps & { label?: string; isPlain?: boolean },
): ReactElement | null {
  const { title, actions, label = 'More actions', isPlain } = props;
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        variant={isPlain ? 'plain' : 'outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
