import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest } from './request';

export type Dashboard = Schemas['Dashboard'];

export function getDashboardQuery(): QueryDefinition<Dashboard> {
  return defineQuery(createRequest('get', '/dashboard', {}), [
    'workspaces',
    'members',
    'accounts',
    'projects',
    'timeEntries',
    'invoices',
    'bills',
    'deals',
    'stages',
    'pipelines',
    'goals',
    'quotes',
    'invitations',
  ]);
}
