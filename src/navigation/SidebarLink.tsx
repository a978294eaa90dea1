import { CommonActions, DrawerActions } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../components/ui/Badge';
import { Gradient } from '../components/ui/Gradient';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useTheme } from '../context/theme';
import { useLayout } from '../hooks/useLayout';
import type { SidebarItem } from '../types/feature';
import { navigationRef } from './navigationRef';

interface SidebarLinkProps {
  item: SidebarItem;
  isActive: boolean;
}

function openSection({ route }: SidebarItem): void {
  navigationRef.dispatch(DrawerActions.closeDrawer());
  navigationRef.dispatch(CommonActions.reset({ routes: [{ name: route }] }));
}

// Memoized, because the sidebar renders on every navigation.
export const SidebarLink = memo(function SidebarLink(props: SidebarLinkProps): ReactElement {
  const { item, isActive } = props;
  const { label, icon, useBadgeCount = () => 0 } = item;
  const { tw } = useTheme();
  const { isRail } = useLayout();
  const badgeCount = useBadgeCount();
  const color = isActive ? 'on-gradient' : 'secondary';

  return (
    <Touchable
      role="link"
      label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={() => openSection(item)}
      style={tw.style(
        'min-h-11 flex-row items-center gap-3 overflow-hidden rounded-xl',
        isRail ? 'justify-center' : 'px-3',
      )}
    >
      {isActive && <Gradient />}
      <Icon icon={icon} color={color} size={19} />
      {!isRail && (
        <Text variant="strong" color={color} numberOfLines={1} style={tw`flex-1`}>
          {label}
        </Text>
      )}
      {badgeCount > 0 && !isRail && <Badge label={String(badgeCount)} tone="accent" />}
      {badgeCount > 0 && isRail && (
        <View style={tw`absolute right-2 top-2 h-2 w-2 rounded-full bg-floating-accent`} />
      )}
    </Touchable>
  );
});
