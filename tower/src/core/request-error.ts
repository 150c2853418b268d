import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import type { Problems } from '@haulnote/contract/core/problem';

/** Status 0 means that our server gave no answer. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | 'unreachable' | 'file_changed',
    readonly fields: Problems = {},
    /** With `edit_conflict`: what each of those fields holds. */
    readonly stored?: Record<string, unknown>,
  ) {
    super(code);
  }
}

export const isTemporary = (error: Error): boolean =>
  error instanceof RequestError && (error.status === 0 || error.status >= 500);

/** The server says that this is not, or is not any more, for this person to see. */
export const isDenied = (error: Error | null): boolean =>
  error instanceof RequestError && [403, 404].includes(error.status);
