import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { navigationRef } from './navigationRef';

/** Returns false to leave the press to the navigator or, on the dashboard, to the system. */
function handleBackPress(): boolean {
  if (navigationRef.canGoBack() || navigationRef.getCurrentRoute()?.name === 'Dashboard') {
    return false;
  }
  navigationRef.dispatch(CommonActions.reset({ routes: [{ name: 'Dashboard' }] }));
  return true;
}

/** Android's back button goes from a section to the dashboard before it leaves the app. */
export function useBackToDashboard(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);
}
