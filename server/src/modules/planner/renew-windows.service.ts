import { renewedWindow } from '@haulnote/contract/planner/day.rule';
import type { NotNull } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { changeStops, IS_SHOWN_REVISION } from '../stops';

/** Gives locked stops the windows that they were planned by, so that the phone and the board go by them too. */
export const renewWindows = async (tx: Transaction, day: string, ids: string[]): Promise<void> => {
  const { timeZone } = await loadCompany(tx.db, tx.companyId);
  const stops = await tx.db
    .selectFrom('deliveries')
    .innerJoin('stopRevisions', join => join.on(IS_SHOWN_REVISION))
    .select(['deliveries.id', 'tripId', 'name', 'windowFrom as from', 'windowTo as to'])
    .where(isAnyOf('deliveries.id', ids))
    .where('windowTo', 'is not', null)
    .$narrowType<{ from: NotNull; to: NotNull }>()
    .execute();
  const renewed = stops.flatMap(stop => {
    const window = renewedWindow(stop, { day, timeZone }, Date.now());
    return window ? { ...stop, window } : [];
  });

  await changeStops(
    tx,
    renewed.map(({ id, tripId, window }) => ({ id, seenTripId: tripId, fields: { window } })),
    { source: 'operator' },
  );
  for (const { id, name, from, to, window } of renewed)
    tx.record({
      type: 'stop.updated',
      subjectId: id,
      subjectLabel: name,
      stopIds: [id],
      before: { windowFrom: from, windowTo: to },
      after: { windowFrom: window.from, windowTo: window.to },
    });
};
