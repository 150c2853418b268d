import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { LIMITS } from '@haulnote/contract/core/limits';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { GenericSchema } from 'valibot';
import { authorize } from '../access/authorize';
import type { Endpoint, Services } from '../module';
import type { Settings } from '../settings';
import { ApiError, parseOrRefuse } from './api-error';
import { toApiError } from './to-api-error';

export interface LogSink {
  write(line: string): void;
}

// A database error's message and detail quote the values that it refused, which are customers' data.
const describeError = (
  error: Error & { code?: string; severity?: string; constraint?: string },
) => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  message: error.severity ? 'database error' : error.message,
  stack: (error.stack ?? '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .join('\n'),
});

export const createHttpApp = async (
  settings: Settings,
  logSink?: LogSink,
): Promise<FastifyInstance> => {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logSink, serializers: { err: describeError } },
    // Addresses hold acceptance tokens and search words, so only a route's pattern is logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
  });
  await app.register(cookie);
  await app.register(multipart);
  await app.register(compress, {
    threshold: 2048,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.decorateRequest('actor', null);

  // Valibot replaces Ajv, whose coercion would read a null coordinate as 0.
  app.setValidatorCompiler<GenericSchema>(({ schema }) => input => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = toApiError(error, request.log);
    request.log.info(
      { method: request.method, route: request.routeOptions.url, status, code: body.code },
      'request refused',
    );
    return reply.status(status).type('application/json').send(body);
  });
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'no_such_route', 'There is no such route.');
  });
  return app;
};

export const mountEndpoint = (
  app: FastifyInstance,
  services: Services,
  { route, handler }: Endpoint,
): void => {
  const parts = { params: route.params, querystring: route.query, body: route.body };
  app.route({
    method: route.method,
    url: route.path,
    schema: Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
    config: { contract: route },
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: async (request, reply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      request.setDecorator('actor', await authorize(services, route, request.headers));
    },
    handler: (request, reply) => {
      const { params, query, body } = request;
      return handler(
        { actor: request.getDecorator('actor'), params, query, body, request, reply } as never,
        services,
      );
    },
  });
};
