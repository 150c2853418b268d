import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { isoNow } from '../../../../core/clock';
import { useWorkspace } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { useIsRunning } from '../../../trips';
import { deliveriesText } from '../../deliveries.locales';

interface DeliveryDetailViewModel {
  canRecord: boolean;
  canHandBack: boolean;
  isConfirmingHandBack: boolean;
  record(options?: { isAttempt: boolean }): void;
  /** Undefined for a note that can send no link. */
  resenderOf(note: Note): (() => void) | undefined;
  askHandBack(): void;
  cancelHandBack(): void;
  handBack(): Promise<void>;
}

export const useDeliveryDetailViewModel = (
  trip: Trip,
  delivery: Delivery,
): DeliveryDetailViewModel => {
  const t = useText(deliveriesText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const { outbox, clock, driverId } = useWorkspace();
  const [handBackId, setHandBackId] = useState<string | null>(null);
  const canRecord = useIsRunning(trip) && delivery.status === 'pending';
  const { id: tripId, code } = trip;
  const deliveryId = delivery.id;

  const handBack = async (): Promise<void> => {
    if (!handBackId) return;
    setHandBackId(null);
    try {
      await outbox.save([
        {
          id: handBackId,
          kind: 'hand_back',
          trip: { id: tripId, code },
          customerName: delivery.customer.name,
          payload: { deliveryId, at: isoNow(clock) },
        },
      ]);
      showToast(t('handedBack'));
      navigation.goBack();
    } catch {
      showToast(common('save.failed'), 'failed');
    }
  };

  return {
    canRecord,
    canHandBack: canRecord && stageOf(delivery) === 'attempted',
    isConfirmingHandBack: handBackId !== null,
    record: options => navigation.navigate('NoteForm', { tripId, deliveryId, ...options }),
    resenderOf: note =>
      note.driverId === driverId && !note.flag && trip.status !== 'cancelled'
        ? () => navigation.navigate('ResendLink', { tripId, noteId: note.id })
        : undefined,
    askHandBack: () => setHandBackId(uuid()),
    cancelHandBack: () => setHandBackId(null),
    handBack,
  };
};
