import { inChosenOrder } from '@haulnote/contract/arrivals/tap.rule';
import { isUnknown } from '@haulnote/contract/core/unknown-value';
import { needsVisit, stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { StackNavigation } from '../../../../navigation/routes';
import { useAppSelector } from '../../../../store/store.hook';
import { selectIsWithdrawn } from '../../../catalog';
import type { StopChip, StopFilterProps } from '../../components/stop-filter.component';
import { useIsRunning } from '../../hooks/trip-access.hook';
import { useFirstLook } from '../../notices/seen.hook';
import { matchesSearch } from '../../stop-search.rule';

interface TripDetailViewModel {
  isWithdrawn: boolean;
  /** Whether the trip can be started, ended or summed up now. */
  hasAction: boolean;
  nextStop: Delivery | undefined;
  stopsLeft: number;
  stops: Delivery[];
  filter: StopFilterProps;
  openStop(deliveryId: string): void;
  recordStop(deliveryId: string): void;
}

export const useTripDetailViewModel = (trip: Trip): TripDetailViewModel => {
  const navigation = useNavigation<StackNavigation>();
  const isRunning = useIsRunning(trip);
  const [search, onSearch] = useState('');
  const [chip, onChip] = useState<StopChip>('all');
  const sought = useDeferredValue(search.trim());
  const { id: tripId, deliveries } = trip;
  useFirstLook(trip);

  const ordered = useMemo(() => inChosenOrder(trip), [trip]);
  const found = useMemo(
    () => (sought ? ordered.filter(stop => matchesSearch(stop, sought)) : ordered),
    [ordered, sought],
  );
  const under = (key: StopChip): Delivery[] =>
    key === 'all' ? found : found.filter(stop => stageOf(stop) === key);

  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, tripId));
  const isReadOnly = isWithdrawn || trip.status === 'cancelled' || isUnknown(trip.status);
  const nextStop = isRunning ? ordered.find(needsVisit) : undefined;

  return {
    isWithdrawn,
    hasAction: !isReadOnly && !nextStop,
    nextStop,
    stopsLeft: deliveries.filter(needsVisit).length,
    stops: under(chip),
    filter: {
      search,
      chip,
      onSearch,
      onChip,
      countOf: key => under(key).length,
      onScan: () => navigation.navigate('Scanner', { tripId }),
    },
    openStop: useCallback(
      deliveryId => navigation.navigate('DeliveryDetail', { tripId, deliveryId }),
      [navigation, tripId],
    ),
    recordStop: deliveryId => navigation.navigate('NoteForm', { tripId, deliveryId }),
  };
};
