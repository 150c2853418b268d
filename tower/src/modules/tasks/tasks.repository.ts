import { cancelTask, finishTaskEarly, getTask } from '@haulnote/contract/tasks/task.route';
import { defineRead, defineWrite } from '../../core/repository';

export const tasksRepository = {
  status: defineRead(getTask, ({ params }) => [`task:${params.id}`]),
  cancel: defineWrite(cancelTask),
  finishEarly: defineWrite(finishTaskEarly),
};
