import { randomUUID } from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';
import type { FileServices } from '../deviceServices';
import {
  convertToPath,
  convertToUri,
  createCachePath,
  getDownloadDirectory,
  getKeptDirectory,
} from './paths';
import { pickFile, pickImage, takePhoto } from './pickers';
import { cancelWhenStalled } from './stallTimeout';

const { fs } = BlobUtil;

const MISSING_FILE_RESPONSE = {
  status: 410,
  text: JSON.stringify({ code: 'file_missing', detail: 'The file to upload does not exist.' }),
};

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const nativeFileServices: FileServices = {
  takePhoto,
  pickImage,
  pickFile,
  async keepFile(file) {
    if (!(await fs.exists(getKeptDirectory()))) {
      await fs.mkdir(getKeptDirectory());
    }
    const path = `${getKeptDirectory()}/${randomUUID()}`;
    await fs.cp(convertToPath(file.uri), path);
    return { ...file, uri: convertToUri(path) };
  },
  removeFile: file => removePath(convertToPath(file.uri)),
  clearDownloads: () => removePath(getDownloadDirectory()),
  async uploadFile({ url, headers, file, fields = {} }, onProgress) {
    const path = convertToPath(file.uri);
    // Given a missing path, the library uploads an empty part on Android.
    if (!(await fs.exists(path))) {
      return MISSING_FILE_RESPONSE;
    }
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        // The library writes the name into the part's header without escaping it.
        filename: file.name.replace(/["\r\n\\]/g, '_'),
        type: file.contentType,
        data: BlobUtil.wrap(path),
      },
    ];
    const transfer = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      parts,
    );
    const response = await cancelWhenStalled(transfer, onProgress);
    return { status: response.info().status, text: await response.text() };
  },
  async downloadFile({ url, headers, name }) {
    const path = await createCachePath(name);
    const response = await cancelWhenStalled(BlobUtil.config({ path }).fetch('GET', url, headers));
    const { status, headers: responseHeaders } = response.info();
    if (status !== 200) {
      return { status, text: await fs.readFile(path, 'utf8') };
    }
    const contentType =
      responseHeaders['Content-Type'] ??
      responseHeaders['content-type'] ??
      'application/octet-stream';
    const { size } = await fs.stat(path);
    return { uri: convertToUri(path), name, contentType, size: Number(size) };
  },
};
