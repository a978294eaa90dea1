import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeAll, expect, test } from 'vitest';
import { getSystemActor, runReadTransaction } from '../../src/database/transaction.ts';
import { createWorkspace } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';
import { operations } from './generated/operations.ts';
import { createSampleSet, getSampleName, isLenient, isReference } from './generated/samples.ts';
import { sendRequest } from './generated/transport.ts';
import { generateValidRequest, replaceField } from './generated/validRequests.ts';

const references = operations
  .filter(operation => !operation.isPublic)
  .flatMap(operation =>
    operation.fields
      .filter(field => isReference(operation, field))
      .map(({ keys }) => ({ ...operation, keys, field: keys.join('.') })),
  );
const recordReferences = references.filter(reference => !isLenient(reference, reference.keys));
const lenientReferences = references.filter(reference => isLenient(reference, reference.keys));
const filters = lenientReferences.filter(({ method }) => method === 'get');
const lenientWrites = lenientReferences.filter(({ method }) => method !== 'get');

let manager;
let otherManager;

beforeAll(async () => {
  manager = await createWorkspace();
  otherManager = await createWorkspace();
});

async function prepareRequest(reference) {
  const request = await generateValidRequest(reference, createSampleSet(manager), reference.keys);
  const otherId = await createSampleSet(otherManager).getId(
    getSampleName(reference, reference.keys),
  );
  return {
    otherId,
    sendWithOwnId: () => sendRequest(manager, reference, request),
    sendWithId: id => sendRequest(manager, reference, replaceField(request, reference.keys, id)),
  };
}

/** A checksum of the rows in the client's workspace, by table. */
async function getTableChecksums({ workspace }) {
  const actor = await getSystemActor(dependencies, workspace.id);
  const rows = await runReadTransaction(dependencies, actor, transaction =>
    transaction.queryRows(sql`
      SELECT tablename, md5(query_to_xml(
        format('SELECT tuple::text FROM %I AS tuple ORDER BY 1', tablename), false, false, '')::text)
      FROM pg_tables
      WHERE schemaname = 'public' AND rowsecurity`),
  );
  return Object.fromEntries(rows.map(row => [row.tablename, row.md5]));
}

test.each(recordReferences)(
  "$method $path answers 404 and changes nothing when $field is another workspace's id",
  async reference => {
    const { otherId, sendWithId } = await prepareRequest(reference);
    const ownChecksums = await getTableChecksums(manager);
    const otherChecksums = await getTableChecksums(otherManager);

    const response = await sendWithId(otherId);

    expect(response.status, response.text).toBe(404);
    expect(await getTableChecksums(manager)).toEqual(ownChecksums);
    expect(await getTableChecksums(otherManager)).toEqual(otherChecksums);
  },
);

// Shows that the 404 above is caused by the other workspace's id and by nothing else.
test.each(recordReferences)(
  "$method $path finds the record when $field is the own workspace's id",
  async reference => {
    const { sendWithOwnId } = await prepareRequest(reference);

    const response = await sendWithOwnId();

    const hint = `Add "${reference.operationId}" to the export "overrides" in server/test/samples.`;
    expect([200, 201, 204, 409], `${response.text} ${hint}`).toContain(response.status);
  },
);

test.each(filters)(
  "$method $path treats another workspace's id in $field as an unknown id",
  async reference => {
    const { otherId, sendWithId } = await prepareRequest(reference);
    const unknownId = randomUUID();
    const expectedResponse = await sendWithId(unknownId);

    const response = await sendWithId(otherId);

    expect([200, 404], response.text).toContain(response.status);
    expect(response.text).toBe(expectedResponse.text.replaceAll(unknownId, otherId));
  },
);

test.each(lenientWrites)(
  "$method $path ignores another workspace's id in $field",
  async reference => {
    const { otherId, sendWithId } = await prepareRequest(reference);
    const otherChecksums = await getTableChecksums(otherManager);

    const response = await sendWithId(otherId);

    expect(response.text).not.toContain(otherId);
    expect(await getTableChecksums(otherManager)).toEqual(otherChecksums);
  },
);
