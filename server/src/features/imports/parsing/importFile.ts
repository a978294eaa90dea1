import type { WorkspaceContext } from '../../../database/transaction.ts';
import { REQUIRED_FIELD_GROUPS } from '../../../domain/imports.ts';
import { MAX_NAME_LENGTH } from '../../../domain/limits.ts';
import { IMPORTERS } from '../importers/importers.ts';
import { convertRowError, RowError } from '../rowError.ts';
import type {
  ColumnMapping,
  ImportError,
  ImportOptions,
  ImportPreview,
  ImportValues,
} from '../schemas.ts';
import { inferFileFormat, type FileFormat } from './fileFormat.ts';
import { resolveMapping } from './mapping.ts';
import { RowReader } from './rowReader.ts';
import { openTable, type Table } from './table.ts';

/** Consecutive rows of a file, each validated by itself. */
export interface RecordBatch {
  records: { rowNumber: number; values: ImportValues }[];
  errors: ImportError[];
}

export interface ImportFile {
  columns: ImportPreview['columns'];
  mapping: ColumnMapping;
  /** Can be iterated once. */
  batches: Iterable<RecordBatch> | AsyncIterable<RecordBatch>;
}

// A batch ends at either limit, which bounds the memory of an import.
const MAX_BATCH_RECORD_COUNT = 1000;
const MAX_BATCH_CHARACTER_COUNT = 500_000;
const EXAMPLE_ROW_COUNT = 50;

async function describeColumns(table: Table): Promise<ImportPreview['columns']> {
  const exampleRows: string[][] = [];
  for await (const { cells } of table.iterateRows()) {
    if (exampleRows.push(cells) === EXAMPLE_ROW_COUNT) {
      break;
    }
  }
  return table.columnNames.map((name, index) => {
    const example = exampleRows.map(cells => cells[index]).find(Boolean) ?? '';
    return { name, example: example.slice(0, MAX_NAME_LENGTH) };
  });
}

function listUnmappedFields(
  table: Table,
  mapping: ColumnMapping,
  { kind }: ImportOptions,
): ImportError[] {
  const groups: string[][] = REQUIRED_FIELD_GROUPS[kind];
  return groups
    .filter(fields => fields.every(field => mapping[field] === null))
    .map(fields => ({
      rowNumber: table.headerRowNumber,
      field: fields[0] ?? '',
      code: 'unmapped_field',
      value: '',
      message: `No column is mapped to ${fields.join(' or ')}; expected one in the option mapping.`,
    }));
}

/** Text beyond the last column means that an unquoted delimiter shifted the row's cells. */
function requireHeaderWidth({ columnNames }: FileFormat, cells: string[]): void {
  const extraCell = cells.slice(columnNames.length).find(Boolean);
  if (extraCell) {
    throw new RowError('extra_cells', 'row', extraCell, `at most ${columnNames.length} cells`);
  }
}

async function* generateBatches(
  table: Table,
  format: FileFormat,
  { kind }: ImportOptions,
): AsyncGenerator<RecordBatch> {
  let batch: RecordBatch = { records: [], errors: [] };
  let characterCount = 0;
  for await (const { rowNumber, cells } of table.iterateRows()) {
    try {
      requireHeaderWidth(format, cells);
      const records = [IMPORTERS[kind].readRow(new RowReader(format, cells))].flat();
      batch.records.push(...records.map(values => ({ rowNumber, values })));
    } catch (error) {
      batch.errors.push(convertRowError(error, rowNumber));
    }
    characterCount += cells.reduce((count, cell) => count + cell.length, 0);
    const recordCount = batch.records.length + batch.errors.length;
    if (recordCount >= MAX_BATCH_RECORD_COUNT || characterCount >= MAX_BATCH_CHARACTER_COUNT) {
      yield batch;
      batch = { records: [], errors: [] };
      characterCount = 0;
    }
  }
  yield batch;
}

/** Determines an upload's encoding, columns and formats without reading the database. */
export async function inspectImportFile(
  filePath: string,
  options: ImportOptions,
  workspace: WorkspaceContext,
): Promise<ImportFile> {
  const table = await openTable(filePath, options);
  const mapping = resolveMapping(options.kind, table.columnNames, options.mapping);
  const format = await inferFileFormat(table, mapping, options, workspace);
  const errors = listUnmappedFields(table, mapping, options);
  return {
    columns: await describeColumns(table),
    mapping,
    batches:
      errors.length > 0 ? [{ records: [], errors }] : generateBatches(table, format, options),
  };
}
