import type { HandBack } from '@haulnote/contract/deliveries/delivery.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import { conflict } from '../../core/http/api-error';
import {
  flagArrival,
  settleArrival,
  type Arrival,
  type DriverWork,
} from '../../shared/records/arrival.service';
import type { Answer } from '../../shared/records/write-once.service';
import { returnStops } from '../../shared/trips/return-stops.service';
import { holdStop } from './held-stop.service';

export const recordHandBack = async (
  work: DriverWork,
  { id, tripId, at }: HandBack,
  { id: deliveryId }: { id: string },
): Promise<Answer<Receipt>> => {
  const { trip, delivery, lateFlag } = await holdStop(work, deliveryId, tripId);
  const arrival: Arrival = { id, subject: 'hand_back', trip, at, flag: lateFlag, deliveryId };
  if (!lateFlag && !isResolved(delivery)) {
    await work.db
      .selectFrom('deliveryNotes')
      .select('id')
      .where(eb => eb.and({ deliveryId, tripId, outcome: 'attempted' }))
      .executeTakeFirstOrThrow(() =>
        conflict('attempt_required', 'Record an attempt before handing a stop back.'),
      );
    await returnStops(work, tripId, [deliveryId], 'handed_back');
    await flagArrival(work, arrival, 'handed_back');
  }
  return settleArrival(work, arrival);
};
