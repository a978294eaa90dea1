import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getPermittedRoles } from '../domain/permissions.ts';
import { problemSchema } from './problems.ts';
import type { Route } from './route.ts';

function describeRequestBody(route: Route): NonNullable<RouteConfig['request']>['body'] {
  if (route.multipartBody) {
    return { required: true, content: { 'multipart/form-data': { schema: route.multipartBody } } };
  }
  if (!route.body) {
    return undefined;
  }
  const isPageForm = route.contentType === 'text/html';
  const mediaType = isPageForm ? 'application/x-www-form-urlencoded' : 'application/json';
  return { required: true, content: { [mediaType]: { schema: route.body } } };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.response) {
    const content = { 'application/json': { schema: route.response } };
    return { [route.status ?? 200]: { description: 'Success', content } };
  }
  if (route.contentType) {
    const content = { [route.contentType]: { schema: z.string() } };
    return { 200: { description: 'Success', content } };
  }
  return { 204: { description: 'Success' } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.permission ? [{ bearerToken: [] }] : [],
    'x-roles': route.permission && getPermittedRoles(route.permission),
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccess(route),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('responses', 'Problem', {
    description: 'RFC 9457 problem details',
    content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
  });
  routes.forEach(route => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV31([problemSchema, ...registry.definitions]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Millrace API', version: '1.0.0' },
  });
}
