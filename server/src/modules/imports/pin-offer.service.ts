import { NOWHERE } from '@haulnote/contract/core/place.util';
import { missesPlace, offeredPinOf } from '@haulnote/contract/imports/pin-offer.rule';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { conflict, notFound } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';
import { loadDeliveries } from '../../shared/trips/deliveries.query';
import { loadKnownPins, storePins } from '../../shared/trips/known-pins.service';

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
  const known = await loadKnownPins({ db, companyId }, stops);
  return stops.flatMap(stop => {
    const place = offeredPinOf(stop);
    return place && missesPlace(known.get(placeKeyOf(stop)) ?? NOWHERE, place) ? stop.id : [];
  });
};

/** The stop itself keeps its pin, since its proof was measured from there. */
export const keepOfferedPin = async (work: Work, deliveryId: string): Promise<void> => {
  const [stop] = await loadDeliveries(work.db, work.companyId, sql`id = ${deliveryId}`);
  if (!stop) throw notFound();
  const place = offeredPinOf(stop);
  if (!place) throw conflict('nothing_to_keep', 'This stop was not delivered away from its pin.');
  await storePins(work, [{ ...stop, ...place }], { isConfirmed: true });
  await audit(work, {
    action: 'customer.updated',
    subjectId: stop.customerId,
    subjectLabel: stop.customer.name,
    after: { pin: `${place.lat}, ${place.lng}` },
  });
  work.announce('customers');
};
