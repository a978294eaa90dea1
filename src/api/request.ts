import type { paths } from './schema.generated';

type Method = 'get' | 'post' | 'patch' | 'put' | 'delete';

type MethodPath<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type PathInput<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : unknown;
type QueryInput<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;
type BodyInput<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : unknown;
type Input<Operation> = PathInput<Operation> & QueryInput<Operation> & BodyInput<Operation>;

type Output<Operation> = Operation extends {
  responses: { 200: { content: infer Content } } | { 201: { content: infer Content } };
}
  ? Content[keyof Content]
  : undefined;

export type RequestBody<M extends Method, Path extends MethodPath<M>> =
  BodyInput<paths[Path][M]> extends { body: infer Body } ? Body : never;

/** The query parameters of a GET route, without paging. */
export type ListFilter<Path extends MethodPath<'get'>> = Omit<
  NonNullable<paths[Path]['get']['parameters']['query']>,
  'cursor'
>;

export type QueryParameters = Record<string, unknown>;

/** A call as plain data, so that it can be a cache key or wait in the queue. */
export interface ApiRequest<Result = unknown> {
  method: Method;
  url: string;
  query?: QueryParameters;
  body?: object;
  /** Never set; carries the response type. */
  result?: Result;
}

interface UntypedInput {
  path?: Record<string, string>;
  query?: QueryParameters;
  body?: object;
}

/** Builds a request whose input and result are checked against the OpenAPI document. */
export function createRequest<M extends Method, Path extends MethodPath<M>>(
  method: M,
  pathTemplate: Path,
  input: Input<paths[Path][M]>,
): ApiRequest<Output<paths[Path][M]>> {
  const { path = {}, query, body } = input as UntypedInput;
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return { method, url, query, body };
}
