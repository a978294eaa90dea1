export const ROLES = ['manager', 'sales', 'member', 'finance'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  /** Everything that all members may do, including work on their own records. */
  'workspace:use': ROLES,
  'settings:edit': ['manager'],
  'accounts:edit': ['manager', 'sales', 'finance'],
  'sales:read': ['manager', 'sales', 'finance'],
  'sales:edit': ['manager', 'sales'],
  'quotes:approve': ['manager'],
  'activities:editAll': ['manager', 'sales'],
  'products:read': ['manager', 'sales', 'finance'],
  'products:edit': ['manager', 'finance'],
  'stock:allowNegative': ['manager'],
  'projects:edit': ['manager', 'sales'],
  'allocations:edit': ['manager'],
  'time:editAll': ['manager'],
  'bills:edit': ['manager', 'finance'],
  'exchangeRates:edit': ['manager', 'finance'],
  'invoices:read': ['manager', 'sales', 'finance'],
  'invoices:edit': ['manager', 'finance'],
  'invoices:send': ['manager', 'finance'],
  'billRates:read': ['manager', 'sales', 'finance'],
  'costs:read': ['manager', 'finance'],
  'costs:edit': ['manager'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function getPermittedRoles(permission: Permission): readonly Role[] {
  return ROLES_BY_PERMISSION[permission];
}

/** Whether `role` has every permission of `otherRole`. */
export function includesRole(role: Role, otherRole: Role): boolean {
  return Object.values<readonly Role[]>(ROLES_BY_PERMISSION).every(
    roles => roles.includes(role) || !roles.includes(otherRole),
  );
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return getPermittedRoles(permission).includes(role);
}
