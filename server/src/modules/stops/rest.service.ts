import { randomUUID } from 'node:crypto';
import { LIMITS } from '@haulnote/contract/core/limits';
import { restToDeliver, withoutRest } from '@haulnote/contract/deliveries/revision.rule';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import { returnStops, setStopsAside } from './place-stops.service';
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

const removeInvoices = async (
  tx: CompanyTransaction,
  stopIds: readonly string[],
  isRemoved: (invoiceId: string) => boolean,
): Promise<void> => {
  const revisionsOf = await loadRevisions(tx.db, stopIds);
  const changed = stopIds
    .map(id => revisionsOf(id)[0])
    .map(newest => ({ ...newest, invoices: newest.invoices.filter(({ id }) => !isRemoved(id)) }));
  await appendRevisions(tx, changed);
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

  await removeInvoices(tx, [rest.id], () => true);
  if (rest.tripId) return returnStops(tx, rest.tripId, [rest.id], 'dropped');
  await setStopsAside(tx, [rest.id], 'dropped');
  recordForEachTrip(tx, 'stops.returned', [rest]);
};

/** An invoice that the office moved to another stop while it was being delivered here leaves that stop. */
export const withdrawDeliveredInvoices = async (
  tx: CompanyTransaction,
  { signed, newest }: SignedStop,
): Promise<void> => {
  const { db } = tx;
  const delivered = await db
    .selectFrom('stopInvoices')
    .select('invoiceId')
    .where(eb => eb.and({ deliveryId: signed.deliveryId, outcome: 'delivered' }))
    .execute();
  const movedIds = delivered
    .map(({ invoiceId }) => invoiceId)
    .filter(id => newest.invoices.every(kept => kept.id !== id));
  if (movedIds.length === 0) return;

  const carrying = db
    .selectFrom('stopInvoices')
    .select('deliveryId')
    .where(isAnyOf('invoiceId', movedIds))
    .where('isShown', '=', true);
  const offering = db
    .selectFrom('deliveries')
    .where('status', '=', 'pending')
    .where('id', 'in', carrying);
  await db
    .selectFrom('trips')
    .select('id')
    .where('id', 'in', offering.select('tripId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const stops = await offering.select(['id', 'tripId']).orderBy('id').forNoKeyUpdate().execute();
  await removeInvoices(
    tx,
    stops.map(({ id }) => id),
    id => movedIds.includes(id),
  );
  recordForEachTrip(tx, 'stops.updated', stops);
};
