import {
  hasProblems,
  problemsOf,
  type ApiErrorBody,
  type Problems,
} from '@haulnote/contract/core/problem';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import * as v from 'valibot';

const MOST_PROBLEMS_NAMED = 20;

export class ApiError extends Error {
  headers: Record<string, number | string> = {};

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Problems,
  ) {
    super(message);
  }

  get body(): ApiErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const invalid = (problems: Problems): ApiError => {
  const named = Object.entries(problems).slice(0, MOST_PROBLEMS_NAMED);
  const message = named
    .map(([field, problem]) => `${field}: ${describeProblem(problem, undefined, 'en')}.`)
    .join(' ');
  return new ApiError(400, 'invalid_input', message, Object.fromEntries(named));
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

export const unauthorized = (): ApiError =>
  new ApiError(401, 'unauthorized', 'Sign in to continue.');

export const forbidden = (): ApiError =>
  new ApiError(403, 'forbidden', 'This account may not do that.');

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export const notFound = (): ApiError => new ApiError(404, 'not_found', 'There is no such record.');

export const conflict = (code: string, message: string, fields?: Problems): ApiError =>
  new ApiError(409, code, message, fields);

export const rateLimited = (waitSeconds: number): ApiError =>
  Object.assign(
    new ApiError(429, 'rate_limited', `Too many tries. Wait ${Math.ceil(waitSeconds / 60)} min.`),
    { headers: { 'retry-after': Math.ceil(waitSeconds) } },
  );

/** For `.catch()`: turns the violation of a named database constraint into its answer. */
export const onViolation =
  (answers: Record<string, () => ApiError>) =>
  (error: { constraint?: string }): never => {
    throw answers[error.constraint ?? '']?.() ?? error;
  };
