import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { lockStops } from '../planning';
import { lockTrip, type LockedTrip } from '../trips';
import { loadClosingLines } from './closing.query';

interface LockedClosing {
  trip: LockedTrip;
  lineOf(key: string): ClosingLine;
}

export const closingChanged = (): ApiError => new ApiError('closing_changed');

const stopIdsOf = ({ stopId, nextStop }: ClosingLine): string[] =>
  nextStop ? [stopId, nextStop.id] : [stopId];

/** Locks an ended trip, with the stops that these of its lines came from and are bound for. */
export const lockClosing = async (
  tx: Transaction,
  tripId: string,
  asked: readonly { key: string }[],
): Promise<LockedClosing> => {
  const keys = new Set(asked.map(({ key }) => key));
  const loadAsked = async (): Promise<ClosingLine[]> =>
    (await loadClosingLines(tx.db, tx.companyId, tripId)).filter(({ key }) => keys.has(key));

  const lockedIds = new Set((await loadAsked()).flatMap(stopIdsOf));
  await lockStops(tx, [...lockedIds], tripId);
  const trip = await lockTrip(tx, tripId);
  if (isOpen(trip)) throw new ApiError('trip_not_ended');

  // Read again, since a colleague may have held the locks first.
  const lines = await loadAsked();
  if (lines.length < keys.size || lines.flatMap(stopIdsOf).some(id => !lockedIds.has(id)))
    throw closingChanged();
  const byKey = new Map(lines.map(line => [line.key, line]));
  return { trip, lineOf: key => byKey.get(key) as ClosingLine };
};
