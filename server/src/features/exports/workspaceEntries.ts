import type { Readable } from 'node:stream';
import type { Transaction } from '../../database/transaction.ts';
import { createFileName } from '../../domain/fileNames.ts';
import { createCsvStream, type CsvColumn } from '../../http/csv.ts';
import type { FileStorage } from '../../storage/fileStorage.ts';
import { createTextColumn } from './columns.ts';
import {
  iterateFiles,
  iterateTableRows,
  listArchivedTables,
  type ArchivedFile,
  type TableRow,
} from './workspaceQueries.ts';
import type { ZipEntry } from './zip.ts';

const MISSING_FILE_COLUMNS: CsvColumn<ArchivedFile>[] = [
  createTextColumn('id', 'id'),
  createTextColumn('name', 'name'),
];

async function* generateTableEntries(transaction: Transaction): AsyncGenerator<ZipEntry> {
  for (const table of await listArchivedTables(transaction)) {
    const columns = table.columns.map(({ name, isNumeric }, index): CsvColumn<TableRow> => ({
      header: name,
      isNumeric,
      getValue: row => row.cells[index],
    }));
    yield {
      path: `data/${table.name}.csv`,
      content: createCsvStream(columns, iterateTableRows(transaction, table)),
    };
  }
}

/** Null when the bytes are absent: a file can be deleted after the snapshot was taken. */
async function readOptionalFile(
  fileStorage: FileStorage,
  storageKey: string,
): Promise<Readable | null> {
  try {
    return await fileStorage.read(storageKey);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

async function* generateFileEntries(
  transaction: Transaction,
  fileStorage: FileStorage,
): AsyncGenerator<ZipEntry> {
  const missingFiles: ArchivedFile[] = [];
  for await (const file of iterateFiles(transaction)) {
    const content = await readOptionalFile(fileStorage, file.storageKey);
    if (content) {
      yield { path: `files/${file.id}-${createFileName(file.name)}`, content };
    } else {
      missingFiles.push(file);
    }
  }
  if (missingFiles.length > 0) {
    yield {
      path: 'missing-files.csv',
      content: createCsvStream(MISSING_FILE_COLUMNS, missingFiles),
    };
  }
}

export async function* generateWorkspaceEntries(
  transaction: Transaction,
  fileStorage: FileStorage,
): AsyncGenerator<ZipEntry> {
  yield* generateTableEntries(transaction);
  yield* generateFileEntries(transaction, fileStorage);
}
