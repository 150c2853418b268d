import * as v from 'valibot';
import type { ErrorCode } from './error-catalogue';

/** A field's dotted path to its problem: a code, with its limit after a colon (`too_long:4000`). */
export type Problems = Record<string, string>;

export const ApiErrorBody = v.object({
  // A newer server may send a code that this catalogue lacks. It is still a refusal.
  code: v.pipe(v.string(), v.regex(/^[a-z_]+$/)) as v.GenericSchema<ErrorCode>,
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
  /** With `edit_conflict`: what each of those fields holds. */
  stored: v.optional(v.record(v.string(), v.unknown())),
});
export type ApiErrorBody = v.InferOutput<typeof ApiErrorBody>;

const PROBLEM_CODE = /^[a-z_]+(:.*)?$/;

const problemOf = (issue: v.BaseIssue<unknown>): string => {
  if (PROBLEM_CODE.test(issue.message)) return issue.message;
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  const isList = Array.isArray(issue.input);
  const bounded: Record<string, string> = {
    max_length: isList ? 'too_many' : 'too_long',
    min_length: isList ? 'too_few' : 'too_short',
    max_value: 'too_large',
    min_value: 'too_small',
  };
  const code = bounded[issue.type];
  return code ? `${code}:${issue.requirement}` : 'invalid';
};

export const problemsOf = (issues: readonly v.BaseIssue<unknown>[] = []): Problems => {
  const problems: Problems = {};
  for (const issue of issues) problems[v.getDotPath(issue) ?? 'body'] ??= problemOf(issue);
  return problems;
};

export const findProblems = (schema: v.GenericSchema, input: unknown): Problems =>
  problemsOf(v.safeParse(schema, input, { abortPipeEarly: true }).issues);

export const hasProblems = (problems: Problems): boolean => Object.keys(problems).length > 0;
