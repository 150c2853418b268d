import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import { ApiError } from '../http/api-error';
import type { Live } from '../live/live';
import type { TaskContext } from './task';

export interface RunOrder extends Pick<TaskContext, 'settings' | 'companyId' | 'scratchDir'> {
  name: string;
  file: string;
  input: unknown;
}

export type MessageToTask = ({ type: 'run' } & RunOrder) | { type: 'finishEarly' };

export type TaskOutcome =
  { type: 'result'; result: unknown } | { type: 'error'; error: PlainError; isRefusal: boolean };

export type MessageFromTask =
  | { type: 'progress'; progress: unknown }
  | { type: 'emit'; batch: Parameters<Live['emit']>[] }
  | { type: 'sessions_ended'; ids: readonly string[] }
  | (TaskOutcome & { residentBytes: number });

/** The exit code of a process that is past its memory. It is also Node's own, on Windows. */
export const OUT_OF_MEMORY_EXIT = 134;

type PlainError = Pick<Error, 'name' | 'message' | 'stack'> & { code?: string };

/** A cloned error would lose its own fields, such as the code by which the log hides its message. */
export const toErrorOutcome = (thrown: unknown): TaskOutcome => {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { name, message, stack, code, syscall } = error as NodeJS.ErrnoException;
  const isRefusal = error instanceof ApiError;
  const details = isRefusal ? error.body : { code, syscall };
  return { type: 'error', error: { name, message, stack, ...details }, isRefusal };
};

export const fromErrorOutcome = ({ error, isRefusal }: TaskOutcome & { type: 'error' }): Error =>
  isRefusal ? new ApiError(error.code as ErrorCode, error) : Object.assign(new Error(), error);
