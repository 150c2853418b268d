import type { Task } from './task';
import type { TaskProcess } from './task-process';

type TaskKind = Pick<Task<never, unknown>, 'name' | 'heapFloor'>;

export interface WarmProcesses {
  /** Best is a process that last ran this task, since it has the task's libraries loaded. */
  take(task: TaskKind): TaskProcess | undefined;
  keep(taskProcess: TaskProcess, task: TaskKind): void;
  killAll(): Promise<void>;
}

const IDLE_MS = 5 * 60_000;

/** Holds idle processes for a while, because starting one takes longer than a short task. */
export const createWarmProcesses = (): WarmProcesses => {
  let idle: { taskProcess: TaskProcess; task: TaskKind; release: NodeJS.Timeout }[] = [];

  return {
    take: ({ name, heapFloor }) => {
      const alive = idle.filter(({ taskProcess }) => taskProcess.isAlive());
      const fitting = alive.filter(({ task }) => task.heapFloor === heapFloor);
      const taken = fitting.find(({ task }) => task.name === name) ?? fitting[0];
      // One that does not fit makes room, so that there are never more processes than turns.
      const leaving = taken ?? alive.at(-1);
      idle = alive.filter(warm => warm !== leaving);
      clearTimeout(leaving?.release);
      if (!taken) leaving?.taskProcess.kill();
      return taken?.taskProcess;
    },
    keep: (taskProcess, task) => {
      if (!taskProcess.isAlive()) return;
      const release = setTimeout(taskProcess.kill, IDLE_MS).unref();
      idle.unshift({ taskProcess, task, release });
    },
    killAll: async () => {
      await Promise.all(idle.map(({ taskProcess }) => taskProcess.kill()));
    },
  };
};
