import type { IncomingHttpHeaders } from 'node:http';
// Used without its plugin, whose hooks would run for every driver's request too.
import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply } from 'fastify';

export const SESSION_COOKIE = 'haulnote_session';

export const sessionCookieOf = (headers: IncomingHttpHeaders): string | undefined =>
  fastifyCookie.parse(headers.cookie ?? '')[SESSION_COOKIE];

export const setSessionCookie = (
  reply: FastifyReply,
  token: string,
  options: { maxAge: number; secure?: boolean },
): FastifyReply =>
  reply.header(
    'set-cookie',
    fastifyCookie.serialize(SESSION_COOKIE, token, {
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      ...options,
    }),
  );
