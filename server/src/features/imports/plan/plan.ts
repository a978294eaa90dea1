import { randomUUID } from 'node:crypto';
import type { MemberTransaction } from '../../../database/transaction.ts';
import type { ImportOptions, ImportPreview } from '../schemas.ts';

/** In an order that satisfies the foreign keys. */
export const PLANNED_TABLES = [
  'members',
  'accounts',
  'contacts',
  'stages',
  'projects',
  'tasks',
  'time_entries',
  'deals',
  'deal_events',
  'products',
  'stock_movements',
  'invoices',
  'invoice_lines',
  'payments',
  'exchange_rates',
] as const;
export type PlannedTable = (typeof PLANNED_TABLES)[number];

/** Column values by camel-case column name. All rows of one table have the same keys. */
export type PlannedRow = Record<string, unknown>;

/** What an import would store for the current batch of records. Building it writes nothing. */
export class ImportPlan {
  readonly people: ImportPreview['people'] = [];
  /** Set when imported invoice numbers would collide with the counter's later numbers. */
  raisedCounter?: { prefix: string; nextValue: number };
  private readonly rowsByTable = new Map<PlannedTable, PlannedRow[]>(
    PLANNED_TABLES.map(table => [table, []]),
  );

  constructor(
    readonly transaction: MemberTransaction,
    readonly options: ImportOptions,
  ) {}

  getRows(table: PlannedTable): PlannedRow[] {
    return this.rowsByTable.get(table) ?? [];
  }

  clearRows(): void {
    PLANNED_TABLES.forEach(table => this.rowsByTable.set(table, []));
  }

  /** Adds a row with a new id. */
  addRow<Row extends PlannedRow>(table: PlannedTable, columns: Row): Row & { id: string } {
    const row = { id: randomUUID(), ...columns };
    this.getRows(table).push(row);
    return row;
  }
}
