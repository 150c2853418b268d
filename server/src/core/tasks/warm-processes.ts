import type { TaskProcess } from './task-process';

export interface WarmProcesses {
  /** Best is a process that last ran this task, since it has the task's libraries loaded. */
  take(taskName: string): TaskProcess | undefined;
  keep(taskProcess: TaskProcess, taskName: string): void;
  killAll(): Promise<void>;
}

const IDLE_MS = 5 * 60_000;

/** Holds idle processes for a while, because starting one takes longer than a short task. */
export const createWarmProcesses = (): WarmProcesses => {
  let idle: { taskProcess: TaskProcess; taskName: string; release: NodeJS.Timeout }[] = [];

  return {
    take: taskName => {
      const alive = idle.filter(({ taskProcess }) => taskProcess.isAlive());
      const taken = alive.find(warm => warm.taskName === taskName) ?? alive[0];
      idle = alive.filter(warm => warm !== taken);
      clearTimeout(taken?.release);
      return taken?.taskProcess;
    },
    keep: (taskProcess, taskName) => {
      if (!taskProcess.isAlive()) return;
      const release = setTimeout(taskProcess.kill, IDLE_MS).unref();
      idle.unshift({ taskProcess, taskName, release });
    },
    killAll: async () => {
      await Promise.all(idle.map(({ taskProcess }) => taskProcess.kill()));
    },
  };
};
