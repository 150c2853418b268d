import type { FastifyServerOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';

const NEARBY_RANGES = ['loopback', 'private', 'uniqueLocal'];

const rangeOf = (address: string): string =>
  ipaddr.isValid(address) ? ipaddr.process(address).range() : '';

/** The server speaks no HTTPS itself, so such an address means a proxy, even if none is named. */
export const isProxyAssumed = ({ TRUST_PROXY, PUBLIC_URL }: Settings): boolean =>
  !TRUST_PROXY && Boolean(PUBLIC_URL?.startsWith('https:'));

/** Other machines can then go around a proxy. */
export const isOpenToNetwork = ({ HOST }: Settings): boolean =>
  HOST !== 'localhost' && rangeOf(HOST) !== 'loopback';

// Only the address that the proxy itself added counts. Those before it are the caller's own words.
const isNearestProxy = (address: string, hop: number): boolean =>
  hop === 0 && NEARBY_RANGES.includes(rangeOf(address));

export const trustedProxiesOf = (settings: Settings): FastifyServerOptions['trustProxy'] =>
  isProxyAssumed(settings) ? isNearestProxy : settings.TRUST_PROXY;
