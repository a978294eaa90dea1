import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { nativeSharingServices as sharing } from './sharing';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../testing/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/Print/1.pdf' }),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a PDF is shared under its own name, and a cancel is not a failure', async () => {
  await sharing.sharePdf('<p>Invoice</p>', 'Invoice 2027/1');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/downloads/uuid/Invoice%202027_1.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a kept file is shared from the cache directory', async () => {
  const uri = 'file:///documents/queued-files/1';

  await sharing.shareFile({ uri, name: 'receipt.jpg', contentType: 'image/jpeg' });

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/downloads/uuid/receipt.jpg');
});

test('closing the print dialog is not a failure', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(sharing.printHtml('<p>Invoice</p>')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue(new Error('The print job failed.'));

  await expect(sharing.printHtml('<p>Invoice</p>')).rejects.toThrow('The print job failed.');
});
