import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import type { Delimiter } from '../../../domain/imports.ts';
import { MAX_IMPORT_ROW_COUNT } from '../../../domain/limits.ts';
import { ApiError, InvalidFieldError } from '../../../errors.ts';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

const DETECTED_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const CHUNK_BYTES = 64 * 1024;
const CONTENT_CHARACTER = /[\p{L}\p{N}\p{So}]/u;
// Leaves room for an empty row after every data row.
const MAX_ROW_NUMBER = 3 * MAX_IMPORT_ROW_COUNT;

/** Converts an uploaded file to UTF-8 without a byte-order mark. */
export function decodeFile(bytes: Buffer, requestedEncoding?: string): Buffer {
  const encoding =
    requestedEncoding ??
    chardet.detect(bytes, { includeEncodings: DETECTED_ENCODINGS, maxBytes: bytes.length + 1 })
      .encoding;
  if (!encoding) {
    throw new InvalidFieldError('file', 'The file is binary; expected CSV text.');
  }
  // "utf-8-sig" is UTF-8 with a byte-order mark, which iconv-lite strips by itself.
  return Buffer.from(iconv.decode(bytes, encoding.replace(/-sig$/i, '')));
}

export function createRowLimitError(): ApiError {
  return new ApiError('too_large', `The file exceeds ${MAX_IMPORT_ROW_COUNT} rows.`);
}

/** Yields to the event loop between chunks, so that a large file does not stall other requests. */
async function* generateChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Omits empty rows and ruled lines. Throws a `CsvError` at a quote that is never closed. */
export async function* readCsvRows(content: Buffer, delimiter: Delimiter): AsyncGenerator<CsvRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  let rowNumber = 0;
  for await (const record of Readable.from(generateChunks(content)).pipe(parser)) {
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
