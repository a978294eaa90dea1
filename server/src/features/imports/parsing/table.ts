import { CsvError } from 'csv-parse';
import { DELIMITERS, type Delimiter, type ImportKind } from '../../../domain/imports.ts';
import { MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '../../../domain/limits.ts';
import { ApiError, InvalidFieldError } from '../../../errors.ts';
import type { ImportOptions } from '../schemas.ts';
import {
  createRowLimitError,
  detectEncoding,
  readCsvRows,
  type CsvRow,
  type CsvSource,
} from './csvRows.ts';
import { suggestMapping } from './mapping.ts';

export interface Table {
  headerRowNumber: number;
  /** Unique and not empty. */
  columnNames: string[];
  /** Reads the data rows from the file again on each call. */
  iterateRows(): AsyncGenerator<CsvRow>;
}

interface HeaderCandidate extends CsvRow {
  delimiter: Delimiter;
  knownColumnCount: number;
  columnCount: number;
  /** Rows of the sample that have more cells than this one. */
  widerRowCount: number;
}

const SAMPLE_ROW_COUNT = 20;
const SAMPLE_BYTES = 64 * 1024;
const MAX_COLUMN_COUNT = 1000;

async function readSampleRows(source: CsvSource, delimiter: Delimiter): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  try {
    for await (const row of readCsvRows({ ...source, maxBytes: SAMPLE_BYTES }, delimiter)) {
      if (rows.push(row) === SAMPLE_ROW_COUNT) {
        break;
      }
    }
  } catch (error) {
    // A wrong delimiter or the end of the sample can leave a quote open.
    if (!(error instanceof CsvError)) {
      throw error;
    }
  }
  return rows;
}

function compareCandidates(first: HeaderCandidate, second: HeaderCandidate): number {
  return (
    second.knownColumnCount - first.knownColumnCount ||
    second.columnCount - first.columnCount ||
    first.rowNumber - second.rowNumber ||
    first.widerRowCount - second.widerRowCount
  );
}

function rateCandidate(
  row: CsvRow,
  sample: CsvRow[],
  kind: ImportKind,
): Omit<HeaderCandidate, 'delimiter'> {
  const mapping = suggestMapping(kind, row.cells.slice(0, MAX_COLUMN_COUNT));
  const knownColumnCount = Object.values(mapping).filter(Boolean).length;
  return {
    ...row,
    knownColumnCount,
    // Without a known column only the first full-width row is likely to be the header.
    columnCount:
      knownColumnCount > 0
        ? row.cells.filter(Boolean).length
        : Math.min(row.cells.filter(Boolean).length, 2),
    widerRowCount: sample.filter(other => other.cells.length > row.cells.length).length,
  };
}

/** The header is the row, under any delimiter, in which the most column names are known. */
async function findHeader(source: CsvSource, options: ImportOptions): Promise<HeaderCandidate> {
  const candidates: HeaderCandidate[] = [];
  for (const delimiter of options.delimiter ? [options.delimiter] : DELIMITERS) {
    const sample = await readSampleRows(source, delimiter);
    candidates.push(
      ...sample.map(row => ({ ...rateCandidate(row, sample, options.kind), delimiter })),
    );
  }
  const [header] = candidates.sort(compareCandidates);
  if (!header) {
    throw new InvalidFieldError('file', 'The file has no header row.');
  }
  if (header.cells.length > MAX_COLUMN_COUNT) {
    throw new ApiError('too_large', `The file exceeds ${MAX_COLUMN_COUNT} columns.`);
  }
  return header;
}

function createColumnNames(headerCells: string[]): string[] {
  const names = headerCells.map(cell => cell.slice(0, MAX_NAME_LENGTH));
  return names.map((name, index) => {
    if (!name) {
      return `Column ${index + 1}`;
    }
    return names.indexOf(name) === index ? name : `${name}, column ${index + 1}`;
  });
}

async function* iterateDataRows(
  source: CsvSource,
  header: HeaderCandidate,
): AsyncGenerator<CsvRow> {
  let rowCount = 0;
  try {
    for await (const row of readCsvRows(source, header.delimiter)) {
      const isHeaderRepeated = header.cells.every((cell, index) => cell === row.cells[index]);
      if (row.rowNumber <= header.rowNumber || isHeaderRepeated) {
        continue;
      }
      rowCount += 1;
      if (rowCount > MAX_IMPORT_ROW_COUNT) {
        throw createRowLimitError();
      }
      yield row;
    }
  } catch (error) {
    throw error instanceof CsvError ? new InvalidFieldError('file', error.message) : error;
  }
}

export async function openTable(filePath: string, options: ImportOptions): Promise<Table> {
  const source = { filePath, encoding: options.encoding ?? (await detectEncoding(filePath)) };
  const header = await findHeader(source, options);
  return {
    headerRowNumber: header.rowNumber,
    columnNames: createColumnNames(header.cells),
    iterateRows: () => iterateDataRows(source, header),
  };
}
