import { randomUUID } from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';

const KEPT_DIRECTORY_NAME = 'queued-files';

export function getKeptDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${KEPT_DIRECTORY_NAME}`;
}

export function getDownloadDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/downloads`;
}

export function convertToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertToPath(uri: string): string {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  // iOS moves the app's directories on an update, so a kept file is found by its name alone.
  const [, keptName] = path.split(`/${KEPT_DIRECTORY_NAME}/`);
  return keptName ? `${getKeptDirectory()}/${keptName}` : path;
}

/** A new path in the cache that ends in `name`, which the share sheet shows. */
export async function createCachePath(name: string): Promise<string> {
  const directory = `${getDownloadDirectory()}/${randomUUID()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${name.replace(/[/\\:*?"<>|%#]|^\./g, '_')}`;
}
