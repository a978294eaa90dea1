import sql, { join } from 'sql-template-tag';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { FileOwner } from '../../feature.ts';
import type { FileRow } from './schemas.ts';

const SELECT_FILES = sql`SELECT id, name, size, content_type, storage_key FROM files`;

export async function insertFile(transaction: MemberTransaction, file: FileRow): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO files (id, name, size, content_type, storage_key, uploader_id, created_at)
    VALUES (${file.id}, ${file.name}, ${file.size}, ${file.contentType}, ${file.storageKey},
      ${transaction.memberId}, ${transaction.now})`);
}

/** Checks no authorization: `fileId` must come from a record that the caller may read. */
export async function getFile(transaction: Transaction, fileId: string): Promise<FileRow> {
  const file = await transaction.queryOptionalRow<FileRow>(
    sql`${SELECT_FILES} WHERE id = ${fileId}`,
  );
  return requireRow(file, 'File', fileId);
}

/** Call before attaching a file: attaching someone else's would grant access to it. */
export async function getOwnUpload(
  transaction: MemberTransaction,
  fileId: string,
): Promise<FileRow> {
  return getReadableFile(transaction, fileId, []);
}

/** A file that the caller uploaded, or that belongs to a record they may read. */
export async function getReadableFile(
  transaction: MemberTransaction,
  fileId: string,
  owners: FileOwner[],
): Promise<FileRow> {
  const grants = [
    sql`uploader_id = ${transaction.memberId}`,
    ...owners.map(
      owner => sql`EXISTS (
        SELECT FROM (${owner.selectReadableFileIds(transaction)}) AS readable (file_id)
        WHERE readable.file_id = ${fileId})`,
    ),
  ];
  const file = await transaction.queryOptionalRow<FileRow>(sql`
    ${SELECT_FILES}
    WHERE id = ${fileId} AND (${join(grants, ' OR ')})`);
  return requireRow(file, 'File', fileId);
}
