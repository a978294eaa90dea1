import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainStorage } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an item has its own service and stays readable while the device is locked', async () => {
  await keychainStorage.setItem('sessionToken', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('sessionToken', 'secret', {
    service: 'app.millrace.sessionToken',
    accessible: 'afterFirstUnlock',
  });
});

test('a missing item reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.getItem('sessionToken')).resolves.toBeNull();
});
