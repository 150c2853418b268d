import { ERRORS, type ErrorCode } from '@haulnote/contract/core/error-catalogue';
import {
  hasProblems,
  problemsOf,
  type ApiErrorBody,
  type Problems,
} from '@haulnote/contract/core/problem';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import * as v from 'valibot';

const MOST_PROBLEMS_NAMED = 20;

interface ErrorDetails {
  /** In place of the catalogue's, where more can be said. */
  message?: string;
  fields?: Problems;
  stored?: ApiErrorBody['stored'];
  headers?: Record<string, number | string>;
}

export class ApiError extends Error {
  readonly status: number;
  readonly fields?: Problems;
  readonly stored?: ApiErrorBody['stored'];
  readonly headers: NonNullable<ErrorDetails['headers']>;

  constructor(
    readonly code: ErrorCode,
    { message = ERRORS[code].message, fields, stored, headers = {} }: ErrorDetails = {},
  ) {
    super(message);
    this.status = ERRORS[code].status;
    this.fields = fields;
    this.stored = stored;
    this.headers = headers;
  }

  get body(): ApiErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, stored: this.stored };
  }
}

export const invalid = (problems: Problems): ApiError => {
  const named = Object.entries(problems).slice(0, MOST_PROBLEMS_NAMED);
  const message = named
    .map(([field, problem]) => `${field}: ${describeProblem(problem, undefined, 'en')}.`)
    .join(' ');
  return new ApiError('invalid_input', { message, fields: Object.fromEntries(named) });
};

export const refuseProblems = (problems: Problems): void => {
  if (hasProblems(problems)) throw invalid(problems);
};

export const parseOrRefuse = <S extends v.GenericSchema>(
  schema: S,
  input: unknown,
): v.InferOutput<S> => {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!result.success) throw invalid(problemsOf(result.issues));
  return result.output;
};

export const unauthorized = (): ApiError => new ApiError('unauthorized');

export const forbidden = (): ApiError => new ApiError('forbidden');

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export const notFound = (): ApiError => new ApiError('not_found');

export const rateLimited = (waitSeconds: number): ApiError =>
  new ApiError('rate_limited', {
    message: `Too many tries. Wait ${Math.ceil(waitSeconds / 60)} min.`,
    headers: { 'retry-after': Math.ceil(waitSeconds) },
  });

/** For `.catch()`: turns the violation of a named database constraint into its answer. */
export const onViolation =
  (answers: Record<string, () => ApiError>) =>
  (error: { constraint?: string }): never => {
    throw answers[error.constraint ?? '']?.() ?? error;
  };
