// Stands for a value in a request until serialization. `JSON.stringify` can produce neither
// `1e999` nor deep nesting.
const RAW_JSON_PREFIX = 'raw-json:';

export function createRawJson(jsonText) {
  return `${RAW_JSON_PREFIX}${jsonText}`;
}

function serializeJson(body) {
  return JSON.stringify(body).replace(new RegExp(`"${RAW_JSON_PREFIX}([^"]*)"`), '$1');
}

// Longer values exceed Node's header limit and never reach a route.
const MAX_PARAMETER_LENGTH = 1000;

function serializeParameter(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.replace(RAW_JSON_PREFIX, '').slice(0, MAX_PARAMETER_LENGTH).toWellFormed();
}

function listParameters(values) {
  return Object.entries(Object(values)).map(([name, value]) => [name, serializeParameter(value)]);
}

/** Sends `{ params, query, body }` in the media type that `operation` declares. */
export function sendRequest(client, { method, path, mediaType }, { params, query, body }) {
  const resolvedPath = path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(serializeParameter(params[name])),
  );
  const request = client[method](`${resolvedPath}?${new URLSearchParams(listParameters(query))}`);
  switch (mediaType) {
    case 'application/json':
      return request.type(mediaType).send(serializeJson(body));
    case 'application/x-www-form-urlencoded':
      return request.type(mediaType).send(String(new URLSearchParams(listParameters(body))));
    case 'multipart/form-data': {
      const { file = '', ...fields } = Object.fromEntries(listParameters(body).slice(0, 20));
      return request.field(fields).attach('file', Buffer.from(file), 'sample.txt');
    }
    default:
      return request;
  }
}
