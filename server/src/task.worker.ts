import { serveTasks } from './core/tasks/serve-tasks';

serveTasks();
