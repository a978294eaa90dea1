import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LINK_PAGE_LIMIT } from '../../src/http/rateLimiter.ts';
import { anonymous, createWorkspace } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';
import { createLinkPaths } from '../factories/links.ts';
import { operations } from './generated/operations.ts';

const pages = operations.filter(
  ({ isPublic, method, path }) => isPublic && method === 'get' && /\{(token|code)\}/.test(path),
);
const htmlPages = pages.filter(({ path }) => !path.endsWith('/pdf'));

function getUnknownLink({ path }) {
  return anonymous.get(path.replace(/\{\w+\}/g, randomUUID()));
}

function expectStrictHeaders({ headers }) {
  expect(headers['content-security-policy']).toMatch(/^default-src 'none';/);
  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  expect(headers['content-security-policy']).not.toContain('script-src');
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
}

test.each(htmlPages)('$path allows no script and sends no referrer', async ({ path }) => {
  const linkPaths = await createLinkPaths(await createWorkspace());

  const response = await anonymous.get(linkPaths[path]);

  expect(response.status).toBe(200);
  expectStrictHeaders(response);
});

test.each(pages)(
  '$path with an unknown link allows no script and sends no referrer',
  async page => {
    const response = await getUnknownLink(page);

    expect(response.status).toBe(404);
    expectStrictHeaders(response);
  },
);

test.each(htmlPages)('$path answers 429 past the limit of its client address', async page => {
  await getUnknownLink(page);
  await dependencies.pool.query('UPDATE rate_limits SET points = $1', [LINK_PAGE_LIMIT.maxCount]);

  const response = await getUnknownLink(page);

  expect(response.status).toBe(429);
});
