import type { Access, Route } from '@haulnote/contract/core/route';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import type { GenericSchema } from 'valibot';
import { SESSION_COOKIE } from '../../core/access/session-cookie';

export const SECURITY_SCHEMES = {
  driverToken: { type: 'http', scheme: 'bearer', description: 'The token from /auth/login.' },
  companyKey: { type: 'http', scheme: 'bearer', description: 'An ERP key made in the Tower.' },
  towerSession: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
} as const;

const AUDIENCES: Record<Access, { tag: string; schemes: (keyof typeof SECURITY_SCHEMES)[] }> = {
  public: { tag: 'Public', schemes: [] },
  driver: { tag: 'Driver app', schemes: ['driverToken'] },
  member: { tag: 'Anyone signed in', schemes: ['driverToken', 'towerSession'] },
  operator: { tag: 'Control Tower', schemes: ['towerSession'] },
  admin: { tag: 'Control Tower, administrators', schemes: ['towerSession'] },
  erp: { tag: 'ERP', schemes: ['companyKey'] },
  tracker: { tag: 'ERP', schemes: ['companyKey'] },
};

/** Checks that JSON Schema cannot say are left out; the server still makes them. */
export const jsonSchemaOf = (schema: GenericSchema): JsonSchema => {
  const { $schema, ...described } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return described;
};

const formOf = (parts: NonNullable<Route['multipart']>): JsonSchema => ({
  type: 'object',
  properties: Object.fromEntries(
    Object.entries(parts).map(([name, kind]) => [
      name,
      { type: 'string', ...(kind === 'file' && { format: 'binary' }) },
    ]),
  ),
});

export const operationOf = (route: Route): FastifySchema => {
  const { summary, access, params, query, body, multipart, reply } = route;
  return {
    summary,
    tags: [AUDIENCES[access].tag],
    security: AUDIENCES[access].schemes.map(name => ({ [name]: [] })),
    params: params && jsonSchemaOf(params),
    querystring: query && jsonSchemaOf(query),
    body: body && jsonSchemaOf(body),
    ...(multipart && { consumes: ['multipart/form-data'], body: formOf(multipart) }),
    response: {
      '2xx': reply
        ? { description: 'Done.', content: { 'application/json': { schema: jsonSchemaOf(reply) } } }
        : { description: 'A file or a page.', content: { '*/*': { schema: {} } } },
      default: { description: 'A refusal or a failure.', $ref: 'Error#' },
    },
  };
};
