import { CommonActions, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import type { Action } from '../../types/action';
import { HeaderTimer } from '../timer/HeaderTimer';
import { ActionMenu, type OptionalActions } from '../ui/ActionMenu';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDrawer } from './drawerContext';

// A longer title would be cut off between the buttons of a phone's top bar.
const MAX_PHONE_TITLE_LENGTH = 14;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Only its icon shows on a phone. */
  primaryAction?: Action | false;
  menuActions?: OptionalActions;
}

export function TopBar(props: TopBarProps & { hasTimer: boolean }): ReactElement {
  const { title, subtitle, primaryAction, menuActions = [], hasTimer } = props;
  const { tw } = useTheme();
  const { isCompact, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const navigator = useNavigator();
  const { openDrawer } = useDrawer();
  const { member } = useSession();
  const contributedButtons = useContributions('topBarButtons');
  const routeKey = useRoute().key;
  const isFirstScreen = useNavigationState(state => state.routes[0]?.key === routeKey);

  const sharedButtons = !isCompact || isFirstScreen ? contributedButtons : [];
  const isCrowded = isCompact && menuActions.some(Boolean);
  const visibleButtons = sharedButtons.filter(({ menuEntry }) => !(isCrowded && menuEntry));
  const overflowActions = sharedButtons.map(
    ({ menuEntry }) =>
      isCrowded &&
      menuEntry && {
        ...menuEntry,
        onPress: () => navigator.dispatch(CommonActions.navigate(menuEntry.route)),
      },
  );
  const titleVariant = isCompact && title.length > MAX_PHONE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={[tw`border-b border-border bg-surface`, { paddingTop: insets.top }]}>
      <View
        style={[
          tw.style('min-h-16.5 flex-row items-center py-2', isCompact ? 'gap-1.5' : 'gap-2.5'),
          { paddingHorizontal: pagePadding },
        ]}
      >
        {!isFirstScreen && <IconButton icon={ArrowLeft} label="Back" onPress={navigator.goBack} />}
        {isFirstScreen && isCompact && (
          <IconButton icon={Menu} label="Open menu" onPress={openDrawer} />
        )}
        <View style={tw.style('flex-1', isCompact && 'pl-1')}>
          <Text variant={titleVariant} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle && !(isCompact && isFirstScreen) ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasTimer && <HeaderTimer />}
        {primaryAction && <Button variant="primary" isLabelHidden={isCompact} {...primaryAction} />}
        <ActionMenu title={title} actions={[...overflowActions, ...menuActions]} />
        {visibleButtons.map(({ component: TopBarButton, order }) => (
          <TopBarButton key={order} />
        ))}
        {!isCompact && (
          <Touchable
            label="Your profile"
            onPress={() => navigator.navigate('Settings', { page: 'profile' })}
            style={tw`h-11 w-11 items-center justify-center`}
          >
            <Avatar name={member.name} size={40} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
