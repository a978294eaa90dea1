import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Member = Schemas['Member'];

export function getMemberListQuery(filter: ListFilter<'/members'>): PagedQueryDefinition<Member> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/members', { query }), ['members']);
}

export function getOpenWorkQuery(id: string): QueryDefinition<Schemas['OpenWork']> {
  return defineQuery(createRequest('get', '/members/{id}/open-work', { path: { id } }), [
    'tasks',
    'deals',
  ]);
}

export function updateMember(
  id: string,
  changes: RequestBody<'patch', '/members/{id}'>,
): ApiRequest<Member> {
  return createRequest('patch', '/members/{id}', { path: { id }, body: changes });
}

export function updateProfile(changes: RequestBody<'patch', '/profile'>): ApiRequest<Member> {
  return createRequest('patch', '/profile', { body: changes });
}

export function repriceMemberTime(
  memberId: string,
  from: string,
): ApiRequest<Schemas['RepriceResult']> {
  return createRequest('post', '/time-entries/reprice', { body: { memberId, from } });
}
