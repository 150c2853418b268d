import { defineTask, type TaskContext, type TaskLength } from '../../core/tasks/task';
import type { RegisterRequest } from './registers/register.service';
import type { ImportRequest } from './upload.service';

const MOST_BYTES_READ_IN_A_MOMENT = 200_000;

const lengthOf = ({ files }: ImportRequest): TaskLength =>
  files.every(({ end }) => end <= MOST_BYTES_READ_IN_A_MOMENT) ? 'moment' : 'seconds';

export const importTask = defineTask({
  name: 'import',
  file: import.meta.url,
  length: lengthOf,
  run: async (request, context: TaskContext<number>) =>
    (await import('./import.service')).runImport(context, request, context.report),
});

export const registerTask = defineTask({
  name: 'import-register',
  file: import.meta.url,
  length: lengthOf,
  run: async (request: RegisterRequest, context: TaskContext<number>) =>
    (await import('./registers/register.service')).runRegisterImport(
      context,
      request,
      context.report,
    ),
});
