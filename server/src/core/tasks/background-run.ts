import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { NOW } from '../database/database';
import { toApiError } from '../http/to-api-error';
import type { Services } from '../module';
import { transact, type CompanyTransaction } from '../transaction';
import {
  announceTask,
  changeClaimedRow,
  CLAIM_SECONDS,
  CLAIMED_UNTIL,
  claimRow,
  type Claim,
  type RowChange,
  type TaskRow,
} from './background-rows';
import type { BackgroundTask } from './background-task';

export type BackgroundServices = Pick<Services, 'settings' | 'db' | 'live' | 'log' | 'tasks'>;

const RENEW_EVERY_MS = 500;

// So that a run has stopped before another server can take its claim over.
const GIVE_UP_UNRENEWED_MS = (CLAIM_SECONDS - 5) * 1000;

// A task that so many servers died under may be what kills them.
const MOST_ATTEMPTS = 3;

/**
 * Waits for a turn, and only then claims the row, so the server that has room first gets the task.
 * A halted run goes back to the queue.
 */
export const runInBackground = async (
  services: BackgroundServices,
  task: BackgroundTask,
  row: TaskRow,
  halt: AbortController,
): Promise<void> => {
  const { settings, db, live, log, tasks } = services;
  const { id, companyId } = row;
  const input = row.input as never;
  const finishEarly = new AbortController();
  let claim: Claim | undefined;
  let progress: string | undefined;
  let storedProgress: string | undefined;

  const renew = async (held: Claim): Promise<void> => {
    const news = progress === storedProgress ? undefined : progress;
    const stored = await changeClaimedRow(db, held, {
      claimedUntil: CLAIMED_UNTIL,
      progress: news,
    });
    if (!stored) return halt.abort();
    if (stored.isFinishingEarly) finishEarly.abort();
    if (!news) return;
    storedProgress = news;
    announceTask(live, row);
  };

  const renewUntilHalted = async (held: Claim): Promise<void> => {
    const giveUp = setTimeout(() => halt.abort(), GIVE_UP_UNRENEWED_MS);
    while (!halt.signal.aborted) {
      await renew(held).then(
        () => giveUp.refresh(),
        err => log.warn({ err, task: task.name }, 'task claim not renewed'),
      );
      await sleep(RENEW_EVERY_MS);
    }
    clearTimeout(giveUp);
  };

  const onTurn = async (): Promise<void> => {
    claim = await claimRow(db, id);
    if (!claim) return halt.abort();
    if (claim.attempts > MOST_ATTEMPTS) throw new Error(`${task.name} was interrupted too often`);
    announceTask(live, row);
    renewUntilHalted(claim);
  };

  const settle = (
    change: RowChange,
    alongside?: (tx: CompanyTransaction) => Promise<void> | undefined,
  ): Promise<void> =>
    transact(services, { companyId }, async tx => {
      if (!claim || !(await changeClaimedRow(tx.db, claim, change))) return;
      await alongside?.(tx);
      tx.afterCommit(() => announceTask(live, row));
    });

  try {
    await tasks.run(task, input, {
      companyId,
      signal: halt.signal,
      finishEarly: finishEarly.signal,
      onTurn,
      onProgress: reported => (progress = JSON.stringify(reported)),
      onResult: (result, scratchDir) =>
        settle({ state: 'done', endedAt: NOW, progress, result: JSON.stringify(result) }, tx =>
          task.keep?.(tx, { id, input, result, scratchDir }, settings),
        ),
    });
  } catch (error) {
    if (halt.signal.aborted) return await settle({ state: 'queued', attempts: sql`attempts - 1` });
    const { code, message } = toApiError(error, log.child({ task: task.name }));
    await settle(
      { state: 'failed', endedAt: NOW, failure: JSON.stringify({ code, message }) },
      tx => task.discard?.(tx, { id, input }, settings),
    );
  } finally {
    halt.abort();
  }
};
