export { ProgressRow } from './components/progress-row.component';
export { TaskProgress } from './components/task-progress.component';
export { useTask } from './task.hook';
