import * as v from 'valibot';

export const TaskState = v.picklist(['queued', 'running', 'done', 'failed', 'cancelled']);
export type TaskState = v.InferOutput<typeof TaskState>;

export const OPEN_TASK_STATES: readonly TaskState[] = ['queued', 'running'];

/** `share` runs from 0 to 1. A task may add figures of its own. */
export const TaskProgress = v.looseObject({ share: v.number() });
export type TaskProgress = { share: number };

/** How a background task stands. */
export const TaskStatus = v.object({
  id: v.string(),
  state: TaskState,
  progress: v.nullable(TaskProgress),
  /** Null until the task is done. */
  result: v.unknown(),
  /** As a request's error would have said it. */
  failure: v.nullable(v.object({ code: v.string(), message: v.string() })),
  isFinishingEarly: v.boolean(),
});

export interface TaskStatus<Result = unknown, Progress = TaskProgress> extends Omit<
  v.InferOutput<typeof TaskStatus>,
  'progress' | 'result'
> {
  progress: Progress | null;
  result: Result | null;
}
