import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useEffect, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/store.hook';
import { selectIsWithdrawn, selectTrip } from '../../store/trips/trips.selector';
import { useWorkspace } from '../app.context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout } from '../theme';
import { EmptyState } from '../ui/empty-state.component';
import { SkeletonList } from '../ui/skeleton.component';
import { Screen } from './screen.component';

const AwaitingTrip = ({ tripId }: { tripId: string }): ReactNode => {
  const t = useText(commonText);
  const { trips, sync } = useWorkspace();
  const code = useAppSelector(
    state => state.catalog.summaries?.find(({ id }) => id === tripId)?.code,
  );
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, tripId));
  const failure = useAppSelector(state =>
    tripId in state.catalog.storedRevisions ? null : state.status.refreshFailure,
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
        hint={t(`failure.${failure}`)}
        action={{ label: t('retry'), onPress: sync.now }}
      />
    );
  };
  return (
    <Screen title={code ?? 'Haulnote'}>
      <View style={layout.page}>{renderState()}</View>
    </Screen>
  );
};

/** Makes a screen of a component that takes its route's parameters and the whole trip, local work included. */
export const withTrip = <Params extends { tripId: string }>(
  Content: ComponentType<Params & { trip: Trip }>,
): FunctionComponent<{ route: { params: Params } }> =>
  function TripScreen({ route: { params } }) {
    const trip = useAppSelector(state => selectTrip(state, params.tripId));
    return trip ? <Content {...params} trip={trip} /> : <AwaitingTrip tripId={params.tripId} />;
  };
