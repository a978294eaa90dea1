import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { addMember, anonymous, createWorkspace } from '../support/clients.ts';
import { operations } from './generated/operations.ts';
import { ALL_ROLES, getExpectedRoles } from './generated/roleMatrix.ts';

const PUBLIC_PATHS = [
  /^\/health$/,
  /^\/auth\/(options|workspaces|login|invitations|password-resets)(\/|$)/,
  /^\/invitations\/\{code\}$/,
  /^\/(invoice-links|quote-links|boards)\/\{token\}/,
];

const protectedOperations = operations.filter(
  ({ path }) => !PUBLIC_PATHS.some(pattern => pattern.test(path)),
);
const clientsByRole = {};

/** The undeclared body field makes an authorized write fail validation, so it changes nothing. */
function callRoute(client, { method, path }) {
  const body = method === 'get' ? undefined : { undeclaredField: true };
  return client[method](path.replace(/\{\w+\}/g, randomUUID()), body);
}

async function listAuthorizedRoles(operation) {
  const responses = await Promise.all(
    ALL_ROLES.map(role => callRoute(clientsByRole[role], operation)),
  );
  return ALL_ROLES.filter((_role, index) => responses[index].status !== 403);
}

beforeAll(async () => {
  const manager = await createWorkspace();
  for (const role of ALL_ROLES) {
    clientsByRole[role] = await addMember(manager, role);
  }
});

test.each(protectedOperations)('$method $path answers 401 without a session', async operation => {
  const response = await callRoute(anonymous, operation);

  expect(response.status).toBe(401);
});

test.each(protectedOperations)(
  '$method $path answers 403 to exactly the roles that the role matrix excludes',
  async operation => {
    const authorizedRoles = await listAuthorizedRoles(operation);

    expect(authorizedRoles).toEqual(getExpectedRoles(operation));
  },
);
