import { buffer } from 'node:stream/consumers';
import type { Dependencies } from '../dependencies.ts';

interface LogoFile {
  storageKey: string;
  contentType: string;
}

/** Null when the file is unreadable: a document without its logo is better than none. */
export async function readLogoDataUri(
  { fileStorage, logger }: Dependencies,
  { storageKey, contentType }: LogoFile,
): Promise<string | null> {
  try {
    const content = await buffer(await fileStorage.read(storageKey));
    return `data:${contentType};base64,${content.toString('base64')}`;
  } catch (error) {
    logger.warn({ err: error, storageKey }, 'The logo file is not readable.');
    return null;
  }
}
