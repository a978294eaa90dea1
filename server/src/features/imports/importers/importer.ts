import type { RowReader } from '../parsing/rowReader.ts';
import type { ImportPlan } from '../plan/plan.ts';
import type { ImportValues } from '../schemas.ts';

export interface Planner<Values> {
  /** Loads the stored records that concern only this batch, before `planRecord` sees it. */
  prepareBatch?(records: Values[]): Promise<void>;
  /** Adds the record's rows to the plan unless it exists already. May throw a `RowError`. */
  planRecord(values: Values): 'new' | 'duplicate';
}

/** How one kind of record is imported. */
export interface Importer<Values extends ImportValues = ImportValues> {
  /** Validates a row by itself. May throw a `RowError`. */
  readRow(reader: RowReader): Values | Values[];
  /** Loads the workspace's records that the rows refer to or may duplicate. */
  loadPlanner(plan: ImportPlan): Promise<Planner<Values>>;
}
