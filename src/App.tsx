import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './components/layout/RenderErrorBoundary';
import { FeedbackHost } from './components/ui/FeedbackHost';
import { DeviceServicesContext } from './context/deviceServices';
import { FeaturesContext } from './context/features';
import { FeedbackProvider } from './context/feedback';
import { PreferencesProvider } from './context/preferences';
import { AuthenticationProvider, SessionProvider, useAuthentication } from './context/session';
import { ThemeProvider, useTheme } from './context/theme';
import { FEATURES } from './navigation/features';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './screens/auth/SignedOutNavigator';
import type { DeviceServices } from './services/deviceServices';
import { SyncProvider } from './sync/SyncProvider';

function AppContent(): ReactElement {
  const { tw } = useTheme();
  const { session } = useAuthentication();
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <RenderErrorBoundary>
        {session ? (
          <SessionProvider session={session}>
            <SyncProvider key={session.token} session={session}>
              <SignedInNavigator />
            </SyncProvider>
          </SessionProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </RenderErrorBoundary>
      <FeedbackHost />
    </GestureHandlerRootView>
  );
}

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
  return (
    <DeviceServicesContext value={deviceServices}>
      <FeaturesContext value={FEATURES}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemeProvider>
                <FeedbackProvider>
                  <AuthenticationProvider>
                    <AppContent />
                  </AuthenticationProvider>
                </FeedbackProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </FeaturesContext>
    </DeviceServicesContext>
  );
}
