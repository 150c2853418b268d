import type { IncomingHttpHeaders } from 'node:http';
import { ACCOUNT_HEADER } from '@haulnote/contract/auth/auth.schema';
import type { Access, Route } from '@haulnote/contract/core/route';
import { ApiError, forbidden, unauthorized } from '../http/api-error';
import { isCrossOrigin } from '../http/same-origin';
import type { Services } from '../module';
import type { Actor } from './actors';
import { sessionCookieOf } from './session-cookie';

const ROLES: Record<Exclude<Access, 'public'>, readonly Actor['role'][]> = {
  driver: ['driver'],
  operator: ['operator', 'admin'],
  admin: ['admin'],
  member: ['driver', 'operator', 'admin'],
  erp: ['erp'],
  tracker: ['tracker'],
};

export const admits = (access: Exclude<Access, 'public'>, actor: Actor): boolean =>
  ROLES[access].includes(actor.role);

export const authorize = async (
  { actors, settings }: Services,
  route: Route,
  headers: IncomingHttpHeaders,
): Promise<Actor | null> => {
  const bearer = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!bearer && route.method !== 'GET' && isCrossOrigin(headers, settings.PUBLIC_URL)) {
    throw new ApiError('cross_origin');
  }
  if (route.access === 'public') return null;
  const token = bearer ?? sessionCookieOf(headers);
  const actor = token && (await actors.bySessionToken(token));
  if (!actor) throw unauthorized();
  const meantAccountId = headers[ACCOUNT_HEADER];
  if (meantAccountId && meantAccountId !== actor.id) throw unauthorized();
  if (!admits(route.access, actor)) throw forbidden();
  return actor;
};
