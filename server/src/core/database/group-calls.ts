import { setTimeout as sleep } from 'node:timers/promises';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent callers share one statement, and so one wait for the disk. Nobody waits for a group
 * to fill: it holds whatever arrived while the last one ran, and in the `restMs` after that.
 * `run` answers item by item.
 */
export const groupCalls = <Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  { largestGroup = 100, restMs = 0 } = {},
): ((item: Item) => Promise<Result>) => {
  const waiting: Waiter<Item, Result>[] = [];
  let isRunning = false;

  const drain = async (): Promise<void> => {
    while (waiting.length > 0) {
      const group = waiting.splice(0, largestGroup);
      await run(group.map(({ item }) => item)).then(
        results => group.forEach(({ resolve }, index) => resolve(results[index] as Result)),
        error => group.forEach(({ reject }) => reject(error)),
      );
      if (restMs > 0) await sleep(restMs);
    }
    isRunning = false;
  };

  return item =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (isRunning) return;
      isRunning = true;
      setImmediate(drain);
    });
};
