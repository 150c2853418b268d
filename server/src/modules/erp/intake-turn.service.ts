import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex, Semaphore } from 'async-mutex';
import type { Actor } from '../../core/access/actors';
import { tryLockName } from '../../core/database/lock-name';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { intakeLockOf } from '../address-book';

const RETRY_MS = 100;

// A burst of requests waits here, not on the database connections that drivers need.
const writers = new Semaphore(2);
const companyQueues = new Map<string, Mutex>();

/** While a company's long import runs, its requests wait without a connection or another company's turn. */
export const inIntakeTurn = <Result extends object>(
  services: Services,
  actor: Actor,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> => {
  const queue = companyQueues.get(actor.companyId) ?? new Mutex();
  companyQueues.set(actor.companyId, queue);
  const runIfFree = async (tx: Transaction): Promise<Result | undefined> =>
    (await tryLockName(tx.db, intakeLockOf(tx.companyId))) ? run(tx) : undefined;

  return queue.runExclusive(async () => {
    for (;;) {
      const result = await writers.runExclusive(() => transact(services, actor, runIfFree));
      if (result) return result;
      await sleep(RETRY_MS);
    }
  });
};
