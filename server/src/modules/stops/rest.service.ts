import { randomUUID } from 'node:crypto';
import { LIMITS } from '@haulnote/contract/core/limits';
import { restToDeliver, withoutRest } from '@haulnote/contract/deliveries/revision.rule';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../../core/transaction';
import { dropEmptiedStop } from './place-stops.service';
import { loadRevisions } from './revisions.query';
import { appendRevisions, insertFirstRevisions } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import type { Placement, RevisionRow } from './stop.interface';

export interface SignedStop {
  noteId: string;
  signed: RevisionRow;
  newest: RevisionRow;
}

/** The end of a stop's trip, while that runs and has room. */
const findPlaceBehind = async (
  { db }: CompanyTransaction,
  stopId: string,
): Promise<Placement | undefined> => {
  const { rows } = await sql<Placement>`
    select trip_id, max(sequence) + 1 as sequence from deliveries join trips on trips.id = trip_id
    where trip_id = (select trip_id from deliveries where id = ${stopId}) and trips.status = 'in_progress'
    group by trip_id having count(*) < ${LIMITS.deliveriesPerTrip}`.execute(db);
  return rows[0];
};

/** Makes a pending stop of what the newest revision adds to the signed one. */
export const addRest = async (
  tx: CompanyTransaction,
  { noteId, signed, newest }: SignedStop,
): Promise<void> => {
  const invoices = restToDeliver(signed, newest);
  if (invoices.length === 0) return;
  const place = await findPlaceBehind(tx, signed.deliveryId);
  const rest = {
    id: randomUUID(),
    ...(place ?? { tripId: null, returnReason: 'unseen' as const }),
    restOfNoteId: noteId,
    content: { ...newest, invoices },
  };
  await insertFirstRevisions(tx, [rest]);
  recordForEachTrip(tx, 'stops.rest_added', [rest]);
};

/**
 * A reopened stop shows its newest revision, which holds the rest's goods too. So a rest that nobody
 * has touched is emptied and dropped. One that was edited, dropped or signed for keeps its goods,
 * and the reopened stop gives them up.
 */
export const takeBackRest = async (
  tx: CompanyTransaction,
  { noteId, signed, newest }: SignedStop,
): Promise<void> => {
  const rest = await tx.db
    .selectFrom('deliveries')
    .select(['id', 'tripId'])
    .select(
      sql<boolean>`shown_revision = 0 and return_reason is distinct from 'dropped' and not exists (
        select from delivery_notes where delivery_id = deliveries.id and outcome <> 'attempted'
      )`.as('isUntouched'),
    )
    .where('restOfNoteId', '=', noteId)
    .executeTakeFirst();
  if (!rest) return;
  if (!rest.isUntouched)
    return appendRevisions(tx, [{ ...newest, invoices: withoutRest(signed, newest) }]);

  const [revision] = (await loadRevisions(tx.db, [rest.id]))(rest.id);
  await appendRevisions(tx, [{ ...revision, invoices: [] }]);
  await dropEmptiedStop(tx, rest);
};
