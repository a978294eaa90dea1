import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Response } from 'express';

export const CSV_CONTENT_TYPE = 'text/csv';

export interface CsvColumn<Row> {
  header: string;
  /** Marks decimal strings, whose minus sign must not be escaped as the start of a formula. */
  isNumeric?: boolean;
  getValue(row: Row): string | number | boolean | null | undefined;
}

type RowSource<Row> = Iterable<Row> | AsyncIterable<Row>;

const CSV_OPTIONS: Options = { record_delimiter: 'windows', quoted_match: /[\r\n]/ };
const CHUNK_ROW_COUNT = 200;

// Includes the full-width forms, which some spreadsheet locales also evaluate.
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** csv-stringify's `escape_formulas` is not used because it also escapes negative amounts. */
function formatCell<Row>(column: CsvColumn<Row>, row: Row): string {
  const value = column.getValue(row) ?? '';
  const isFormula =
    typeof value === 'string' && !column.isNumeric && FORMULA_START_PATTERN.test(value);
  return isFormula ? `'${value}` : String(value);
}

/** Yields many rows at a time, since compression has a fixed cost for each chunk. */
async function* generateChunks<Row>(
  columns: CsvColumn<Row>[],
  rows: RowSource<Row>,
): AsyncGenerator<string> {
  yield stringify([columns.map(column => column.header)], { ...CSV_OPTIONS, bom: true });
  let records: string[][] = [];
  for await (const row of rows) {
    records.push(columns.map(column => formatCell(column, row)));
    if (records.length === CHUNK_ROW_COUNT) {
      yield stringify(records, CSV_OPTIONS);
      records = [];
    }
  }
  yield stringify(records, CSV_OPTIONS);
}

/** RFC 4180 in UTF-8, with a byte-order mark for Excel. Reads `rows` as the stream is consumed. */
export function createCsvStream<Row>(columns: CsvColumn<Row>[], rows: RowSource<Row>): Readable {
  return Readable.from(generateChunks(columns, rows), { objectMode: false });
}

export async function sendCsv<Row>(
  response: Response,
  {
    fileName,
    columns,
    rows,
  }: { fileName: string; columns: CsvColumn<Row>[]; rows: RowSource<Row> },
): Promise<void> {
  response.attachment(fileName).type(CSV_CONTENT_TYPE);
  await pipeline(createCsvStream(columns, rows), response);
}
