import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type TimeOff = Schemas['TimeOff'];

type TimeOffFilter = Pick<ListFilter<'/time-off'>, 'memberId' | 'from' | 'to'>;

function matchesFilter(timeOff: TimeOff, { memberId, from, to }: TimeOffFilter): boolean {
  return (
    (!memberId || timeOff.memberId === null || timeOff.memberId === memberId) &&
    (!from || timeOff.end >= from) &&
    (!to || timeOff.start <= to)
  );
}

export function getTimeOffListQuery(filter: TimeOffFilter): PagedQueryDefinition<TimeOff> {
  return definePagedQuery(
    createRequest('get', '/time-off', { query: filter }),
    ['timeOff', 'members'],
    {
      matchesRow: timeOff => matchesFilter(timeOff, filter),
      compareRows: (first, second) => first.start.localeCompare(second.start),
    },
  );
}

export function createTimeOff(body: RequestBody<'post', '/time-off'>): ApiRequest {
  return createRequest('post', '/time-off', { body });
}

export function updateTimeOff(
  id: string,
  body: RequestBody<'patch', '/time-off/{id}'>,
): ApiRequest {
  return createRequest('patch', '/time-off/{id}', { path: { id }, body });
}

export function deleteTimeOff(id: string): ApiRequest {
  return createRequest('delete', '/time-off/{id}', { path: { id } });
}
