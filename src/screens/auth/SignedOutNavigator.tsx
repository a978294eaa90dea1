import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTheme } from '../../context/theme';
import { createNavigationTheme } from '../../theme/navigationTheme';
import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import type { AuthRoutes } from './routes';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

let handledLaunchUrl: string | null = null;

/** The system keeps reporting the launch URL, which would reopen a used invitation after sign-out. */
async function getUnhandledLaunchUrl(): Promise<string | null> {
  const launchUrl = await Linking.getInitialURL();
  const isHandled = launchUrl === handledLaunchUrl;
  handledLaunchUrl = launchUrl;
  return isHandled ? null : launchUrl;
}

const LINKING: LinkingOptions<AuthRoutes> = {
  prefixes: ['millrace://'],
  getInitialURL: getUnhandledLaunchUrl,
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: '',
      CreateWorkspace: 'sign-up',
      AcceptInvitation: 'invitations',
      ResetPassword: 'reset-password',
    },
  },
};

export function SignedOutNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer
      linking={LINKING}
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
