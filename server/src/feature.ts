import type { Sql } from 'sql-template-tag';
import type { z } from 'zod';
import type { MemberActor, MemberTransaction, Transaction } from './database/transaction.ts';
import type { Permission } from './domain/permissions.ts';
import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';

/** How `GET /sync` reads a tracked table. */
export interface SyncSource {
  /** The table's name in PostgreSQL. */
  table: string;
  permission: Permission;
  schema: z.ZodType;
  /** Uses the select list and visibility predicate of the resource's list. */
  listByIds(transaction: MemberTransaction, ids: string[]): Promise<{ id: string }[]>;
}

/** Records that own files. A member may download a file whose owner they may read. */
export interface FileOwner {
  /** Selects one column: the ids of the files owned by records that `actor` may read. */
  selectReadableFileIds(actor: MemberActor): Sql;
}

/** Everything that one directory of `features/` contributes to the server. */
export interface Feature {
  routes: Route[];
  syncSources?: SyncSource[];
  fileOwners?: FileOwner[];
  jobs?: Job[];
  /** Inserts the rows that a new workspace starts with. */
  createDefaults?(transaction: Transaction): Promise<void>;
}
