import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui/button.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Row, RowGroup } from '../../../../shared/ui/row.component';
import { Text } from '../../../../shared/ui/text.component';
import { useAppSelector } from '../../../../store/store.hook';
import { selectLogbook } from '../../../catalog';
import { DraftMark, StatusBanners } from '../../../sync-status';
import { withTrip, useTakesRecords } from '../../../trips';
import { DrivingClock } from '../../components/driving-clock.component';
import { TimelineEvent } from '../../components/timeline-event.component';
import { journeyText } from '../../journey.locales';

export const JourneyScreen = withTrip<Routes['Journey']>(function Journey({ trip }) {
  const t = useText(journeyText);
  const timesheet = useText(timesheetText);
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const takesRecords = useTakesRecords(trip);
  const { dateTime } = useFormat();
  const logbook = useAppSelector(selectLogbook);
  const latestFirst = useMemo(
    () =>
      linesOf(logbook)
        .filter(({ tripId }) => tripId === trip.id)
        .reverse(),
    [logbook, trip.id],
  );

  const footer = takesRecords ? (
    <>
      <DraftMark draftKey={`journey/${trip.id}`} />
      <Button
        icon="add"
        label={t('add')}
        onPress={() => navigation.navigate('JourneyEventForm', { tripId: trip.id })}
      />
    </>
  ) : (
    <Text centred>{t(trip.status === 'available' ? 'notStarted' : 'closed')}</Text>
  );

  return (
    <Screen title={t('title')} subtitle={trip.code} footer={footer}>
      <FlatList
        data={latestFirst}
        contentContainerStyle={layout.page}
        initialNumToRender={8}
        renderItem={({ item, index }) => (
          <TimelineEvent
            line={item}
            when={dateTime(item.from)}
            isLastShown={index === latestFirst.length - 1}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StatusBanners />
            <DrivingClock trip={trip} withMeters />
          </View>
        }
        ListFooterComponent={
          <RowGroup>
            <Row
              icon="calendar-outline"
              label={timesheet('own')}
              onPress={() => navigation.navigate('Hours')}
            />
          </RowGroup>
        }
        ListEmptyComponent={
          <EmptyState icon="time-outline" title={t('empty')} hint={t('emptyHint')} />
        }
        {...pullToRefresh}
      />
    </Screen>
  );
});
