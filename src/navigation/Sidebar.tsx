import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import { Fragment, memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/ui/Button';
import { Logo } from '../components/ui/Logo';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { usePreferences } from '../context/preferences';
import { useTheme } from '../context/theme';
import { useContributions } from '../hooks/useContributions';
import { useLayout } from '../hooks/useLayout';
import type { SidebarItem } from '../types/feature';
import { SidebarLink } from './SidebarLink';

const TITLED_SECTIONS = ['Sales', 'Work', 'Finance'] as const;

const SidebarHeader = memo(function SidebarHeader(): ReactElement {
  const { tw } = useTheme();
  const { isRail, isCompact } = useLayout();
  const { updatePreferences } = usePreferences();
  const toggleSidebar = (): void => void updatePreferences({ isSidebarCollapsed: !isRail });

  if (isRail) {
    return (
      <Touchable
        label="Expand sidebar"
        onPress={toggleSidebar}
        style={tw`h-16 items-center justify-center`}
      >
        <Logo />
      </Touchable>
    );
  }
  return (
    <View style={tw`h-16 flex-row items-center gap-2.5 pl-5 pr-2`}>
      <Logo />
      <Text variant="wordmark" style={tw`flex-1`}>
        Millrace
      </Text>
      {!isCompact && (
        <IconButton
          icon={ChevronsLeft}
          label="Collapse sidebar"
          variant="plain"
          onPress={toggleSidebar}
        />
      )}
    </View>
  );
});

export function Sidebar({ state }: DrawerContentComponentProps): ReactElement {
  const { tw } = useTheme();
  const { isRail } = useLayout();
  const insets = useSafeAreaInsets();
  const items = useContributions('sidebarItems');
  const stackedNames = state.routes[0]?.state?.routes.map(route => route.name) ?? ['Dashboard'];
  const activeName = stackedNames.filter(name => items.some(item => item.route === name)).at(-1);

  function renderLinks(section: SidebarItem['section']): ReactElement[] {
    return items
      .filter(item => item.section === section)
      .map(item => (
        <SidebarLink key={item.route} item={item} isActive={item.route === activeName} />
      ));
  }

  return (
    <View
      role="navigation"
      style={[
        tw`flex-1`,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingBottom: Math.max(insets.bottom, 14),
        },
      ]}
    >
      <SidebarHeader />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={tw`px-3.5`}>
        {renderLinks('top')}
        {TITLED_SECTIONS.filter(section => items.some(item => item.section === section)).map(
          section => (
            <Fragment key={section}>
              {isRail ? (
                <View style={tw`mx-2.5 my-2.5 h-px bg-border`} />
              ) : (
                <Text variant="overline" style={tw`px-3 pb-1 pt-2.5`}>
                  {section}
                </Text>
              )}
              {renderLinks(section)}
            </Fragment>
          ),
        )}
      </ScrollView>
      <View style={tw`px-3.5 pt-1`}>{renderLinks('bottom')}</View>
    </View>
  );
}
