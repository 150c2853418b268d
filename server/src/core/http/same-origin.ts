import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyRequest } from 'fastify';

/** A trusted proxy or the browser says so, or the request is for the public HTTPS address. */
export const isOverHttps = (request: FastifyRequest, publicUrl: string | undefined): boolean =>
  request.protocol === 'https' ||
  request.headers.origin?.startsWith('https:') ||
  publicUrl?.replace(/\/$/, '') === `https://${request.host}`;

/** What links begin with: the setting, or else the address at which this request reached the server. */
export const publicUrlOf = (request: FastifyRequest, publicUrl: string | undefined): string =>
  publicUrl ?? `${isOverHttps(request, publicUrl) ? 'https' : 'http'}://${request.host}`;

/** Whether a browser sent this for another site's page. Its cookie must then count for nothing. */
export const isCrossOrigin = (
  headers: IncomingHttpHeaders,
  publicUrl: string | undefined,
): boolean => {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  const { origin } = headers;
  if (!origin) return false;
  return (
    origin.replace(/^https?:\/\//, '') !== headers.host && origin !== publicUrl?.replace(/\/$/, '')
  );
};
