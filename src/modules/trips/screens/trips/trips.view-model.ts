import { isUnknown } from '@haulnote/contract/core/unknown-value';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { TabActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FailureKind } from '../../../../core/failure';
import type { TripsTab } from '../../../../navigation/routes';
import { useWorkspace } from '../../../../shared/app.context';
import { useAppSelector } from '../../../../store/store.hook';
import {
  selectProfile,
  selectActiveTrip,
  selectFormerTrips,
  selectTripSummaries,
} from '../../../catalog';

interface TripsViewModel {
  driverName: string | undefined;
  /** Undefined until the first refresh. */
  trips: TripSummary[] | undefined;
  showsFormerTrips: boolean;
  failure: FailureKind | null;
  retry(): void;
}

const tabOf = ({ status, startedAt, endedAt }: TripSummary): TripsTab => {
  if (!isUnknown(status)) return status === 'cancelled' ? 'finished' : status;
  if (endedAt) return 'finished';
  return startedAt ? 'in_progress' : 'available';
};

export const useTripsViewModel = (tab: TripsTab): TripsViewModel => {
  const trips = useAppSelector(selectTripSummaries)?.filter(trip => tabOf(trip) === tab);

  // After a sign-in, only the first refresh can tell that a trip is under way.
  const navigation = useNavigation();
  const isOnTrip = useAppSelector(state => selectActiveTrip(state) !== undefined);
  const isLoading = trips === undefined;
  const wasLoading = useRef(isLoading);
  useEffect(() => {
    if (wasLoading.current && isOnTrip) navigation.dispatch(TabActions.jumpTo('in_progress'));
    wasLoading.current = isLoading;
  }, [isLoading, isOnTrip, navigation]);
  return {
    driverName: useAppSelector(state => selectProfile(state)?.driver.name),
    trips: tab === 'finished' ? trips?.reverse() : trips,
    showsFormerTrips: useAppSelector(selectFormerTrips).length > 0 && tab === 'finished',
    failure: useAppSelector(state => state.status.refreshFailure),
    retry: useWorkspace().sync.now,
  };
};
