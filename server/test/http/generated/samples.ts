import { readdir } from 'node:fs/promises';

const directoryUrl = new URL('../../samples/', import.meta.url);
const sampleFileNames = (await readdir(directoryUrl)).filter(name => name.endsWith('.ts'));
const modules = await Promise.all(
  sampleFileNames.map(fileName => import(new URL(fileName, directoryUrl).href)),
);

function mergeExports(exportName) {
  return Object.assign({}, ...modules.map(module => module[exportName]));
}

const sampleFactories = mergeExports('samples');
const sampleAliases = mergeExports('aliases');
export const requestOverrides = mergeExports('overrides');
const lenientFields = modules.flatMap(module => module.lenientFields ?? []);

/** Converts the path segment `time-entries` to `timeEntry`. */
function convertSegmentToName(segment) {
  return segment
    .replace(/-(\w)/g, (_match, letter) => letter.toUpperCase())
    .replace(/ies$/, 'y')
    .replace(/s$/, '');
}

/** The last of `keys` that is not an array index. */
function getFieldName(keys) {
  return keys.findLast(key => typeof key === 'string');
}

/** The name of the sample that the id field at `keys` refers to. */
export function getSampleName({ operationId, path }, keys) {
  const fieldName = getFieldName(keys);
  const segments = path.split('/');
  const derivedName =
    keys[0] === 'params'
      ? convertSegmentToName(segments[segments.indexOf(`{${fieldName}}`) - 1])
      : fieldName.replace(/Ids?$/, '');
  const location = keys[0] === 'params' ? `{${fieldName}}` : fieldName;
  return sampleAliases[`${operationId}.${location}`] ?? sampleAliases[derivedName] ?? derivedName;
}

/** Whether the field refers to an existing record. An `id` in a body is chosen by the client. */
export function isReference(operation, { keys, schema }) {
  const isClientId = keys[0] === 'body' && getSampleName(operation, keys) === 'id';
  return schema.format === 'uuid' && !isClientId;
}

/** Whether the route accepts an unknown id in the field: a list's filter, or a declared exception. */
export function isLenient({ operationId, method }, keys) {
  const isFilter = method === 'get' && keys[0] === 'query';
  return isFilter || lenientFields.includes(`${operationId}.${getFieldName(keys)}`);
}

/** Related records in the manager's workspace, each created on its first use. */
export function createSampleSet(manager) {
  const samplesByName = new Map();

  async function getSample(name) {
    if (!sampleFactories[name]) {
      throw new Error(
        `No sample is named "${name}". In server/test/samples/<feature>.ts, add "${name}" to the ` +
          'export "samples", or map it to an existing sample in the export "aliases". ' +
          'See server/test/samples/README.md.',
      );
    }
    if (!samplesByName.has(name)) {
      samplesByName.set(name, await sampleFactories[name](sampleSet));
    }
    return samplesByName.get(name);
  }

  const sampleSet = { manager, getSample, getId: async name => (await getSample(name)).id };
  return sampleSet;
}
