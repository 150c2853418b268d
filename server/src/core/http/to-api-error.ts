import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from './api-error';

/** What a caller is told about any failure. Only unexpected ones are logged. */
export const toApiError = (error: unknown, log: FastifyBaseLogger): ApiError => {
  if (error instanceof ApiError) return error;
  const {
    statusCode = 500,
    code,
    message,
  } = error as Error & { statusCode?: number; code?: string };
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') return new ApiError('too_large');
  // Fastify's own status is more exact, as with 415 for a body of an unknown type.
  if (statusCode < 500)
    return Object.assign(new ApiError('bad_request', { message }), { status: statusCode });
  log.error({ err: error }, 'request failed');
  return new ApiError('server_error');
};
