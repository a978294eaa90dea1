import type { LocalFile } from '../services/deviceServices';
import type { Row, TableName, TableRow } from '../types/api';
import type { ApiRequest } from './request';

/** How a change shows in lists and details until fresh data arrives. */
export interface RowEffect {
  type: 'create' | 'update' | 'delete';
  table: TableName;
  /** The row after the change. */
  row: Row;
  /** For an update, the fields that it sets. */
  fields?: object;
}

/** A write that can wait in the mutation queue. It is stored as JSON. */
export interface Change {
  /** Names the change in the user's words, such as "New account Halden Foods". */
  label: string;
  request: ApiRequest;
  effects: RowEffect[];
  /** Uploaded first; the file's id then goes into the body's `field`. */
  attachment?: { file: LocalFile; field: string };
}

export function createInsertEffect<Table extends TableName>(
  table: Table,
  row: TableRow<Table> & Row,
): RowEffect {
  return { type: 'create', table, row };
}

export function createUpdateEffect<Table extends TableName>(
  table: Table,
  row: TableRow<Table> & Row,
  fields: Partial<TableRow<Table>>,
): RowEffect {
  return { type: 'update', table, row: { ...row, ...fields }, fields };
}

export function createDeleteEffect(table: TableName, row: Row): RowEffect {
  return { type: 'delete', table, row };
}
