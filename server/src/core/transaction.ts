import type { Actor } from './access/actors';
import type { Database } from './database/database';
import { forLastStatement, type Transactor } from './database/prepared';
import { announceEvents } from './events/announce-events';
import { appendEvents, type Author } from './events/append-events';
import type { NewEvent } from './events/new-event';
import type { Live } from './live/live';

/** One transaction, and what to tell people once it has committed. */
export interface Transaction<By extends Author = Actor> {
  db: Database;
  actor: By;
  companyId: string;
  /** Says what changed. Revisions, the audit trail, the ERP feed and who is told follow from its type. */
  record(event: NewEvent): void;
  afterCommit(effect: (live: Live) => void): void;
}

/** A transaction that needs no signed-in account, as in a job. */
export type CompanyTransaction = Transaction<Author>;

export const transact = async <By extends Author, Result>(
  { db, live }: { db: Transactor; live: Live },
  actor: By,
  run: (tx: Transaction<By>) => Promise<Result>,
): Promise<Result> => {
  const events: NewEvent[] = [];
  const effects: ((live: Live) => void)[] = [];

  const [result, changedTrips] = await db.transaction().execute(async transaction => {
    const tx: Transaction<By> = {
      db: transaction,
      actor,
      companyId: actor.companyId,
      record: event => events.push(event),
      afterCommit: effect => effects.push(effect),
    };
    return [await run(tx), await appendEvents(forLastStatement(tx.db), actor, events)] as const;
  });

  announceEvents(live, actor.companyId, events, changedTrips);
  effects.forEach(effect => effect(live));
  return result;
};
