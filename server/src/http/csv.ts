import { Readable, pipeline as connectStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';

export const CSV_CONTENT_TYPE = 'text/csv';

export interface CsvColumn<Row> {
  header: string;
  /** Marks decimal strings, whose minus sign must not be escaped as the start of a formula. */
  isNumeric?: boolean;
  getValue(row: Row): string | number | boolean | null | undefined;
}

type RowSource<Row> = Iterable<Row> | AsyncIterable<Row>;

// Includes the full-width forms, which some spreadsheet locales also evaluate.
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** csv-stringify's `escape_formulas` is not used because it also escapes negative amounts. */
function formatCell<Row>(column: CsvColumn<Row>, row: Row): string {
  const value = column.getValue(row) ?? '';
  const isFormula =
    typeof value === 'string' && !column.isNumeric && FORMULA_START_PATTERN.test(value);
  return isFormula ? `'${value}` : String(value);
}

async function* generateRecords<Row>(
  columns: CsvColumn<Row>[],
  rows: RowSource<Row>,
): AsyncGenerator<string[]> {
  yield columns.map(column => column.header);
  for await (const row of rows) {
    yield columns.map(column => formatCell(column, row));
  }
}

/** RFC 4180 in UTF-8, with a byte-order mark for Excel. Reads `rows` as the stream is consumed. */
export function createCsvStream<Row>(columns: CsvColumn<Row>[], rows: RowSource<Row>): Readable {
  const stringifier = stringify({ bom: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ });
  // An error destroys the returned stream, so its consumer receives it.
  return connectStreams(Readable.from(generateRecords(columns, rows)), stringifier, () => null);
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
