import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickFile, pickImage, takePhoto } from './pickers';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

test('without the camera permission the camera is unavailable and stays closed', async () => {
  request.mockResolvedValueOnce('blocked');

  const result = await takePhoto();

  expect(result).toBe('cameraUnavailable');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the media type image/jpg becomes image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });

  const image = await pickImage();

  expect(image.contentType).toBe('image/jpeg');
});

test('a cancelled image picker resolves with null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(pickImage()).resolves.toBeNull();
});

test('a picked document has the URI of its local copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.csv', type: 'text/csv', size: 3 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/a.csv' }]);

  const file = await pickFile();

  expect(file.uri).toBe('file:///cache/a.csv');
});

test('a cancelled document picker resolves with null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(pickFile()).resolves.toBeNull();
});
