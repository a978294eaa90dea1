import type { WorkspaceContext } from '../../../database/transaction.ts';
import type { DateOrder, DecimalSeparator, ImportField } from '../../../domain/imports.ts';
import type { ColumnMapping, ImportOptions } from '../schemas.ts';
import { inferDateOrder, splitDateTime } from './dates.ts';
import { inferDecimalSeparator } from './numbers.ts';
import { isCurrencyCode } from './regions.ts';
import type { Table } from './table.ts';
import { createInstantConverter, type InstantConverter } from './times.ts';

/** What all rows of a file have in common. */
export interface FileFormat extends WorkspaceContext {
  columnNames: string[];
  /** By field. In a rate table, a column that is named after a currency has that code as its key. */
  columnIndexes: Map<string, number>;
  /** Absent when neither the request nor the file settles it. */
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  convertToInstant: InstantConverter;
}

/** No date or number is longer, so longer text is refused before any pattern sees it. */
export const MAX_SCALAR_LENGTH = 64;

const DATE_FIELDS: ImportField[] = [
  'date',
  'startTime',
  'endDate',
  'endTime',
  'start',
  'end',
  'expectedClose',
  'closedDate',
  'issueDate',
  'dueDate',
  'paidDate',
];
const NUMBER_FIELDS: ImportField[] = [
  'value',
  'rateToBase',
  'price',
  'stock',
  'billRate',
  'fixedPrice',
  'budgetHours',
  'duration',
  'minutes',
  'billableAmount',
  'net',
  'vatPct',
  'vat',
  'total',
  'paidAmount',
  'balance',
];

function getColumnIndexes(
  { columnNames }: Table,
  mapping: ColumnMapping,
  { kind }: ImportOptions,
): Map<string, number> {
  const currencyColumns = kind === 'rates' ? columnNames.filter(isCurrencyCode) : [];
  const entries = [
    ...Object.entries(mapping),
    ...currencyColumns.map(name => [name.toUpperCase(), name] as const),
  ];
  return new Map(
    entries.flatMap(([key, name]) =>
      name === null ? [] : [[key, columnNames.indexOf(name)] as const],
    ),
  );
}

/** The one convention that the cells prove. Undefined when they prove none, or several. */
function inferConvention<Convention>(
  { rows }: Table,
  columnIndexes: (number | undefined)[],
  inferFromCell: (text: string) => Convention | undefined,
): Convention | undefined {
  const indexes = columnIndexes.filter(index => index !== undefined);
  const texts = new Set(rows.flatMap(({ cells }) => indexes.map(index => cells[index] ?? '')));
  const conventions = new Set(
    [...texts].filter(text => text.length <= MAX_SCALAR_LENGTH).map(inferFromCell),
  );
  conventions.delete(undefined);
  return conventions.size === 1 ? [...conventions][0] : undefined;
}

export function inferFileFormat(
  table: Table,
  mapping: ColumnMapping,
  options: ImportOptions,
  workspace: WorkspaceContext,
): FileFormat {
  const columnIndexes = getColumnIndexes(table, mapping, options);
  const currencyKeys = [...columnIndexes.keys()].filter(key => !(key in mapping));
  const dateIndexes = DATE_FIELDS.map(field => columnIndexes.get(field));
  const numberIndexes = [...NUMBER_FIELDS, ...currencyKeys].map(key => columnIndexes.get(key));
  return {
    ...workspace,
    columnNames: table.columnNames,
    columnIndexes,
    dateOrder:
      options.dateOrder ??
      inferConvention(table, dateIndexes, text => inferDateOrder(splitDateTime(text).dateText)),
    decimalSeparator:
      options.decimalSeparator ?? inferConvention(table, numberIndexes, inferDecimalSeparator),
    convertToInstant: createInstantConverter(workspace.timeZone),
  };
}
