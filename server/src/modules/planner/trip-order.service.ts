import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import { ApiError, invalid } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refuseClosed } from '../planning';
import { renumberStops, shownColumn } from '../stops';
import { lockTrip } from '../trips';

/** The pending stops trade their numbers, so a resolved stop keeps the one that its driver knew. */
export const reorderPendingStops = async (
  tx: Transaction,
  tripId: string,
  { from, to }: { from: string[]; to: string[] },
): Promise<void> => {
  refuseClosed(await lockTrip(tx, tripId));
  if ([...from].sort().join() !== [...to].sort().join()) throw invalid({ to: 'invalid' });
  const pending = await tx.db
    .selectFrom('deliveries')
    .select(['id', 'sequence', shownColumn('name').as('customerName')])
    .where(eb => eb.and({ tripId, status: 'pending' }))
    .orderBy('sequence')
    .orderBy('entry')
    .execute();
  const storedOrder = pending.map(({ id }) => id).join();
  if (storedOrder === to.join()) return;
  if (storedOrder !== from.join()) throw new ApiError('plan_changed');

  const moves = inOrderOf(to, pending)
    .map((stop, index) => ({ stop, sequence: pending[index]?.sequence as number }))
    .filter(({ stop, sequence }) => stop.sequence !== sequence);
  await renumberStops(
    tx,
    moves.map(({ stop, sequence }) => ({ id: stop.id, sequence })),
  );
  for (const { stop, sequence } of moves)
    tx.record({
      type: 'stop.moved',
      subjectId: stop.id,
      subjectLabel: stop.customerName,
      tripId,
      stopIds: [stop.id],
      before: { sequence: stop.sequence },
      after: { sequence },
    });
};
