import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { lockName } from '../../core/database/lock-name';
import { ROOMS } from '../../core/live/rooms';
import type { Transaction } from '../../core/transaction';

const TOPICS: Topic[] = ['drafts'];

/** Comes before any change to a company's drafts. They are nobody's history, so only the Tower is told. */
export const lockPlan = async (tx: Transaction): Promise<void> => {
  await lockName(tx.db, `drafts:${tx.companyId}`);
  tx.afterCommit(live => live.emit(ROOMS.tower(tx.companyId), LIVE_EVENTS.changed, TOPICS));
};
