import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { hasPermission, ROLES } from '../../src/domain/permissions.ts';
import { routes } from '../../src/features.ts';
import { addMember, anonymous, createWorkspace } from '../support/clients.ts';

const protectedRoutes = routes.filter(route => route.permission);
const forbiddenCalls = protectedRoutes.flatMap(route =>
  ROLES.filter(role => !hasPermission(role, route.permission)).map(role => ({ ...route, role })),
);
const clientsByRole = {};

function callRoute(client, { method, path }) {
  return client[method](path.replace(/\{\w+\}/g, randomUUID()));
}

beforeAll(async () => {
  const manager = await createWorkspace();
  for (const role of ROLES) {
    clientsByRole[role] = await addMember(manager, role);
  }
});

test.each(protectedRoutes)('$method $path answers 401 without a session', async route => {
  const response = await callRoute(anonymous, route);

  expect(response.status).toBe(401);
});

test.each(forbiddenCalls)('$method $path answers 403 to role $role', async call => {
  const response = await callRoute(clientsByRole[call.role], call);

  expect(response.status).toBe(403);
});
