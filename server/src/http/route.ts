import type { Request, Response } from 'express';
import { z } from 'zod';
import {
  requirePermission,
  runReadTransaction,
  runWriteTransaction,
  type MemberActor,
  type MemberTransaction,
} from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Permission } from '../domain/permissions.ts';
import { authenticateRequest } from './authentication.ts';
import { runIdempotently } from './idempotency.ts';
import { parseInput } from './validation.ts';

interface Declaration<Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'put' | 'delete';
  /** OpenAPI syntax: `/accounts/{id}`. */
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents a multipart body, which the handler reads itself. */
  multipartBody?: z.ZodObject;
  /** Strips undeclared properties. Without it and `contentType`, the route answers 204. */
  response?: z.ZodType<Result>;
  /** Media type of a response that the handler sends itself. */
  contentType?: string;
  /** Defaults to 200. */
  status?: 201;
}

export interface Route extends Declaration<unknown, unknown, unknown, unknown> {
  /** Absent on a route that needs no session. */
  permission?: Permission;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  dependencies: Dependencies;
}

interface HttpInput<Params, Query, Body> extends Input<Params, Query, Body> {
  request: Request;
  response: Response;
}

type Handler<HandlerInput, Result> = (input: HandlerInput) => Promise<NoInfer<Result>>;

const emptySchema = z.strictObject({});

function parseRequest<Params, Query, Body>(
  declaration: Declaration<Params, Query, Body, unknown>,
  request: Request,
): Omit<Input<Params, Query, Body>, 'dependencies'> {
  // Mail services append tracking parameters to links, so pages ignore an undeclared query.
  const defaultQuerySchema = declaration.contentType ? z.object({}) : emptySchema;
  return {
    params: parseInput<unknown>(declaration.params ?? emptySchema, request.params) as Params,
    query: parseInput<unknown>(declaration.query ?? defaultQuerySchema, request.query) as Query,
    body: parseInput<unknown>(declaration.body ?? emptySchema, request.body ?? {}) as Body,
  };
}

function sendResult(route: Pick<Route, 'status'>, response: Response, body: unknown): void {
  if (response.headersSent) {
    return;
  }
  if (body === undefined || body === null) {
    response.status(204).end();
    return;
  }
  response.status(route.status ?? 200).json(body);
}

async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  permission: Permission,
): Promise<MemberActor> {
  const actor = await authenticateRequest(dependencies, request);
  requirePermission(actor, permission);
  return actor;
}

/** The usual route: a session, one transaction and a JSON response. Writes are idempotent. */
export function defineRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Params, Query, Body, Result> & {
    permission: Permission;
    handler: Handler<Input<Params, Query, Body> & { transaction: MemberTransaction }, Result>;
  },
): Route {
  return {
    ...declaration,
    async handleRequest(dependencies, request, response) {
      const actor = await authorizeRequest(dependencies, request, declaration.permission);
      const input = parseRequest(declaration, request);
      const runHandler = async (transaction: MemberTransaction): Promise<Result | undefined> => {
        const result = await declaration.handler({ ...input, dependencies, transaction });
        return declaration.response?.parse(result);
      };
      const body =
        declaration.method === 'get'
          ? await runReadTransaction(dependencies, actor, runHandler)
          : await runWriteTransaction(dependencies, actor, transaction =>
              runIdempotently(transaction, request, () => runHandler(transaction)),
            );
      sendResult(declaration, response, body);
    },
  };
}

/** A route with a session whose handler opens its own transactions around slow or streamed work. */
export function defineManualRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Params, Query, Body, Result> & {
    permission: Permission;
    handler: Handler<HttpInput<Params, Query, Body> & { actor: MemberActor }, Result>;
  },
): Route {
  return {
    ...declaration,
    async handleRequest(dependencies, request, response) {
      const actor = await authorizeRequest(dependencies, request, declaration.permission);
      const input = parseRequest(declaration, request);
      const result = await declaration.handler({
        ...input,
        dependencies,
        request,
        response,
        actor,
      });
      sendResult(declaration, response, declaration.response?.parse(result));
    },
  };
}

/** A route without a session: sign-in and customers' link pages. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Params, Query, Body, Result> & {
    handler: Handler<HttpInput<Params, Query, Body>, Result>;
  },
): Route {
  return {
    ...declaration,
    async handleRequest(dependencies, request, response) {
      const input = parseRequest(declaration, request);
      const result = await declaration.handler({ ...input, dependencies, request, response });
      sendResult(declaration, response, declaration.response?.parse(result));
    },
  };
}
