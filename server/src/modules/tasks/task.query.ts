import type { TaskStatus } from '@haulnote/contract/tasks/task.schema';
import type { Actor } from '../../core/access/actors';
import { admits } from '../../core/access/authorize';
import type { Database } from '../../core/database/database';
import { forbidden, notFound } from '../../core/http/api-error';

/** Refuses whoever may not follow the task. */
export const loadTask = async (db: Database, actor: Actor, id: string): Promise<TaskStatus> => {
  const { access, ...status } = await db
    .selectFrom('backgroundTasks')
    .select(['id', 'access', 'state', 'progress', 'result', 'failure', 'isFinishingEarly'])
    .where('id', '=', id)
    .where('companyId', '=', actor.companyId)
    .executeTakeFirstOrThrow(notFound);
  if (!admits(access, actor)) throw forbidden();
  return status;
};
