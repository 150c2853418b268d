import { bareAccessKey, isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useText } from '../../../shared/i18n/text.hook';
import { useAppSelector } from '../../../store/store.hook';
import { selectTrips } from '../../catalog';
import { findByKey, type ScannedInvoice } from '../scanned-invoice.rule';
import { tripsText } from '../trips.locales';

/** Gives the invoice of this trip that a barcode names, or else says why it names none. */
export const useScannedInvoice = (
  trip: Trip,
): ((code: string) => ScannedInvoice | { miss: string }) => {
  const t = useText(tripsText);
  const trips = useAppSelector(selectTrips);
  return code => {
    const key = bareAccessKey(code);
    if (!isAccessKey(key)) return { miss: t('scanNotAKey') };
    // Goods that go out again are on a finished trip too.
    const others = Object.values(trips)
      .filter(({ id }) => id !== trip.id)
      .sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)));
    const found = findByKey([trip, ...others], key);
    if (!found) return { miss: t('scanUnknown') };
    return found.trip === trip ? found : { miss: t('scanOtherTrip', { code: found.trip.code }) };
  };
};
