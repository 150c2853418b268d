import { bareAccessKey, isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StackNavigation } from '../../../../navigation/routes';
import { useText } from '../../../../shared/i18n/text.hook';
import { useAppSelector } from '../../../../store/store.hook';
import { selectTrips } from '../../../catalog';
import { tripsText } from '../../trips.locales';

interface ScannerViewModel {
  /** Why the last barcode opened no stop. */
  miss: string | null;
  onScan(code: string): void;
}

export const useScannerViewModel = (trip: Trip): ScannerViewModel => {
  const t = useText(tripsText);
  const navigation = useNavigation<StackNavigation>();
  const trips = useAppSelector(selectTrips);
  const [miss, setMiss] = useState<string | null>(null);

  const onScan = (code: string): void => {
    // The camera reports one barcode many times a second.
    if (!navigation.isFocused()) return;
    const key = bareAccessKey(code);
    if (!isAccessKey(key)) return setMiss(t('scanNotAKey'));
    const stopOn = ({ deliveries }: Trip): Delivery | undefined =>
      deliveries.find(({ invoices }) =>
        invoices.some(({ accessKey }) => bareAccessKey(accessKey) === key),
      );
    const stop = stopOn(trip);
    if (stop) return navigation.replace('DeliveryDetail', { tripId: trip.id, deliveryId: stop.id });
    const other = Object.values(trips).find(stopOn);
    setMiss(other ? t('scanOtherTrip', { code: other.code }) : t('scanUnknown'));
  };

  return { miss, onScan };
};
