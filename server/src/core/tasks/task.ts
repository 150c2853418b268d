import type { Services } from '../module';

/** How long one run takes. Longer tasks leave processes free for shorter ones. */
export type TaskLength = 'moment' | 'seconds' | 'minutes';

/** What a task has in its own process. Its `live` has no `io`. */
export interface TaskContext<Progress = never> extends Pick<
  Services,
  'settings' | 'db' | 'pool' | 'live'
> {
  companyId: string;
  /** An empty folder on the media volume, removed however the task ends. */
  scratchDir: string;
  /** Asks for the best result so far. A task whose result is not wanted is simply killed. */
  finishEarly: AbortSignal;
  report(progress: Progress): void;
}

/** Input, progress and result cross between processes as `structuredClone` copies them. */
export interface Task<Input, Result, Progress = never> {
  name: string;
  /** `import.meta.url` of the `.task.ts` file that declares it. */
  file: string;
  length: TaskLength | ((input: Input) => TaskLength);
  run(input: Input, context: TaskContext<Progress>): Promise<Result>;
}

const declared = new Map<string, Task<never, unknown, unknown>>();

/** Declares heavy work. A task's process imports `file`, which brings the task here by its name. */
export const defineTask = <Input, Result, Progress = never>(
  task: Task<Input, Result, Progress>,
): Task<Input, Result, Progress> => {
  // The build gives only these files an entry of their own.
  if (/(?<!\.task)\.ts$/.test(task.file))
    throw new Error(`Declare the task ${task.name} in a .task.ts file.`);
  if (declared.has(task.name)) throw new Error(`Two tasks are named ${task.name}.`);
  declared.set(task.name, task);
  return task;
};

export const importTask = async (
  name: string,
  file: string,
): Promise<Task<never, unknown, unknown>> => {
  await import(/* @vite-ignore */ file);
  const task = declared.get(name);
  if (!task) throw new Error(`${file} does not declare the task ${name}.`);
  return task;
};

export const lengthOf = <Input>(
  { length }: Pick<Task<Input, unknown>, 'length'>,
  input: Input,
): TaskLength => (typeof length === 'function' ? length(input) : length);
