import { NOWHERE } from '@haulnote/contract/core/place.util';
import { missesPlace, offeredPinOf } from '@haulnote/contract/imports/pin-offer.rule';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadKnownPins, setSitePin } from '../address-book';
import { loadDeliveries } from '../stops';

export const findPinOffers = async (
  db: Database,
  companyId: string,
  tripId: string,
): Promise<string[]> => {
  await db
    .selectFrom('trips')
    .select('id')
    .where(eb => eb.and({ companyId, id: tripId }))
    .executeTakeFirstOrThrow(notFound);
  const stops = await loadDeliveries(
    db,
    companyId,
    sql`trip_id = ${tripId} and status <> 'pending'`,
  );
  const known = await loadKnownPins({ db, companyId }, stops, { keyOf: placeKeyOf });
  return stops.flatMap(stop => {
    const place = offeredPinOf(stop);
    return place && missesPlace(known.get(stop) ?? NOWHERE, place) ? stop.id : [];
  });
};

/** The stop itself keeps its pin, since its proof was measured from there. */
export const keepOfferedPin = async (tx: Transaction, deliveryId: string): Promise<void> => {
  const [stop] = await loadDeliveries(tx.db, tx.companyId, sql`id = ${deliveryId}`);
  if (!stop?.siteId) throw notFound();
  const place = offeredPinOf(stop);
  if (!place) throw new ApiError('nothing_to_keep');
  await setSitePin(tx, stop.siteId, place);
  tx.record({
    type: 'customer.updated',
    subjectId: stop.customerId,
    subjectLabel: stop.customer.name,
    after: { pin: `${place.lat}, ${place.lng}` },
  });
};
