import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { TaskStatus } from './task.schema';

const oneTask = { access: 'operator', params: IdParams } as const;

export const getTask = defineRoute({
  ...oneTask,
  method: 'GET',
  path: '/tower/api/tasks/:id',
  summary: 'The state and progress of a background task',
  reply: TaskStatus,
});

export const cancelTask = defineRoute({
  ...oneTask,
  method: 'POST',
  path: '/tower/api/tasks/:id/cancel',
  summary: 'Stop a background task and keep nothing of it, unless it has already ended',
  reply: Done,
});

export const finishTaskEarly = defineRoute({
  ...oneTask,
  method: 'POST',
  path: '/tower/api/tasks/:id/finish-early',
  summary: 'Ask a background task for its best result so far',
  reply: Done,
});
