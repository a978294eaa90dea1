import { readFile } from 'node:fs/promises';

const document = JSON.parse(await readFile(new URL('../../../openapi.json', import.meta.url)));

/** Follows references and reduces a union to its first variant that is not null. */
export function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) {
    return resolveSchema(variants.find(variant => variant.type !== 'null'));
  }
  return { ...schema, type: [schema.type].flat().find(type => type !== 'null') };
}

function buildParameterSchema(parameters, location) {
  const selected = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every nested field of `schema`, as `{ keys, schema }`. An array's item has the key 0. */
function listFields(unresolvedSchema, keys) {
  const schema = resolveSchema(unresolvedSchema);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, childSchema]) => [
    { keys: [...keys, key], schema: resolveSchema(childSchema) },
    ...listFields(childSchema, [...keys, key]),
  ]);
}

function describeOperation(path, method, { operationId, parameters = [], requestBody, security }) {
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const properties = {
    params: buildParameterSchema(parameters, 'path'),
    query: buildParameterSchema(parameters, 'query'),
    ...(content && { body: content.schema }),
  };
  const schema = { type: 'object', properties, required: Object.keys(properties) };
  const fields = listFields(schema, []).filter(({ keys }) => keys.length > 1 || keys[0] === 'body');
  return { operationId, method, path, mediaType, schema, fields, isPublic: security.length === 0 };
}

/** The routes of openapi.json. `schema` describes a whole request: `{ params, query, body }`. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);
