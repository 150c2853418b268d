import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { sql } from 'kysely';
import type { Actor } from './access/actors';
import { isAnyOf, type Database } from './database/database';
import type { Live } from './live/live';
import { ROOMS } from './live/rooms';
import type { Services } from './module';

type Author = Pick<Actor, 'companyId'>;

/** One transaction, and what to tell people once it has committed. */
export interface Transaction<By extends Author = Actor> {
  db: Database;
  actor: By;
  companyId: string;
  /** Tells the Tower that these topics changed. */
  announce(...topics: Topic[]): void;
  /** Raises the trip's revision, and tells its drivers and the Tower. */
  touchTrip(tripId: string): void;
  afterCommit(effect: (live: Live) => void): void;
}

/** A transaction that needs no signed-in account, as in a job. */
export type CompanyTransaction = Transaction<Author>;

const raiseRevisions = async (tx: CompanyTransaction, tripIds: string[]): Promise<void> => {
  const trips = await tx.db
    .updateTable('trips')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .where(isAnyOf('id', tripIds))
    .where('companyId', '=', tx.companyId)
    .returning([
      'id',
      sql<string[]>`array(
        select trips.driver_id where trips.driver_id is not null
        union select id from accounts where trips.driver_id is null and default_vehicle_id = trips.vehicle_id
        union select driver_id from former_drivers where trip_id = trips.id
      )`.as('driverIds'),
    ])
    .execute();
  for (const { id, driverIds } of trips) {
    tx.announce('trips', `trip:${id}`);
    tx.afterCommit(live =>
      live.emit(driverIds.map(ROOMS.account), LIVE_EVENTS.tripChanged, { id }),
    );
  }
};

export const transact = async <By extends Author, Result>(
  { db, live }: Pick<Services, 'db' | 'live'>,
  actor: By,
  run: (tx: Transaction<By>) => Promise<Result>,
): Promise<Result> => {
  const topics = new Set<Topic>();
  const tripIds = new Set<string>();
  const effects: ((live: Live) => void)[] = [];

  const result = await db.transaction().execute(async transaction => {
    const tx: Transaction<By> = {
      db: transaction,
      actor,
      companyId: actor.companyId,
      announce: (...changed) => changed.forEach(topic => topics.add(topic)),
      touchTrip: tripId => tripIds.add(tripId),
      afterCommit: effect => effects.push(effect),
    };
    const outcome = await run(tx);
    if (tripIds.size > 0) await raiseRevisions(tx, [...tripIds]);
    return outcome;
  });

  if (topics.size > 0) live.emit(ROOMS.tower(actor.companyId), LIVE_EVENTS.changed, [...topics]);
  effects.forEach(effect => effect(live));
  return result;
};
