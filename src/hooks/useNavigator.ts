import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from '../types/navigation';

export type Navigator = NativeStackNavigationProp<RouteParams>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

/** Goes back or, on a screen that a link opened directly, to the dashboard. */
export function leaveScreen(navigator: Navigator): void {
  if (navigator.canGoBack()) {
    navigator.goBack();
  } else {
    navigator.reset({ routes: [{ name: 'Dashboard' }] });
  }
}
