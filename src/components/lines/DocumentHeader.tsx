import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Action } from '../../types/action';
import { ActionMenu, type OptionalActions } from '../ui/ActionMenu';
import { Button, IconButton } from '../ui/Button';

export interface HeaderActions {
  /** The next step in the document's lifecycle. */
  mainAction: Action | false;
  quickAction: Action | false;
  menuActions: OptionalActions;
}

interface DocumentHeaderProps extends PropsWithChildren {
  actions: HeaderActions;
  menuTitle: string;
  menuLabel: string;
}

/** A document's title, given as `children`, beside its actions. */
export function DocumentHeader(props: DocumentHeaderProps): ReactElement {
  const { actions, menuTitle, menuLabel, children } = props;
  const { mainAction, quickAction, menuActions } = actions;
  const { tw } = useTheme();
  const { isCompact, isWide } = useLayout();
  const isStacked = isCompact && Boolean(mainAction);
  return (
    <View style={tw.style('gap-3', !isStacked && 'flex-row items-start')}>
      <View style={tw.style(!isStacked && 'flex-1')}>{children}</View>
      <View style={tw`flex-row gap-2`}>
        {quickAction && <IconButton {...quickAction} />}
        <ActionMenu title={menuTitle} label={menuLabel} actions={menuActions} />
        {mainAction && (
          <Button
            {...mainAction}
            variant={!isWide && !mainAction.disabledReason ? 'primary' : 'secondary'}
            style={tw.style(isCompact && 'flex-1')}
          />
        )}
      </View>
    </View>
  );
}
