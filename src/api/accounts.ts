import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { createInsertEffect, createUpdateEffect, type Change } from './changes';
import {
  compareByName,
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Account = Schemas['Account'];
export type AccountChanges = RequestBody<'patch', '/accounts/{id}'>;

export function getAccountListQuery(
  filter: ListFilter<'/accounts'>,
): PagedQueryDefinition<Account> {
  const query = { limit: MAX_PAGE_SIZE, archived: 'false', ...filter };
  return definePagedQuery(createRequest('get', '/accounts', { query }), ['accounts'], {
    compareRows: compareByName,
  });
}

export function getAccountQuery(id: string): RecordQueryDefinition<Account> {
  return defineRecordQuery(createRequest('get', '/accounts/{id}', { path: { id } }), ['accounts']);
}

export function createAccount(account: Account): Change {
  return {
    label: `New account ${account.name}`,
    request: createRequest('post', '/accounts', { body: account }),
    effects: [createInsertEffect('accounts', account)],
  };
}

export function updateAccount(account: Account, changes: AccountChanges): Change {
  return {
    label: `Edit of account ${account.name}`,
    request: createRequest('patch', '/accounts/{id}', { path: { id: account.id }, body: changes }),
    effects: [createUpdateEffect('accounts', account, changes)],
  };
}

export function getAccountUsage(id: string): ApiRequest<Schemas['AccountUsage']> {
  return createRequest('get', '/accounts/{id}/usage', { path: { id } });
}

export function deleteAccount(id: string): ApiRequest {
  return createRequest('delete', '/accounts/{id}', { path: { id } });
}
