import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import type { Delimiter } from '../../../domain/imports.ts';
import { MAX_IMPORT_ROW_COUNT } from '../../../domain/limits.ts';
import { ApiError, InvalidFieldError } from '../../../errors.ts';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvSource {
  filePath: string;
  encoding: string;
  /** Reads only the start of the file. */
  maxBytes?: number;
}

const DETECTED_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const CONTENT_CHARACTER = /[\p{L}\p{N}\p{So}]/u;
// Leaves room for an empty row after every data row.
const MAX_ROW_NUMBER = 3 * MAX_IMPORT_ROW_COUNT;

export async function detectEncoding(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  // UTF-16 text can be valid UTF-8, but has NUL bytes.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return 'utf-8';
  }
  // Imported on first use: its language models add 25 MB to the resident size.
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: DETECTED_ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) {
    throw new InvalidFieldError('file', 'The file is binary; expected CSV text.');
  }
  // "utf-8-sig" is UTF-8 with a byte-order mark, which iconv-lite strips by itself.
  return encoding.replace(/-sig$/i, '');
}

export function createRowLimitError(): ApiError {
  return new ApiError('too_large', `The file exceeds ${MAX_IMPORT_ROW_COUNT} rows.`);
}

/** Omits empty rows and ruled lines. Throws a `CsvError` at a quote that is never closed. */
export async function* readCsvRows(
  { filePath, encoding, maxBytes = Infinity }: CsvSource,
  delimiter: Delimiter,
): AsyncGenerator<CsvRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  // An error destroys the parser, so the loop receives it.
  pipeline(
    createReadStream(filePath, { end: maxBytes - 1 }),
    iconv.decodeStream(encoding),
    iconv.encodeStream('utf-8'),
    parser,
    () => null,
  );
  let rowNumber = 0;
  for await (const record of parser) {
    rowNumber += 1;
    if (rowNumber > MAX_ROW_NUMBER) {
      throw createRowLimitError();
    }
    const cells = (record as string[]).map(cell => cell.trim());
    if (cells.some(cell => CONTENT_CHARACTER.test(cell))) {
      yield { rowNumber, cells };
    }
  }
}
