import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StackNavigation } from '../../../../navigation/routes';
import { useScannedInvoice } from '../../hooks/scanned-invoice.hook';

interface ScannerViewModel {
  /** Why the last barcode opened no stop. */
  miss: string | null;
  onScan(code: string): void;
}

export const useScannerViewModel = (trip: Trip): ScannerViewModel => {
  const navigation = useNavigation<StackNavigation>();
  const findScanned = useScannedInvoice(trip);
  const [miss, setMiss] = useState<string | null>(null);

  const onScan = (code: string): void => {
    // The camera reports one barcode many times a second.
    if (!navigation.isFocused()) return;
    const found = findScanned(code);
    if ('miss' in found) return setMiss(found.miss);
    navigation.replace('DeliveryDetail', { tripId: trip.id, deliveryId: found.stop.id });
  };

  return { miss, onScan };
};
