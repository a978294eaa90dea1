import { writeFile } from 'node:fs/promises';
import { routes } from '../features.ts';
import { createOpenApiDocument } from '../http/openApi.ts';

const document = createOpenApiDocument(routes);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
