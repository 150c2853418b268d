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
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new ApiError(413, 'too_large', 'A JSON body may be at most 1 MB.');
  if (statusCode < 500) return new ApiError(statusCode, 'bad_request', message);
  log.error({ err: error }, 'request failed');
  return new ApiError(
    500,
    'server_error',
    'The server could not finish this. It is safe to try again.',
  );
};
