import * as v from 'valibot';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams, NullableString, requiredText } from '../core/value.schema';

export const COMPANY_KEY_PREFIX = 'haulnote_key_';

/** A tracker's key can only post positions, so it is safe to give to a tracking provider. */
export const KEY_ROLES = ['erp', 'tracker'] as const;
export type KeyRole = (typeof KEY_ROLES)[number];

export const CompanyKey = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(KEY_ROLES),
  /** The key's last characters, by which people tell it from the others. */
  ending: v.string(),
  createdAt: v.string(),
  lastUsedAt: NullableString,
  revokedAt: NullableString,
});
export type CompanyKey = v.InferOutput<typeof CompanyKey>;

const path = '/tower/api/company-keys';

export const listCompanyKeys = defineRoute({
  method: 'GET',
  path,
  summary: 'The company’s ERP keys, latest first',
  access: 'admin',
  query: v.object(pageEntries),
  reply: pageOf(CompanyKey),
});

export const createCompanyKey = defineRoute({
  method: 'POST',
  path,
  summary: 'Make an ERP key. Only this reply holds its secret',
  access: 'admin',
  body: v.object({ name: requiredText(), role: v.optional(v.picklist(KEY_ROLES), 'erp') }),
  reply: v.object({ ...CompanyKey.entries, secret: v.string() }),
});

export const revokeCompanyKey = defineRoute({
  method: 'DELETE',
  path: `${path}/:id`,
  summary: 'Revoke an ERP key at once',
  access: 'admin',
  params: IdParams,
  reply: Done,
});
