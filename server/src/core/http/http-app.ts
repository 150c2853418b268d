import compress, { type FastifyCompressOptions } from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS } from '@haulnote/contract/core/limits';
import type { Route } from '@haulnote/contract/core/route';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { GenericSchema } from 'valibot';
import { authorize } from '../access/authorize';
import type { Endpoint, Services } from '../module';
import type { Settings } from '../settings';
import { ApiError, parseOrRefuse } from './api-error';
import { GOODS_BODY_OPTIONS } from './body-limits';
import { describeRequest, loggerOptions, type LogSink } from './logger';
import { toApiError } from './to-api-error';
import { trustedProxiesOf } from './trusted-proxies';
import { discardUnreadBodies } from './unfinished-requests';

declare module 'fastify' {
  interface FastifyContextConfig {
    contract?: Route;
  }
}

const COMPRESSION: FastifyCompressOptions = { threshold: 1024, encodings: ['gzip'] };

// A phone pays for every byte. An office would wait longer for tighter packing than for the tenth that it saves.
const QUICK_COMPRESSION = { ...COMPRESSION, zlibOptions: { level: 1, chunkSize: 128 * 1024 } };

const compressionOf = ({ method, path, reply }: Route): FastifyCompressOptions | false => {
  // The plugin would corrupt a file that merely starts like gzip, and a write's answer is tiny.
  if (!reply || method !== 'GET') return false;
  return path.startsWith('/tower/') ? QUICK_COMPRESSION : COMPRESSION;
};

const refuse = (error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
  const { status, headers, body } = toApiError(error, request.log);
  request.log.info({ ...describeRequest(request), status, code: body.code }, 'request refused');
  return reply.status(status).headers(headers).type('application/json').send(body);
};

export const createHttpApp = async (
  settings: Settings,
  logSink?: LogSink,
): Promise<FastifyInstance> => {
  const app = Fastify({
    logger: loggerOptions(settings, logSink),
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: logger => logger,
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: trustedProxiesOf(settings),
    frameworkErrors: refuse,
  });
  await app.register(multipart);
  await app.register(compress, { ...COMPRESSION, globalDecompression: false });
  discardUnreadBodies(app);
  app.decorateRequest('actor', null);

  // Valibot replaces Ajv, whose coercion would read a null coordinate as 0.
  app.setValidatorCompiler<GenericSchema>(({ schema }) => input => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  if (settings.LOG_LEVEL === 'debug')
    app.addHook('onResponse', async (request, { statusCode: status, elapsedTime }) =>
      request.log.debug(
        { ...describeRequest(request), status, ms: Math.round(elapsedTime) },
        'request answered',
      ),
    );
  app.setErrorHandler(refuse);
  app.setNotFoundHandler(() => {
    throw new ApiError('no_such_route');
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
    ...(route.listsGoods && GOODS_BODY_OPTIONS),
    compress: compressionOf(route),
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
