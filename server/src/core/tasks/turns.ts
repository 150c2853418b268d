import type { TaskLength } from './task';

export interface Turns {
  /** Waits for a turn, and gives the function that ends it. An aborted wait leaves the queue. */
  take(companyId: string, length: TaskLength, signal: AbortSignal): Promise<() => void>;
}

interface Waiter {
  length: TaskLength;
  /** A company has a queue for each length, so its short tasks cost its long ones no turn. */
  queue: string;
  begin(): void;
}

/** Lets `cap` tasks run at once. The next turn goes to the queue whose last one is longest ago. */
export const createTurns = (cap: number): Turns => {
  const running: Record<TaskLength, number> = { moment: 0, seconds: 0, minutes: 0 };
  const waiters = new Set<Waiter>();
  const lastTurns = new Map<string, number>();
  let turnsGiven = 0;

  // One place is kept for tasks of a moment and, where the cap allows, another for those of seconds.
  const hasRoomFor = ({ length }: Waiter): boolean => {
    const { moment, seconds, minutes } = running;
    if (moment + seconds + minutes >= cap) return false;
    if (length === 'moment') return true;
    if (seconds + minutes >= cap - 1) return false;
    return length === 'seconds' || minutes < Math.max(1, cap - 2);
  };

  const lastTurnOf = ({ queue }: Waiter): number => lastTurns.get(queue) ?? 0;

  const giveTurns = (): void => {
    const [next] = [...waiters].filter(hasRoomFor).sort((a, b) => lastTurnOf(a) - lastTurnOf(b));
    if (!next) return;
    waiters.delete(next);
    running[next.length] += 1;
    lastTurns.set(next.queue, ++turnsGiven);
    next.begin();
    giveTurns();
  };

  return {
    take: (companyId, length, signal) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const endTurn = (): void => {
          running[length] -= 1;
          giveTurns();
        };
        const waiter = { length, queue: `${companyId} ${length}`, begin: () => resolve(endTurn) };
        signal.addEventListener('abort', () => {
          if (waiters.delete(waiter)) reject(signal.reason);
        });
        waiters.add(waiter);
        giveTurns();
      }),
  };
};
