import { setImmediate } from 'node:timers/promises';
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
import { readTable, type Table } from './table.ts';

export interface ImportFile {
  columns: ImportPreview['columns'];
  mapping: ColumnMapping;
  records: { rowNumber: number; values: ImportValues }[];
  errors: ImportError[];
}

const ROWS_PER_EVENT_LOOP_TURN = 1000;
const EXAMPLE_ROW_COUNT = 50;

function describeColumns({ columnNames, rows }: Table): ImportPreview['columns'] {
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  return columnNames.map((name, index) => {
    const example = exampleRows.map(row => row.cells[index]).find(Boolean) ?? '';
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

/** Decodes, parses and validates an upload without reading the database. */
export async function parseImportFile(
  bytes: Buffer,
  options: ImportOptions,
  workspace: WorkspaceContext,
): Promise<ImportFile> {
  const table = await readTable(bytes, options);
  const mapping = resolveMapping(options.kind, table.columnNames, options.mapping);
  const errors = listUnmappedFields(table, mapping, options);
  const file: ImportFile = { columns: describeColumns(table), mapping, records: [], errors };
  if (errors.length > 0) {
    return file;
  }

  const format = inferFileFormat(table, mapping, options, workspace);
  for (const [index, { rowNumber, cells }] of table.rows.entries()) {
    try {
      requireHeaderWidth(format, cells);
      const records = [IMPORTERS[options.kind].readRow(new RowReader(format, cells))].flat();
      file.records.push(...records.map(values => ({ rowNumber, values })));
    } catch (error) {
      errors.push(convertRowError(error, rowNumber));
    }
    if (index % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return file;
}
