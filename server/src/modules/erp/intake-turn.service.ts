import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex, Semaphore } from 'async-mutex';
import type { Actor } from '../../core/access/actors';
import { tryLockName } from '../../core/database/lock-name';
import type { Services } from '../../core/module';
import { transact, type Transaction } from '../../core/transaction';
import { intakeLockOf, outlastingRivalCustomer } from '../address-book';

const RETRY_MS = 100;

// A burst of requests waits here, not on the database connections that drivers need.
const writers = new Semaphore(2);
const companyQueues = new Map<string, Mutex>();

/** Gives nothing while an import, or another server process, takes in this company's deliveries. */
export const transactIfFree = <Result>(
  services: Pick<Services, 'db' | 'live'>,
  actor: Actor,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result | undefined> =>
  writers.runExclusive(() =>
    outlastingRivalCustomer(() =>
      transact(services, actor, async tx =>
        (await tryLockName(tx.db, intakeLockOf(tx.companyId))) ? run(tx) : undefined,
      ),
    ),
  );

/** Queues a company's requests, and tries each until it gives a result. */
export const retryInTurn = <Result extends object>(
  { companyId }: Actor,
  runIfFree: () => Promise<Result | undefined>,
): Promise<Result> => {
  const queue = companyQueues.get(companyId) ?? new Mutex();
  companyQueues.set(companyId, queue);

  return queue.runExclusive(async () => {
    for (;;) {
      const result = await runIfFree();
      if (result) return result;
      await sleep(RETRY_MS);
    }
  });
};

/** While a company's long import runs, its requests wait without a connection or another company's turn. */
export const inIntakeTurn = <Result extends object>(
  services: Services,
  actor: Actor,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> => retryInTurn(actor, () => transactIfFree(services, actor, run));
