import type { ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { sql } from 'kysely';
import { inBatches, sideBySide } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import { isAnyOf, NOW, type Database } from '../../core/database/database';
import { updateMany } from '../../core/database/update-many';
import type { CompanyTransaction } from '../../core/transaction';
import { listInvoicesOfNewStops, relistInvoices } from './stop-invoices.service';
import type { RevisionRow } from './stop.interface';

interface FirstRevision {
  id: string;
  tripId: string | null;
  sequence?: number;
  plannedAt?: string;
  tripDriverId?: string | null;
  returnReason?: ReturnReason;
  restOfNoteId?: string;
  content: Omit<RevisionRow, 'deliveryId' | 'companyId' | 'number' | 'editedAt'>;
}

/** The start and driver of the trips that these stops join without saying them. */
const loadTripsOf = async (db: Database, stops: readonly FirstRevision[]) => {
  const ids = new Set(stops.flatMap(({ tripId, plannedAt }) => (!plannedAt && tripId) || []));
  const query = db.selectFrom('trips').select(['id', 'plannedStart', 'driverId']);
  const trips = ids.size > 0 ? await query.where(isAnyOf('id', [...ids])).execute() : [];
  return new Map<string | null, (typeof trips)[number]>(trips.map(trip => [trip.id, trip]));
};

const loadNow = async (db: Database): Promise<string> =>
  (await db.selectNoFrom(NOW.as('now')).executeTakeFirstOrThrow()).now;

/** Stores new stops, whose sites and invoices are known already. */
export const insertFirstRevisions = async (
  tx: CompanyTransaction,
  stops: readonly FirstRevision[],
): Promise<void> => {
  const { db, companyId } = tx;
  const [trips, now] = await sideBySide(
    loadTripsOf(db, stops),
    stops.some(({ tripId }) => !tripId) ? loadNow(db) : undefined,
  );
  const rows = stops.map(
    ({
      id,
      tripId,
      sequence = 1,
      plannedAt,
      tripDriverId,
      returnReason,
      restOfNoteId,
      content,
    }) => ({
      id,
      companyId,
      tripId,
      sequence,
      plannedAt: plannedAt ?? trips.get(tripId)?.plannedStart ?? now,
      tripDriverId: tripDriverId ?? trips.get(tripId)?.driverId,
      returnReason,
      restOfNoteId,
      returnedAt: tripId ? undefined : now,
      customerId: content.customerId,
      siteId: content.siteId,
    }),
  );
  // In place, since a copy of each is a large share of an import's time.
  const revisions = stops.map(({ id, content }) =>
    Object.assign(content, { deliveryId: id, companyId, number: 0, editedAt: null }),
  );
  await sideBySide(
    copyMany(db, 'deliveries', rows).then(() => listInvoicesOfNewStops(tx, revisions)),
    copyMany(db, 'stopRevisions', revisions),
  );
};

/** The columns of a stop that follow the revision which it shows. */
export const showing = ({ number, customerId, siteId }: RevisionRow) => ({
  shownRevision: number,
  customerId,
  siteId,
});

// A note names a revision by its time, so no two of a stop may share one.
const timeAfter = (previous: string | null): string =>
  new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

/** Each row is a changed copy of a locked, pending stop's newest revision, and becomes its next. */
export const appendRevisions = (
  tx: CompanyTransaction,
  changed: readonly RevisionRow[],
): Promise<void> =>
  inBatches(changed, async batch => {
    const rows = batch.map(row => ({
      ...row,
      number: row.number + 1,
      editedAt: timeAfter(row.editedAt),
    }));
    await copyMany(tx.db, 'stopRevisions', rows);
    await updateMany(
      tx.db,
      'deliveries',
      rows.map(row => ({ id: row.deliveryId, ...showing(row) })),
    );
    await sql`select review_earlier_trips(${rows.map(row => row.deliveryId)}::uuid[])`.execute(
      tx.db,
    );
    await relistInvoices(tx, rows);
  });
