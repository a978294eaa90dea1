import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useContributions } from '../../hooks/useContributions';
import { useNavigator } from '../../hooks/useNavigator';
import type { Action } from '../../types/action';
import type { CreateAction } from '../../types/feature';

type DialogAction = Extract<CreateAction, { dialog: unknown }>;

/** Every feature's create actions, and the dialog that one of them has opened. */
export function useCreateActions(): { actions: Action[]; dialog: ReactElement | undefined } {
  const navigator = useNavigator();
  const [openAction, setOpenAction] = useState<DialogAction>();
  const actions = useContributions('createActions').map(action => ({
    label: action.label,
    icon: action.icon,
    onPress: () =>
      'route' in action
        ? navigator.dispatch(CommonActions.navigate(action.route))
        : setOpenAction(action),
  }));
  const dialog = openAction && <openAction.dialog onClose={() => setOpenAction(undefined)} />;
  return { actions, dialog };
}
