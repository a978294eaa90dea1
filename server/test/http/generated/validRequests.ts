import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../support/clients.ts';
import { START_TIME } from '../../support/testServer.ts';
import { resolveSchema } from './operations.ts';
import { getSampleName, isReference, requestOverrides } from './samples.ts';

const MILLISECONDS_PER_HOUR = 3_600_000;
const PATTERN_CANDIDATES = ['1', 'FI', START_TIME.slice(0, 7), 'Sample'];

// Values for refinements that JSON Schema does not express.
const TEXTS_BY_FIELD_NAME = [
  [/currency$/i, 'EUR'],
  [/^timeZone$/, 'UTC'],
];

function generateText(schema, fieldName) {
  switch (schema.format) {
    case 'uuid':
      return randomUUID();
    case 'email':
      return generateEmail();
    case 'date':
      return START_TIME.slice(0, 10);
    case 'date-time':
      return fieldName === 'start'
        ? new Date(Date.parse(START_TIME) - MILLISECONDS_PER_HOUR).toISOString()
        : START_TIME;
  }
  if (schema.pattern) {
    return PATTERN_CANDIDATES.find(text => new RegExp(schema.pattern).test(text));
  }
  const namedText = TEXTS_BY_FIELD_NAME.find(([pattern]) => pattern.test(fieldName))?.[1];
  return namedText ?? 'Sample'.padEnd(schema.minLength ?? 0, 'x');
}

function isPrefix(keys, targetKeys) {
  return keys.every((key, index) => key === targetKeys[index]);
}

async function generateObject(schema, keys, context) {
  const object = {};
  for (const [key, propertySchema] of Object.entries(schema.properties ?? {})) {
    if (schema.required?.includes(key) || isPrefix([...keys, key], context.targetKeys)) {
      object[key] = await generateValue(propertySchema, [...keys, key], context);
    }
  }
  return object;
}

async function generateValue(unresolvedSchema, keys, context) {
  const schema = resolveSchema(unresolvedSchema);
  if (isReference(context.operation, { keys, schema })) {
    return context.sampleSet.getId(getSampleName(context.operation, keys));
  }
  if (schema.enum || 'const' in schema) {
    return schema.const ?? schema.enum[0];
  }
  switch (schema.type) {
    case 'object':
      return generateObject(schema, keys, context);
    case 'array':
      return [await generateValue(schema.items, [...keys, 0], context)];
    case 'boolean':
      return false;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return generateText(schema, keys.at(-1));
  }
}

/** A valid `{ params, query, body }` with the required fields and the field at `targetKeys`. */
export async function generateValidRequest(operation, sampleSet, targetKeys) {
  const request = await generateValue(operation.schema, [], { operation, sampleSet, targetKeys });
  const overrides = (await requestOverrides[operation.operationId]?.(sampleSet)) ?? {};
  Object.entries(overrides).forEach(([part, fields]) => Object.assign(request[part], fields));
  return request;
}

/** A copy of `container` with `value` at `keys`. */
export function replaceField(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingKeys.length > 0 ? replaceField(copy[key], remainingKeys, value) : value;
  return copy;
}
