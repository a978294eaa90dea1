import type { components } from '../api/schema.generated';

export type Schemas = components['schemas'];

type ChangedRows = Required<Schemas['SyncPage']['changedRows']>;

/** A table whose changes `GET /sync` reports. */
export type TableName = keyof ChangedRows;
export type TableRow<Table extends TableName> = ChangedRows[Table][number];

export interface Row {
  id: string;
}

/** `isPending` is set while a queued change to the row awaits the server. */
export type LocalRow<Item> = Item & { isPending?: boolean };
