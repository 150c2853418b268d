import * as v from 'valibot';
import { defineRoute } from './route';

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Whether the database and the media folder work; 503 when one does not',
  access: 'public',
  reply: v.object({
    service: v.literal('haulnote'),
    ok: v.boolean(),
    database: v.boolean(),
    media: v.boolean(),
    /** Release 1.0.0 leaves it out. */
    apiVersion: v.optional(v.number()),
  }),
});
