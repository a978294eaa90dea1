import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Dependencies } from './dependencies.ts';
import { MAX_JSON_BODY_BYTES } from './domain/limits.ts';
import { ApiError } from './errors.ts';
import { routes } from './features.ts';
import { createErrorHandler } from './http/problems.ts';

/** Logs the route's pattern instead of the URL, which can hold a link token or a search text. */
function createRequestLogger(logger: Logger, route: string): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs });
    });
    next();
  };
}

export function createApp(dependencies: Dependencies): Express {
  const { configuration, logger } = dependencies;
  const app = express();
  app.set('trust proxy', configuration.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet());
  app.use(compression({ level: 1, threshold: '32kb' }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });
  const parseFormBody = express.urlencoded({ limit: MAX_JSON_BODY_BYTES });
  for (const route of routes) {
    app[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      createRequestLogger(logger, route.path),
      route.contentType === 'text/html' ? parseFormBody : parseJsonBody,
      (request, response) => route.handleRequest(dependencies, request, response),
    );
  }

  app.use(request => {
    throw new ApiError('not_found', `No route matches this ${request.method} request.`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
