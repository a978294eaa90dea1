import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ListFilter } from './request';

export type Member = Schemas['Member'];

export function getMemberListQuery(filter: ListFilter<'/members'>): PagedQueryDefinition<Member> {
  const query = { limit: 200, ...filter };
  return definePagedQuery(createRequest('get', '/members', { query }), ['members']);
}
