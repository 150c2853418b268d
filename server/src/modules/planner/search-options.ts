import type { TaskProgress } from '@haulnote/contract/tasks/task.schema';
import type { TaskContext } from '../../core/tasks/task';
import type { SearchOptions } from './solver/solver.interface';

const LEAST_SECONDS = 2;
const MOST_SECONDS = 20;
const STOPS_PER_SECOND = 50;

/** Somebody is watching the bar, so a small plan gets a short search. */
export const searchOptionsOf = (
  stopCount: number,
  { finishEarly, report }: TaskContext<TaskProgress>,
): SearchOptions => ({
  seconds: Math.min(MOST_SECONDS, LEAST_SECONDS + stopCount / STOPS_PER_SECOND),
  signal: finishEarly,
  onProgress: ({ fraction }) => report({ share: fraction }),
});
