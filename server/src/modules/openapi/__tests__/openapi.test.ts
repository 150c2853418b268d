import { getOpenApi } from '@haulnote/contract/core/openapi.route';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { serverForSuite } from '../../../../../test/support/suite';
import { MODULES } from '../../../modules';

const server = await serverForSuite();

test('the OpenAPI document is valid, and describes exactly the routes that are served', async () => {
  const document = await createApiClient(server.url).call(getOpenApi);
  expect(await new Validator().validate(document)).toEqual({ valid: true });

  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const served = MODULES.flatMap(({ endpoints = [] }) =>
    endpoints.map(({ route }) => `${route.method} ${route.path}`),
  );
  expect(described.sort()).toEqual(served.sort());

  const { post } = document.paths['/trips/{id}/start'];
  expect(post.security).toEqual([{ driverToken: [] }]);
  expect(post.requestBody.content['application/json'].schema.properties.odometer).toMatchObject({
    type: 'integer',
    minimum: 0,
  });
  expect(document.paths['/media'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});
