import { mayDriverCorrectStart } from '@haulnote/contract/corrections/correction.rule';
import { useContext, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { useApp } from '../../../../shared/app.context';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { BringBack } from '../../../closing';
import { TrackingStatus } from '../../../locations';
import { ProblemBanners, ReportProblem } from '../../../problems';
import { StatusBanners } from '../../../sync-status';
import { CorrectStartButton } from '../../components/correct-start-button.component';
import { NextStop } from '../../components/next-stop.component';
import { StopCard } from '../../components/stop-card.component';
import { StopFilter } from '../../components/stop-filter.component';
import { TripAction } from '../../components/trip-action.component';
import { TripLinks } from '../../components/trip-links.component';
import { TripProgress } from '../../components/trip-progress.component';
import { withTrip } from '../../components/with-trip.component';
import { useProgressWords } from '../../hooks/progress-words.hook';
import { TripNotices } from '../../notices/trip-notices.component';
import { TripAsideContext } from '../../trip-aside.context';
import { tripsText } from '../../trips.locales';
import { styles } from './trip-detail.style';
import { useTripDetailViewModel } from './trip-detail.view-model';

export const TripDetailScreen = withTrip<Routes['TripDetail']>(function TripDetail({
  trip,
  justRecorded,
}) {
  const t = useText(tripsText);
  const Aside = useContext(TripAsideContext);
  const { KeyboardAvoider } = useApp().device.views;
  const pullToRefresh = usePullToRefresh();
  const { isWithdrawn, hasAction, nextStop, stopsLeft, stops, filter, openStop, recordStop } =
    useTripDetailViewModel(trip);
  const progress = useProgressWords(trip);
  const isCancelled = trip.status === 'cancelled';
  const takesProblems = !isWithdrawn && !isCancelled && trip.status !== 'finished';
  const canCheckLoad =
    trip.status === 'available' &&
    !isWithdrawn &&
    trip.deliveries.some(({ invoices }) => invoices.length > 0);
  const emptiness = trip.deliveryCount > 0 ? 'noMatch' : 'noStops';

  // After a save the driver wants the next stop, wherever the list was scrolled to.
  const list = useRef<FlatList>(null);
  useEffect(() => {
    if (justRecorded) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justRecorded]);

  // At the top, the search box leaves room for its results above the keyboard.
  const top = useRef<View>(null);
  const stopsSection = useRef<View>(null);
  const raiseSearch = (): void => {
    if (top.current)
      stopsSection.current?.measureLayout(top.current, (_, offset) =>
        list.current?.scrollToOffset({ offset }),
      );
  };

  const progressCard = (
    <TripProgress trip={trip}>
      {!isWithdrawn && mayDriverCorrectStart(trip) && (
        <CorrectStartButton tripId={trip.id} variant="plain" />
      )}
    </TripProgress>
  );

  const header = (
    <View ref={top} collapsable={false} style={styles.header}>
      {trip.status === 'in_progress' && !isWithdrawn && <TrackingStatus />}
      {takesProblems && <ProblemBanners trip={trip} />}
      {isCancelled && <Banner tone="neutral" icon="lock-closed-outline" text={t('cancelled')} />}
      {isWithdrawn && (
        <Banner tone="neutral" icon="lock-closed-outline" text={t('tripWithdrawn')} />
      )}
      {nextStop && (
        <NextStop
          trip={trip}
          delivery={nextStop}
          stopsLeft={stopsLeft}
          onOpen={openStop}
          onRecord={recordStop}
        />
      )}
      {!isWithdrawn && <TripNotices tripId={trip.id} />}
      <StatusBanners tripId={trip.id} />
      {isCancelled && <BringBack trip={trip} />}
      {!nextStop && progressCard}
      <Aside trip={trip} />
      <View ref={stopsSection} collapsable={false}>
        <StopFilter {...filter} onFocus={raiseSearch} />
      </View>
    </View>
  );

  return (
    <Screen
      title={trip.code}
      subtitle={progress}
      actions={takesProblems && <ReportProblem trip={trip} />}
      footer={
        <>
          <TripLinks
            canCheckLoad={canCheckLoad}
            tripId={trip.id}
            isEndBlocked={nextStop !== undefined}
          />
          {hasAction && <TripAction trip={trip} />}
        </>
      }
    >
      <KeyboardAvoider>
        <FlatList
          ref={list}
          data={stops}
          contentContainerStyle={styles.page}
          initialNumToRender={4}
          maxToRenderPerBatch={6}
          windowSize={7}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => <StopCard delivery={item} onOpen={openStop} />}
          ListHeaderComponent={header}
          ListFooterComponent={nextStop && progressCard}
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t(emptiness)} hint={t(`${emptiness}Hint`)} />
          }
          {...pullToRefresh}
        />
      </KeyboardAvoider>
    </Screen>
  );
});
