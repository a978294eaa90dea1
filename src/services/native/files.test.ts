import BlobUtil from 'react-native-blob-util';
import { nativeFileServices as files } from './files';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../testing/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('./pickers', () => ({}));

const TRANSFER = { url: 'https://millrace.example/files', headers: {} };
const RECEIPT = { uri: 'file:///cache/a%20b.jpg', name: 'a.jpg', contentType: 'image/jpeg' };

function mockResponse(status, headers = {}) {
  const response = Promise.resolve({ info: () => ({ status, headers }), text: () => '{}' });
  BlobUtil.fetch.mockReturnValue(
    Object.assign(response, { progress: jest.fn(), uploadProgress: jest.fn() }),
  );
}

function getUploadedPart() {
  const [, , , parts] = BlobUtil.fetch.mock.lastCall;
  return parts.at(-1);
}

beforeEach(() => {
  BlobUtil.paths.clear();
  BlobUtil.paths.add('/cache/a b.jpg');
  mockResponse(200);
});

test('a kept file is copied out of the cache directory', async () => {
  const keptFile = await files.keepFile(RECEIPT);

  expect(keptFile.uri).toBe('file:///documents/queued-files/uuid');
  expect(BlobUtil.paths).toContain('/documents/queued-files/uuid');
});

test('an upload reads the decoded path of the URI', async () => {
  await files.uploadFile({ ...TRANSFER, file: RECEIPT });

  expect(getUploadedPart().data).toBe('wrapped:/cache/a b.jpg');
});

test('an upload replaces quotes and line breaks in the file name', async () => {
  await files.uploadFile({ ...TRANSFER, file: { ...RECEIPT, name: 'a"\r\n.jpg' } });

  expect(getUploadedPart().filename).toBe('a___.jpg');
});

test('a kept file is found after an update moved the document directory', async () => {
  BlobUtil.paths.add('/documents/queued-files/uuid');
  const file = { ...RECEIPT, uri: 'file:///old-container/queued-files/uuid' };

  await files.uploadFile({ ...TRANSFER, file });

  expect(getUploadedPart().data).toBe('wrapped:/documents/queued-files/uuid');
});

test('uploading a missing file resolves as a refusal', async () => {
  BlobUtil.paths.clear();

  const response = await files.uploadFile({ ...TRANSFER, file: RECEIPT });

  expect(response.status).toBe(410);
  expect(JSON.parse(response.text).code).toBe('file_missing');
});

test('removing a missing file succeeds', async () => {
  BlobUtil.paths.clear();

  await expect(files.removeFile(RECEIPT)).resolves.toBeUndefined();
});

test('a download cannot leave its directory through its name', async () => {
  const file = await files.downloadFile({ ...TRANSFER, name: '../a.pdf' });

  expect(file.uri).toBe('file:///cache/downloads/uuid/_._a.pdf');
});

test('a refused download returns the status and the body', async () => {
  mockResponse(403);

  const result = await files.downloadFile({ ...TRANSFER, name: 'a.pdf' });

  expect(result).toEqual({ status: 403, text: '{"code":"forbidden"}' });
});
