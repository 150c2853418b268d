import { sql } from 'kysely';
import { inBatches, mapInSlices } from '../../../core/database/batches';
import { copyMany } from '../../../core/database/copy-many';
import { insertMany } from '../../../core/database/insert-many';
import type { CompanyTransaction } from '../../../core/transaction';
import type { Match, TripMatch } from '../match.interface';
import { isSameJson, saidOfInvoice, saidOfStop, type SaidStop, type SaidTrip } from '../merge/said';
import { isClosed } from '../pair-stops';
import type { Addition } from './write-round.service';

const saidOfAddition = ({ match: { stop, arriving = [] }, trip }: Addition): SaidStop =>
  saidOfStop(
    stop,
    trip,
    arriving.map(({ invoice, said }) => said ?? saidOfInvoice(invoice)),
  );

const saidOfTrip = (trip: TripMatch, listedIds: readonly string[]): SaidTrip => {
  const ids = new Set([...trip.undecidedStopIds, ...listedIds]);
  // While the order is in question, the old one stays on record, so that it is asked about again.
  const earlier = trip.order === 'open' || trip.onlyAdds ? (trip.stored?.said?.stopIds ?? []) : [];
  return {
    values: trip.saidHeading,
    stopIds: [...new Set([...earlier.filter(id => ids.has(id)), ...ids])],
  };
};

/** Stores what the source has said of each stop and trip. It locks neither. */
export const rememberSaid = async (
  { db, companyId }: CompanyTransaction,
  { drafts, trips }: Match,
  additions: readonly Addition[],
  orders: Map<TripMatch, string[]>,
): Promise<void> => {
  const rowOf = (deliveryId: string, said: SaidStop) => ({
    deliveryId,
    companyId,
    lookupKey: said.lookupKey,
    said,
  });
  await inBatches(additions, async batch =>
    copyMany(
      db,
      'stopSources',
      await mapInSlices(batch, addition => rowOf(addition.id, saidOfAddition(addition))),
    ),
  );
  await inBatches(
    drafts.flatMap(({ stored: { id }, newSaid }) => (newSaid ? { id, newSaid } : [])),
    async batch =>
      insertMany(
        db,
        'stopSources',
        await mapInSlices(batch, ({ id, newSaid }) => rowOf(id, newSaid())),
      )
        .onConflict(known =>
          known
            .column('deliveryId')
            .doUpdateSet({ said: sql`excluded.said`, lookupKey: sql`excluded.lookup_key` }),
        )
        .execute(),
  );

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
