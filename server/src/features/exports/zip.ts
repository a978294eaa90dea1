import { addAbortSignal, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { ZipFile } from 'yazl';

export const ZIP_CONTENT_TYPE = 'application/zip';

export interface ZipEntry {
  path: string;
  content: Readable;
}

type EntrySource = Iterable<ZipEntry> | AsyncIterable<ZipEntry>;

/** Requests the next entry only after the previous one has been read to its end. */
async function writeEntries(
  zipFile: ZipFile,
  entries: EntrySource,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content } of entries) {
    zipFile.addReadStream(addAbortSignal(signal, content), path, { compressionLevel: 1 });
    await finished(content);
  }
  zipFile.end();
}

/** A failure destroys the response, so that a client cannot take a partial archive as complete. */
export async function sendZip(
  response: Response,
  fileName: string,
  entries: EntrySource,
): Promise<void> {
  const zipFile = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;
  const abortTransfer = (error: unknown): void => controller.abort(error);
  zipFile.on('error', abortTransfer);

  response.attachment(fileName).type(ZIP_CONTENT_TYPE);
  // Both must settle before the caller's transaction ends, since entries read from it.
  await Promise.all([
    writeEntries(zipFile, entries, signal).catch(abortTransfer),
    pipeline(zipFile.outputStream, response, { signal }).catch(abortTransfer),
  ]);
  signal.throwIfAborted();
}
