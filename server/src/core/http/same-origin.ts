import type { IncomingHttpHeaders } from 'node:http';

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
