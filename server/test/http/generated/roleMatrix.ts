// The specified access, written without reference to src/domain/permissions.ts.

export const ALL_ROLES = ['manager', 'sales', 'member', 'finance'];
const MANAGER = ['manager'];
const SALES = ['manager', 'sales'];
const FINANCE = ['manager', 'finance'];
const OFFICE = ['manager', 'sales', 'finance'];

// [path prefixes, roles that may GET, roles that may use another method]. The first match applies.
const ROLE_MATRIX = [
  // Actions, and reads that exist only to prepare a write, differ from their resource.
  ['members/{id}/open-work', MANAGER, []],
  ['accounts/{id}/usage', OFFICE, []],
  ['projects/{id}/usage time-entries/reprice', SALES, SALES],
  ['quotes/{id}/approve quotes/{id}/reject', [], MANAGER],
  ['uninvoiced-work invoice-batches', FINANCE, FINANCE],

  ['invitations integrations api-keys imports exports/workspace', MANAGER, MANAGER],
  ['workspace members pipelines stages process-templates allocations', ALL_ROLES, MANAGER],
  ['goals quote-templates', OFFICE, MANAGER],
  ['accounts contacts', ALL_ROLES, OFFICE],
  ['deals pipeline-summary quotes quote-details orders order-details', OFFICE, SALES],
  ['products invoices invoice-details credit-notes', OFFICE, FINANCE],
  ['projects', ALL_ROLES, SALES],
  ['exchange-rates', FINANCE, FINANCE],
  ['reports cash-plan fixed-costs opening-balance exports/accounting', FINANCE, FINANCE],
  ['tasks task-comments task-files board-columns board-links', ALL_ROLES, ALL_ROLES],
  ['process-runs channels chat-summary files', ALL_ROLES, ALL_ROLES],
  ['schedule timesheets rates time-zones dashboard search sync', ALL_ROLES, []],

  // Some roles are limited to their own records, which the features' tests cover.
  ['auth profile notifications activities timer time-entries time-off bills', ALL_ROLES, ALL_ROLES],
];

function findRow(path) {
  return ROLE_MATRIX.find(([prefixes]) =>
    prefixes.split(' ').some(prefix => `${path}/`.startsWith(`/${prefix}/`)),
  );
}

/** A list's export has the access of the list. */
export function getExpectedRoles({ method, path }) {
  const row = findRow(path) ?? findRow(path.replace(/^\/exports/, ''));
  if (!row) {
    throw new Error(`Path ${path} has no row in test/http/generated/roleMatrix.ts.`);
  }
  const [, readRoles, writeRoles] = row;
  return method === 'get' ? readRoles : writeRoles;
}
