import type { Problems } from '@haulnote/contract/core/problem';
import { readTypedWhole } from '@haulnote/contract/core/typed-number.rule';
import { isUnlikelyStart, lastReadingOf } from '@haulnote/contract/corrections/correction.rule';
import { checkEndOdometer, needsDistanceConfirmation } from '@haulnote/contract/trips/trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { checkTypedOdometer, readOdometer } from '@haulnote/contract/trips/typed-odometer.rule';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type { Routes, StackNavigation } from '../../../../navigation/routes';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useSavedItem } from '../../../../shared/forms/saved-item.hook';
import { useStamp } from '../../../../shared/forms/stamp.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import type { NewItem } from '../../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../../store/store.hook';
import { selectActiveTrip, selectTripSummaries } from '../../../catalog';
import { tripsText } from '../../trips.locales';

interface OdometerValues {
  id: string;
  odometer: string;
  /** Also logs the driving start or end, at the same moment. */
  logsDriving: boolean;
}

interface OdometerViewModel extends RecordForm<OdometerValues> {
  /** The typed reading, once it is a number. */
  reading: number | null;
  lastReading: number | null;
  isBlocked: boolean;
  isConfirming: boolean;
  confirmReading(): void;
  cancelConfirmation(): void;
}

export const useOdometerViewModel = (
  trip: Trip,
  { step, recordId }: Routes['Odometer'],
): OdometerViewModel => {
  const t = useText(tripsText);
  const navigation = useNavigation<StackNavigation>();
  const { outbox, device } = useWorkspace();
  const corrected = useSavedItem(step, recordId);
  const stamp = useStamp();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmed = useRef<number | null>(null);
  const isBlocked = useAppSelector(
    state => step === 'start' && !corrected && (selectActiveTrip(state)?.id ?? trip.id) !== trip.id,
  );
  const lastReading = useAppSelector(state =>
    lastReadingOf(trip, selectTripSummaries(state) ?? []),
  );
  const startOdometer = trip.startOdometer ?? 0;

  const check = ({ odometer }: OdometerValues): Problems => ({
    ...(step === 'end' && checkEndOdometer(startOdometer, readOdometer(odometer))),
    ...checkTypedOdometer('odometer', odometer),
  });

  const isUnlikely = (odometer: number): boolean =>
    step === 'start'
      ? isUnlikelyStart(lastReading, odometer)
      : needsDistanceConfirmation(startOdometer, odometer);

  const save = async ({
    id,
    odometer: typed,
    logsDriving,
  }: OdometerValues): Promise<false | void> => {
    const odometer = readOdometer(typed);
    const mustAsk = isUnlikely(odometer) && confirmed.current !== odometer;
    setIsConfirming(mustAsk);
    if (mustAsk || isBlocked) return false;
    const { at, lat, lng } = corrected?.payload ?? (await stamp());
    const common = { id, trip: { id: trip.id, code: trip.code } };
    const payload = { odometer, at, lat, lng };
    // A stop that arrived while this form was open is one that the driver has not seen.
    const knownDeliveryIds = trip.deliveries
      .filter(({ status }) => status !== 'pending')
      .map(stop => stop.id);
    const item =
      step === 'start'
        ? { ...common, kind: step, payload }
        : { ...common, kind: step, payload: { ...payload, knownDeliveryIds } };
    if (recordId) return outbox.replace(recordId, [item]);
    if (!logsDriving) return outbox.save([item]);
    const event: NewItem = {
      id: uuid(),
      kind: 'journey_event',
      trip: common.trip,
      payload: { type: `driving_${step}`, note: null, at, lat, lng },
    };
    return outbox.save(step === 'start' ? [item, event] : [event, item]);
  };

  const onSaved = (): void => {
    if (corrected) return navigation.goBack();
    const params = { tripId: trip.id };
    const isStart = step === 'start';
    showToast(t(isStart ? 'tripStarted' : 'tripEnded'));
    const routes = [
      { name: 'Trips' as const, params: { screen: isStart ? 'in_progress' : 'finished' } },
      { name: 'TripDetail' as const, params },
      ...(isStart ? [] : [{ name: 'Settlement' as const, params }]),
    ];
    navigation.reset({ index: routes.length - 1, routes });
    if (isStart) device.permissions.request('notifications');
  };

  const recordForm = useRecordForm<OdometerValues>({
    draftKey: `${step}/${recordId ?? trip.id}`,
    blank: () =>
      corrected
        ? { id: corrected.id, odometer: String(corrected.payload.odometer), logsDriving: false }
        : { odometer: '', logsDriving: true },
    check,
    save,
    onSaved,
  });
  const { value } = readTypedWhole(
    useWatch({ control: recordForm.form.control, name: 'odometer' }),
  );
  const reading = value ? Number(value) : null;

  // A corrected start can mend the final reading's problem.
  const { getFieldState, trigger } = recordForm.form;
  useEffect(() => {
    if (getFieldState('odometer').invalid) trigger();
  }, [getFieldState, startOdometer, trigger]);

  return {
    ...recordForm,
    reading,
    lastReading,
    isBlocked,
    isConfirming,
    confirmReading: () => {
      confirmed.current = reading;
      recordForm.submit();
    },
    cancelConfirmation: () => setIsConfirming(false),
  };
};
