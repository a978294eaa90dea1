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

function listScalarCells(cells: string[], columnIndexes: number[]): string[] {
  return columnIndexes
    .map(index => cells[index] ?? '')
    .filter(text => text.length <= MAX_SCALAR_LENGTH);
}

/** The one convention that the cells prove. Undefined when they prove none, or several. */
function getOnlyConvention<Convention>(
  conventions: Set<Convention | undefined>,
): Convention | undefined {
  const provenConventions = [...conventions].filter(convention => convention !== undefined);
  return provenConventions.length === 1 ? provenConventions[0] : undefined;
}

/** Reads every row, so it also throws for a file that is malformed or has too many rows. */
export async function inferFileFormat(
  table: Table,
  mapping: ColumnMapping,
  options: ImportOptions,
  workspace: WorkspaceContext,
): Promise<FileFormat> {
  const columnIndexes = getColumnIndexes(table, mapping, options);
  const currencyKeys = [...columnIndexes.keys()].filter(key => !(key in mapping));
  const dateIndexes = DATE_FIELDS.flatMap(field => columnIndexes.get(field) ?? []);
  const numberIndexes = [...NUMBER_FIELDS, ...currencyKeys].flatMap(
    key => columnIndexes.get(key) ?? [],
  );

  const dateOrders = new Set<DateOrder | undefined>();
  const decimalSeparators = new Set<DecimalSeparator | undefined>();
  for await (const { cells } of table.iterateRows()) {
    for (const text of listScalarCells(cells, dateIndexes)) {
      dateOrders.add(inferDateOrder(splitDateTime(text).dateText));
    }
    for (const text of listScalarCells(cells, numberIndexes)) {
      decimalSeparators.add(inferDecimalSeparator(text));
    }
  }

  return {
    ...workspace,
    columnNames: table.columnNames,
    columnIndexes,
    dateOrder: options.dateOrder ?? getOnlyConvention(dateOrders),
    decimalSeparator: options.decimalSeparator ?? getOnlyConvention(decimalSeparators),
    convertToInstant: createInstantConverter(workspace.timeZone),
  };
}
