import type { Role } from './permissions.ts';

/** The names of the roles in mail and in the app. */
export const ROLE_LABELS: Record<Role, string> = {
  manager: 'Manager',
  sales: 'Salesperson',
  member: 'Project member',
  finance: 'Finance user',
};
