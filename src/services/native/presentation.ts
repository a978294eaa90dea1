import { Platform } from 'react-native';

const MODAL_DISMISSAL_MS = 200;

/**
 * iOS libraries present from the topmost view controller. Right after a sheet's button is pressed
 * that is still the closing sheet, whose dismissal would also dismiss the picker or share sheet.
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, MODAL_DISMISSAL_MS));
  }
}
