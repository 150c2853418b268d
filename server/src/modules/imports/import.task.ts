import { defineTask, type TaskContext } from '../../core/tasks/task';
import type { ImportRequest } from './upload.service';

const MOST_BYTES_READ_IN_A_MOMENT = 200_000;

export const importTask = defineTask({
  name: 'import',
  file: import.meta.url,
  length: ({ files }: ImportRequest) =>
    files.every(({ end }) => end <= MOST_BYTES_READ_IN_A_MOMENT) ? 'moment' : 'seconds',
  run: async (request, context: TaskContext<number>) =>
    (await import('./import.service')).runImport(context, request, context.report),
});
