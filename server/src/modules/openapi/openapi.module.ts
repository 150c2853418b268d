import swagger from '@fastify/swagger';
import { getOpenApi } from '@haulnote/contract/core/openapi.route';
import { ApiErrorBody } from '@haulnote/contract/core/problem';
import { handle, type ServerModule } from '../../core/module';
import { jsonSchemaOf, operationOf, SECURITY_SCHEMES } from './operation.rule';

export const openapiModule: ServerModule = {
  setUp: async (app, { settings }) => {
    app.addSchema({ $id: 'Error', ...jsonSchemaOf(ApiErrorBody) });
    await app.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: {
          title: 'Haulnote',
          version: '1',
          description: 'Times are ISO 8601, dates are YYYY-MM-DD, and decimals are strings.',
        },
        servers: [{ url: settings.PUBLIC_URL ?? '/' }],
        components: { securitySchemes: SECURITY_SCHEMES },
      },
      refResolver: { buildLocalReference: ({ $id }) => String($id) },
      transform: ({ url, route: { config } }) => ({
        url,
        schema: config?.contract ? operationOf(config.contract) : { hide: true },
      }),
    });
  },
  endpoints: [handle(getOpenApi, async ({ request }) => request.server.swagger())],
};
