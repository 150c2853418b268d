import { randomUUID } from 'node:crypto';
import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { sql, type Selectable, type SqlBool, type UpdateObject } from 'kysely';
import { isAnyOf, type Database } from '../database/database';
import type { BackgroundTasksTable, Tables } from '../database/tables';
import type { Live } from '../live/live';
import { ROOMS } from '../live/rooms';

export type TaskRow = Pick<Selectable<BackgroundTasksTable>, 'id' | 'companyId' | 'name' | 'input'>;

export interface Claim {
  id: string;
  claim: string;
  attempts: number;
}

export type RowChange = UpdateObject<Tables, 'backgroundTasks'>;

export const CLAIM_SECONDS = 20;

export const CLAIMED_UNTIL = sql<string>`now() + make_interval(secs => ${CLAIM_SECONDS})`;

const IS_UNCLAIMED = sql<SqlBool>`(state = 'queued' or state = 'running' and claimed_until < now())`;

const ROWS_AT_A_TIME = 100;

export const findUnclaimed = (
  db: Database,
  names: string[],
  knownIds: string[],
): Promise<TaskRow[]> =>
  db
    .selectFrom('backgroundTasks')
    .select(['id', 'companyId', 'name', 'input'])
    .where(IS_UNCLAIMED)
    .where(sql<SqlBool>`name = any(${names})`)
    .where(({ not }) => not(isAnyOf('id', knownIds)))
    .orderBy('createdAt')
    .limit(ROWS_AT_A_TIME)
    .execute();

/** Gives nothing if another server was first, or the task was cancelled. */
export const claimRow = async (db: Database, id: string): Promise<Claim | undefined> => {
  const claim = randomUUID();
  const row = await db
    .updateTable('backgroundTasks')
    .set({ state: 'running', progress: null, claim, claimedUntil: CLAIMED_UNTIL })
    .set('attempts', sql`attempts + 1`)
    .where('id', '=', id)
    .where(IS_UNCLAIMED)
    .returning('attempts')
    .executeTakeFirst();
  return row && { id, claim, ...row };
};

/** Changes nothing, and gives nothing, once the claim is lost or the task has ended. */
export const changeClaimedRow = (
  db: Database,
  { id, claim }: Claim,
  change: RowChange,
): Promise<{ isFinishingEarly: boolean } | undefined> =>
  db
    .updateTable('backgroundTasks')
    .set(change)
    .where('id', '=', id)
    .where('claim', '=', claim)
    .where('state', '=', 'running')
    .returning('isFinishingEarly')
    .executeTakeFirst();

export const announceTask = (
  live: Live,
  { id, companyId }: Pick<TaskRow, 'id' | 'companyId'>,
): void => {
  const topics: Topic[] = ['tasks', `task:${id}`];
  live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, topics);
};
