import { expect, test } from 'vitest';
import { createWorkspace } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';
import { generateMalformedCases } from './generated/malformedValues.ts';
import { operations } from './generated/operations.ts';
import { createSampleSet } from './generated/samples.ts';
import { sendRequest } from './generated/transport.ts';
import { generateValidRequest, replaceField } from './generated/validRequests.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUE_COUNT = Number(process.env.FUZZ_VALUE_COUNT ?? 3);
const TIMEOUT_MS = 300_000;

const testCases = operations
  .filter(operation => operation.fields.length > 0)
  .map((operation, index) => ({
    ...operation,
    malformedCases: generateMalformedCases(operation.fields, {
      seed: SEED + index * 1000,
      randomValueCount: RANDOM_VALUE_COUNT,
    }),
  }));

/** Sends each case in an otherwise valid request, and describes those answered with a 5xx. */
async function collectServerErrors(manager, operation) {
  const serverErrors = [];
  let sampleSet = createSampleSet(manager);
  for (const { keys, value } of operation.malformedCases) {
    const request = await generateValidRequest(operation, sampleSet, keys);
    const response = await sendRequest(manager, operation, replaceField(request, keys, value));
    if (response.status >= 500) {
      serverErrors.push(`${keys.join('.')} = ${JSON.stringify(value).slice(0, 80)}`);
    }
    // An accepted write or an exhausted limit would get the remaining cases refused too early.
    if (response.ok && operation.method !== 'get') {
      sampleSet = createSampleSet(manager);
    }
    await dependencies.pool.query('DELETE FROM rate_limits');
  }
  return serverErrors;
}

test.each(testCases)(
  '$method $path never answers malformed input with a 5xx',
  async operation => {
    const manager = await createWorkspace();

    const serverErrors = await collectServerErrors(manager, operation);

    expect(serverErrors).toEqual([]);
  },
  TIMEOUT_MS,
);
