import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useEffect, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { Screen } from '../../../shared/components/screen.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { SkeletonList } from '../../../shared/ui/skeleton.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectTripCode, selectIsTripStored, selectIsWithdrawn, selectTrip } from '../../catalog';
import { tripsText } from '../trips.locales';

export const AwaitingTrip = ({ tripId }: { tripId: string }): ReactNode => {
  const t = useText(tripsText);
  const common = useText(commonText);
  const { trips, sync } = useWorkspace();
  const code = useAppSelector(state => selectTripCode(state, tripId));
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, tripId));
  const failure = useAppSelector(state =>
    selectIsTripStored(state, tripId) ? null : state.status.refreshFailure,
  );

  useEffect(() => {
    trips.recall(tripId).then(isFound => (isFound ? undefined : sync.pull()));
  }, [sync, tripId, trips]);

  const renderState = (): ReactNode => {
    if (isWithdrawn)
      return (
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('tripWithdrawn')}
          hint={t('tripWithdrawnHint')}
        />
      );
    if (!failure) return <SkeletonList />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="unsent"
        title={t('tripUnavailable')}
        hint={common(`failure.${failure}`)}
        action={{ label: common('retry'), onPress: sync.now }}
      />
    );
  };
  return (
    <Screen title={code ?? 'Haulnote'}>
      <View style={layout.page}>{renderState()}</View>
    </Screen>
  );
};

/** Makes a screen of a component that takes its route's parameters and the whole trip, outbox included. */
export const withTrip = <Params extends { tripId: string }>(
  Content: ComponentType<Params & { trip: Trip }>,
): FunctionComponent<{ route: { params: Params } }> =>
  function TripScreen({ route: { params } }) {
    const trip = useAppSelector(state => selectTrip(state, params.tripId));
    return trip ? <Content {...params} trip={trip} /> : <AwaitingTrip tripId={params.tripId} />;
  };
