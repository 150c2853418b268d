import type { ProxyOptions } from 'vite';

/** Everything but the Tower's own pages goes to the server, as in production. */
export const towerProxy = (target: string): Record<string, ProxyOptions> => ({
  '^/(tower/api/|(?!tower)\\w)': { target, ws: true },
});

/** A phone has no same-origin rule; the browser reaches the server under the preview's own `/api`. */
export const phoneProxy = (target: string): Record<string, ProxyOptions> => ({
  '/api/': { target, ws: true, rewrite: path => path.slice('/api'.length) },
});
