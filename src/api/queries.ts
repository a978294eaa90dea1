import type { LocalRow, Row, TableName } from '../types/api';
import type { ApiRequest, QueryParameters } from './request';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The first table holds the query's own rows; a change in any of them refetches the query. */
type Tables = readonly [TableName, ...TableName[]];

export interface QueryDefinition<Data> {
  kind: 'single' | 'paged';
  request: ApiRequest<Data>;
  tables: readonly TableName[];
  prefetchPageCount?: number;
  /** Set by `addDetailQueries`. */
  getDetailQueries?(row: Row): QueryDefinition<unknown>[];
}

export interface PagedQueryOptions<Item> {
  /**
   * Whether a row belongs in this list; used for queued changes and for offline filtering.
   * By default each filter must equal the row's field of the same name.
   */
  matchesRow?: (row: LocalRow<Item>) => boolean;
  /** The list's order, applied while it holds queued changes. By default new rows come first. */
  compareRows?: (first: Item, second: Item) => number;
  prefetchPageCount?: number;
}

export interface PagedQueryDefinition<Item extends Row>
  extends QueryDefinition<Page<Item>>, PagedQueryOptions<Item> {
  tables: Tables;
}

export interface RecordQueryDefinition<Item extends Row> extends QueryDefinition<Item> {
  tables: Tables;
}

export type ApiQueryKey = readonly [
  url: string,
  query: QueryParameters,
  kind: QueryDefinition<unknown>['kind'],
  tables: readonly TableName[],
];

export function defineQuery<Data>(
  request: ApiRequest<Data>,
  tables: readonly TableName[],
): QueryDefinition<Data> {
  return { kind: 'single', request, tables };
}

/** For `GET /{resource}/{id}` whose response has the shape of the resource's list rows. */
export function defineRecordQuery<Item extends Row>(
  request: ApiRequest<Item>,
  tables: Tables,
): RecordQueryDefinition<Item> {
  return { kind: 'single', request, tables };
}

export function definePagedQuery<Item extends Row>(
  request: ApiRequest<Page<Item>>,
  tables: Tables,
  options: PagedQueryOptions<Item> = {},
): PagedQueryDefinition<Item> {
  return { kind: 'paged', request, tables, ...options };
}

/** Makes the prefetch of `list` also cache what a row's detail screen needs beyond the row. */
export function addDetailQueries<Item extends Row>(
  list: PagedQueryDefinition<Item>,
  getDetailQueries: (row: Row) => QueryDefinition<unknown>[],
): PagedQueryDefinition<Item> {
  return { ...list, getDetailQueries };
}

/** The key holds the whole request, so a query restored from storage can refetch itself. */
export function getQueryKey({ request, kind, tables }: QueryDefinition<unknown>): ApiQueryKey {
  const presentParameters = Object.entries(request.query ?? {}).filter(
    ([, value]) => value !== undefined && value !== '',
  );
  return [request.url, Object.fromEntries(presentParameters), kind, tables];
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return first.name.localeCompare(second.name);
}
