import { setTimeout as sleep } from 'node:timers/promises';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent callers share one commit, and so one wait for the disk. Nobody waits for a group
 * to fill: it holds whatever arrived while the last one was written, and in the `restMs` after that.
 * `commit` answers item by item.
 */
export const groupCommits = <Item, Result>(
  commit: (items: Item[]) => Promise<Result[]>,
  { largestGroup = 100, restMs = 0 } = {},
): ((item: Item) => Promise<Result>) => {
  const waiting: Waiter<Item, Result>[] = [];
  let isWriting = false;

  const drain = async (): Promise<void> => {
    while (waiting.length > 0) {
      const group = waiting.splice(0, largestGroup);
      await commit(group.map(({ item }) => item)).then(
        results => group.forEach(({ resolve }, index) => resolve(results[index] as Result)),
        error => group.forEach(({ reject }) => reject(error)),
      );
      if (restMs > 0) await sleep(restMs);
    }
    isWriting = false;
  };

  return item =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (isWriting) return;
      isWriting = true;
      setImmediate(drain);
    });
};
