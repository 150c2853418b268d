import type { ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { isAnyOf, NOW } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';

/** Takes pending stops off a locked trip. A stop is never deleted: a phone may hold evidence for it. */
export const returnStops = async (
  tx: CompanyTransaction,
  tripId: string,
  deliveryIds: readonly string[],
  returnReason: ReturnReason,
): Promise<void> => {
  if (deliveryIds.length === 0) return;
  await tx.db
    .updateTable('deliveries')
    .set({ tripId: null, returnReason, returnedAt: NOW })
    .where('tripId', '=', tripId)
    .where('status', '=', 'pending')
    .where(isAnyOf('id', deliveryIds))
    .execute();
  tx.touchTrip(tripId);
  tx.announce('returned-stops');
};
