import type { HandBack } from '@haulnote/contract/deliveries/delivery.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import { ApiError } from '../../core/http/api-error';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';
import { returnStops } from '../stops';
import { lockDriverStop } from './lock-driver-stop.service';

export const recordHandBack = async (
  tx: DriverTransaction,
  { id, tripId, at }: HandBack,
  { id: deliveryId }: { id: string },
): Promise<Answer<Receipt>> => {
  const { trip, delivery, lateFlag } = await lockDriverStop(tx, deliveryId, tripId);
  const record: DriverRecord = { id, subject: 'hand_back', trip, at, flag: lateFlag, deliveryId };
  if (!lateFlag && !isResolved(delivery)) {
    await tx.db
      .selectFrom('deliveryNotes')
      .select('id')
      .where(eb => eb.and({ deliveryId, tripId, outcome: 'attempted' }))
      .executeTakeFirstOrThrow(() => new ApiError('attempt_required'));
    await returnStops(tx, tripId, [deliveryId], 'handed_back');
    await flagRecord(tx, record, 'handed_back');
  }
  return acknowledgeRecord(tx, record);
};
