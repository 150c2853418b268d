import { DONE } from '@haulnote/contract/core/value.schema';
import { cancelTask, finishTaskEarly, getTask } from '@haulnote/contract/tasks/task.route';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import { handle, type ServerModule } from '../../core/module';
import { announceTask } from '../../core/tasks/background-rows';
import { transact } from '../../core/transaction';
import { pruneEndedTasks } from './prune-tasks.service';
import { loadTask } from './task.query';

export const tasksModule: ServerModule = {
  endpoints: [
    handle(getTask, ({ actor, params }, { db }) => loadTask(db, actor, params.id)),
    handle(cancelTask, async ({ actor, params }, services) => {
      const { id } = await loadTask(services.db, actor, params.id);
      await transact(services, actor, tx => services.backgroundTasks.cancel(tx, id));
      return DONE;
    }),
    handle(finishTaskEarly, async ({ actor, params }, { db, live }) => {
      const { id } = await loadTask(db, actor, params.id);
      await db
        .updateTable('backgroundTasks')
        .set({ isFinishingEarly: true })
        .where('id', '=', id)
        .where('state', 'in', OPEN_TASK_STATES)
        .execute();
      announceTask(live, { id, companyId: actor.companyId });
      return DONE;
    }),
  ],
  jobs: [{ name: 'prune_ended_tasks', cron: '43 * * * *', run: ({ db }) => pruneEndedTasks(db) }],
};
