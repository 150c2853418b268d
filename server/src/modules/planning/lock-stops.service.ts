import type { DeliveryStatus, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { isAnyOf } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { shownColumn } from '../stops';
import { lockTrip, type LockedTrip } from '../trips';
import { stopChanged } from './refusals';

export interface LockedStop {
  id: string;
  status: DeliveryStatus;
  sequence: number;
  returnReason: ReturnReason | null;
  customerName: string;
  trip: LockedTrip | undefined;
}

/**
 * Locks stops, after their trips and the trip that they are bound for. Both go in the order of
 * their ids, so that two opposite moves cannot deadlock.
 */
export const lockStops = async (
  tx: Transaction,
  ids: readonly string[],
  targetTripId?: string,
): Promise<LockedStop[]> => {
  const stops = tx.db
    .selectFrom('deliveries')
    .select('tripId')
    .where('companyId', '=', tx.companyId)
    .where(isAnyOf('id', ids));
  const placed = await stops.execute();
  if (placed.length < new Set(ids).size) throw notFound();

  const trips = new Map<string | null, LockedTrip | undefined>([[null, undefined]]);
  for (const id of new Set([...placed.map(({ tripId }) => tripId), targetTripId].sort())) {
    if (id) trips.set(id, await lockTrip(tx, id));
  }
  const locked = await stops
    .select(['id', 'status', 'sequence', 'returnReason'])
    .select(shownColumn('name').as('customerName'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (locked.some(({ tripId }) => !trips.has(tripId))) throw stopChanged();
  return locked.map(({ tripId, ...stop }) => ({ ...stop, trip: trips.get(tripId) }));
};

export const lockStop = async (tx: Transaction, id: string): Promise<LockedStop> =>
  (await lockStops(tx, [id]))[0] as LockedStop;
