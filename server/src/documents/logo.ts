import { buffer } from 'node:stream/consumers';
import { runReadTransaction, type Actor } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { getFile } from '../features/files/queries.ts';

/** Also null when the file is unreadable: a document without its logo is better than none. */
export async function loadLogoDataUri(
  dependencies: Dependencies,
  actor: Actor,
  logoFileId: string | null,
): Promise<string | null> {
  if (!logoFileId) {
    return null;
  }
  const { storageKey, contentType } = await runReadTransaction(dependencies, actor, transaction =>
    getFile(transaction, logoFileId),
  );
  try {
    const content = await buffer(await dependencies.fileStorage.read(storageKey));
    return `data:${contentType};base64,${content.toString('base64')}`;
  } catch (error) {
    dependencies.logger.warn({ err: error, storageKey }, 'The logo file is not readable.');
    return null;
  }
}
