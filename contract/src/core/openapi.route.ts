import * as v from 'valibot';
import { defineRoute } from './route';

export const getOpenApi = defineRoute({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This API as an OpenAPI document',
  access: 'public',
  reply: v.unknown(),
});
