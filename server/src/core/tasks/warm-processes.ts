import { setTimeout as sleep } from 'node:timers/promises';
import type { TaskProcess } from './task-process';

export interface WarmProcesses {
  /** Best is a process that last ran this task, since it has the task's libraries loaded. */
  take(taskName: string): TaskProcess | undefined;
  keep(taskProcess: TaskProcess, taskName: string): void;
  /** Says that a process will be kept in a moment, when this run ends. */
  expectAfter(run: Promise<unknown>): void;
  /** If none is idle, waits briefly for such a process that nobody else waits for. */
  waitIfOneIsDue(): Promise<void>;
  killAll(): Promise<void>;
}

const IDLE_MS = 5 * 60_000;

// About half of what starting a process takes.
const MOST_WAIT_MS = 300;

/** Holds idle processes for a while, because starting one takes longer than a short task. */
export const createWarmProcesses = (): WarmProcesses => {
  let idle: { taskProcess: TaskProcess; taskName: string; release: NodeJS.Timeout }[] = [];
  const due = new Set<Promise<unknown>>();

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
    expectAfter: run => {
      const ended: Promise<unknown> = Promise.allSettled([run]).then(() => due.delete(ended));
      due.add(ended);
    },
    waitIfOneIsDue: async () => {
      const [ended] = due;
      if (!ended || idle.some(({ taskProcess }) => taskProcess.isAlive())) return;
      due.delete(ended);
      await Promise.race([ended, sleep(MOST_WAIT_MS)]);
    },
    killAll: async () => {
      await Promise.all(idle.map(({ taskProcess }) => taskProcess.kill()));
    },
  };
};
