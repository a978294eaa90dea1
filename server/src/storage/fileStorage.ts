import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface StoredFile {
  storageKey: string;
  size: number;
}

export interface FileStorage {
  /** Resolves once the bytes are on disk. A failed write leaves no file. */
  write(content: Readable): Promise<StoredFile>;
  read(storageKey: string): Promise<Readable>;
  remove(storageKey: string): Promise<void>;
}

/** Flushing a new file does not flush its directory entry. Windows cannot sync a directory. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const directoryHandle = await open(directory);
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}

export function createDiskFileStorage(directory: string): FileStorage {
  const remove = (storageKey: string): Promise<void> =>
    rm(path.join(directory, storageKey), { force: true });

  return {
    async write(content) {
      await mkdir(directory, { recursive: true });
      const storageKey = randomUUID();
      const output = createWriteStream(path.join(directory, storageKey), { flush: true });
      try {
        await pipeline(content, output);
        await syncDirectory(directory);
      } catch (error) {
        await remove(storageKey);
        throw error;
      }
      return { storageKey, size: output.bytesWritten };
    },
    async read(storageKey) {
      const fileHandle = await open(path.join(directory, storageKey));
      return fileHandle.createReadStream();
    },
    remove,
  };
}
