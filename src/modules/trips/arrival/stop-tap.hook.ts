import type { StopTapType } from '@haulnote/contract/arrivals/arrival.schema';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { v4 as uuid } from 'uuid';
import { isoNow } from '../../../core/clock';
import { useWorkspace } from '../../../shared/app.context';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';

export interface StopOnTrip {
  trip: Trip;
  delivery: Delivery;
}

/** Saves a tap and gives its id, or says that it could not and gives null. */
export const useStopTap = ({
  trip,
  delivery,
}: StopOnTrip): ((type: StopTapType) => Promise<string | null>) => {
  const common = useText(commonText);
  const { outbox, clock } = useWorkspace();

  return async type => {
    const id = uuid();
    try {
      await outbox.save([
        {
          id,
          kind: 'stop_tap',
          trip: { id: trip.id, code: trip.code },
          customerName: delivery.customer.name,
          payload: { deliveryId: delivery.id, type, at: isoNow(clock) },
        },
      ]);
      return id;
    } catch {
      showToast(common('save.failed'), 'failed');
      return null;
    }
  };
};
