import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/theme';
import { useContributions } from '../hooks/useContributions';
import { useLayout } from '../hooks/useLayout';
import { createNavigationTheme } from '../theme/navigationTheme';
import { PHONE_DRAWER_WIDTH, RAIL_WIDTH, SIDEBAR_WIDTH } from '../theme/theme';
import { MainStack } from './MainStack';
import { navigationRef, type DrawerParams } from './navigationRef';
import { Sidebar } from './Sidebar';
import { useSignedInLinking } from './useSignedInLinking';

const Drawer = createDrawerNavigator<DrawerParams>();

export function SignedInNavigator(): ReactElement {
  const theme = useTheme();
  const { isCompact, isRail } = useLayout();
  const insets = useSafeAreaInsets();
  const backgroundComponents = useContributions('backgroundComponents');
  const { linking, onReady } = useSignedInLinking();
  const permanentWidth = isRail ? RAIL_WIDTH : SIDEBAR_WIDTH;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={onReady}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Drawer.Navigator
        drawerContent={props => <Sidebar {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: isCompact ? 'front' : 'permanent',
          // The edge swipe belongs to the stack's back gesture.
          swipeEnabled: false,
          overlayColor: theme.colors.scrim,
          drawerStyle: {
            width: insets.left + (isCompact ? PHONE_DRAWER_WIDTH : permanentWidth),
            borderRightColor: theme.colors.border,
          },
        }}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
      {backgroundComponents.map(({ component: BackgroundComponent, order }) => (
        <BackgroundComponent key={order} />
      ))}
    </NavigationContainer>
  );
}
