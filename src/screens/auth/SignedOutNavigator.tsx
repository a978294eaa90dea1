import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/theme';
import { createNavigationTheme } from '../../theme/navigationTheme';
import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import type { AuthRoutes } from './routes';
import { SignInScreen } from './SignInScreen';
import { useDeviceCleanup } from './useDeviceCleanup';
import { useSignedOutLinking } from './useSignedOutLinking';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function SignedOutNavigator(): ReactElement {
  const theme = useTheme();
  const linking = useSignedOutLinking();
  useDeviceCleanup();

  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
        <Stack.Screen
          name="AcceptInvitation"
          component={AcceptInvitationScreen}
          getId={({ params }) => params?.code}
        />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
