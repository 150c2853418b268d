import { settle, type Settlement } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useMemo } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useCurrency } from '../../../shared/i18n/text.hook';

export const useSettlement = (trip: Trip): Settlement => {
  const { driverId } = useWorkspace();
  const currency = useCurrency();
  return useMemo(() => settle(trip, driverId, currency), [trip, driverId, currency]);
};
