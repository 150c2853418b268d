import { sql } from 'kysely';
import { inBatches, mapInSlices } from '../../../core/database/batches';
import { copyMany } from '../../../core/database/copy-many';
import { insertMany } from '../../../core/database/insert-many';
import type { CompanyTransaction } from '../../../core/transaction';
import type { Addition, Match, TripMatch } from '../match.interface';
import {
  isSameJson,
  kindOf,
  recall,
  saidOfInvoice,
  saidOfStop,
  type SaidStop,
  type SaidTrip,
} from '../merge/said';
import { othersThan } from '../merge/source-words';
import { isClosed } from '../pair-stops';

// A larger statement's text would wait for a full garbage collection, when memory is at its peak.
const RESTATED_AT_A_TIME = 100;

const saidOfAddition = ({ match: { stop, arriving = [] }, trip }: Addition): SaidStop =>
  saidOfStop(
    stop,
    trip,
    arriving.map(({ invoice, said }) => said ?? saidOfInvoice(invoice)),
  );

const saidOfTrip = (trip: TripMatch, listedIds: readonly string[]): SaidTrip => {
  const ids = new Set([...trip.undecidedStopIds, ...listedIds]);
  // While the order is in question, the old one stays on record, so that it is asked about again.
  const before = trip.stored?.said;
  const keepsOrder = before && (trip.order === 'open' || trip.onlyAdds);
  const earlier = keepsOrder ? recall(before, trip.incoming).stopIds : [];
  const kind = kindOf(trip.incoming.origin);
  return {
    kind,
    others: before
      ? othersThan(kind, before, { values: before.values, stopIds: before.stopIds })
      : undefined,
    values: trip.saidHeading,
    stopIds: [...new Set([...earlier.filter(id => ids.has(id)), ...ids])],
  };
};

const rowOf = (companyId: string, deliveryId: string, said: SaidStop) => ({
  deliveryId,
  companyId,
  lookupKey: said.lookupKey,
  said,
});

export const rememberAdded = async (
  { db, companyId }: CompanyTransaction,
  additions: readonly Addition[],
): Promise<void> => {
  const rows = await mapInSlices(additions, added =>
    rowOf(companyId, added.id, saidOfAddition(added)),
  );
  await copyMany(db, 'stopSources', rows);
};

/** Stores what the source has said of each stored stop, and of each trip. It locks neither. */
export const rememberSaid = async (
  { db, companyId }: CompanyTransaction,
  { drafts, trips }: Match,
  orders: Map<TripMatch, string[]>,
): Promise<void> => {
  const restated = drafts.flatMap(({ stored: { id }, newSaid }) =>
    newSaid ? { id, newSaid } : [],
  );
  const restate = async (batch: typeof restated): Promise<void> => {
    const rows = await mapInSlices(batch, ({ id, newSaid }) => rowOf(companyId, id, newSaid()));
    await insertMany(db, 'stopSources', rows)
      .onConflict(known =>
        known
          .column('deliveryId')
          .doUpdateSet({ said: sql`excluded.said`, lookupKey: sql`excluded.lookup_key` }),
      )
      .execute();
  };
  await inBatches(restated, restate, RESTATED_AT_A_TIME);

  const tripRows = new Map<string, { tripId: string; companyId: string; said: SaidTrip }>();
  for (const trip of trips) {
    const { id: tripId, stored, isWholeTrip, joiningCount } = trip;
    const exists = stored ? !isClosed(trip) : joiningCount > 0;
    // Of the parts that share a code, the one that names it speaks for the trip.
    if (!tripId || !exists || !isWholeTrip || (tripRows.has(tripId) && !trip.incoming.code))
      continue;
    const said = saidOfTrip(trip, orders.get(trip) ?? []);
    if (!isSameJson(said, stored?.said)) tripRows.set(tripId, { tripId, companyId, said });
  }
  await inBatches([...tripRows.values()], batch =>
    insertMany(db, 'tripSources', batch)
      .onConflict(known => known.column('tripId').doUpdateSet({ said: sql`excluded.said` }))
      .execute(),
  );
};
