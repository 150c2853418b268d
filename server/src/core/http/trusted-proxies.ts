import type { FastifyServerOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';

const isLoopback = (host: string): boolean =>
  host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

/** The server speaks no HTTPS itself, so such an address means a proxy, even if none is named. */
export const isProxyAssumed = ({ TRUST_PROXY, PUBLIC_URL }: Settings): boolean =>
  !TRUST_PROXY && Boolean(PUBLIC_URL?.startsWith('https:'));

export const trustedProxiesOf = (settings: Settings): FastifyServerOptions['trustProxy'] => {
  if (!isProxyAssumed(settings)) return settings.TRUST_PROXY;
  if (!isLoopback(settings.HOST))
    throw new SetupError(
      'TRUST_PROXY must name the proxy that serves PUBLIC_URL, since HOST lets other machines in. Give its address, its range or loopback.',
    );
  // Only the address that the proxy itself added counts. Those before it are the caller's own words.
  return (address, hop) => hop === 0 && isLoopback(address);
};
