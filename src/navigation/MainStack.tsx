import type { DrawerScreenProps } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { DrawerContext } from '../components/layout/drawerContext';
import { Screen } from '../components/layout/Screen';
import { NotAllowedMessage } from '../components/states/QueryView';
import { Button } from '../components/ui/Button';
import { useFeatures } from '../context/features';
import { useSession } from '../context/session';
import { useLayout } from '../hooks/useLayout';
import { leaveScreen, useNavigator } from '../hooks/useNavigator';
import type { DrawerParams } from './navigationRef';
import { useBackToDashboard } from './useBackToDashboard';

const Stack = createNativeStackNavigator();

function NotAllowedScreen(): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Millrace">
      <NotAllowedMessage>
        <Button label="Go back" onPress={() => leaveScreen(navigator)} />
      </NotAllowedMessage>
    </Screen>
  );
}

export function MainStack({ navigation }: DrawerScreenProps<DrawerParams>): ReactElement {
  const { can } = useSession();
  const { isCompact } = useLayout();
  const screens = useFeatures().flatMap(feature => feature.screens ?? []);
  const drawer = useMemo(() => ({ openDrawer: () => navigation.openDrawer() }), [navigation]);
  useBackToDashboard();

  return (
    <DrawerContext value={drawer}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          animation: isCompact ? 'default' : 'none',
        }}
      >
        {screens.map(({ name, component, permission }) => (
          <Stack.Screen
            key={name}
            name={name}
            // ScreenDefinition has already matched each component to its route's parameters.
            component={
              !permission || can(permission) ? (component as ComponentType) : NotAllowedScreen
            }
          />
        ))}
      </Stack.Navigator>
    </DrawerContext>
  );
}
