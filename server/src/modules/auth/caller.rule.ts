import type { FastifyRequest } from 'fastify';
import { isOpenToNetwork, isProxyAssumed } from '../../core/http/trusted-proxies';
import type { Settings } from '../../core/settings';

export interface Caller {
  address: string;
  /**
   * Who gave the address. `certain` is the connection or a named proxy, and `anyone` whoever reaches the port.
   * An unnamed proxy on this machine either `forwarded` one or was `silent`.
   */
  source: 'certain' | 'anyone' | 'forwarded' | 'silent';
}

const sourceOf = (request: FastifyRequest, settings: Settings): Caller['source'] => {
  if (!isProxyAssumed(settings)) return 'certain';
  if (isOpenToNetwork(settings)) return 'anyone';
  return request.headers['x-forwarded-for'] ? 'forwarded' : 'silent';
};

export const callerOf = (request: FastifyRequest, settings: Settings): Caller => ({
  address: request.ip,
  source: sourceOf(request, settings),
});
