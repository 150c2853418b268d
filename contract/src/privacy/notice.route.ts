import * as v from 'valibot';
import { defineRoute } from '../core/route';

// Any value is let in, so that a mangled link still gets a notice.
export const showPrivacyNotice = defineRoute({
  method: 'GET',
  path: '/privacy',
  summary: 'The privacy notice of a company, or of the server’s only one, as a page',
  access: 'public',
  query: v.object({ company: v.optional(v.string()), language: v.optional(v.string()) }),
});
