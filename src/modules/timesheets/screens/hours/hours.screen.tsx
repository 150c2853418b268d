import { describeMethod } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../../../shared/components/screen.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout, space } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { IconButton } from '../../../../shared/ui/icon-button.component';
import { SkeletonList } from '../../../../shared/ui/skeleton.component';
import { Text } from '../../../../shared/ui/text.component';
import { DayCard } from '../../components/day-card.component';
import { FigureStrip } from '../../components/figure-strip.component';
import { useFigures } from '../../hooks/figures.hook';
import { hoursText } from '../../hours.locales';
import { useHoursViewModel } from './hours.view-model';

export const HoursScreen = (): ReactNode => {
  const t = useText(hoursText);
  const words = useText(timesheetText);
  const figures = useFigures();
  const { month, isPresentMonth, timesheet, days, format, isWhole, isLoading, step, refresh } =
    useHoursViewModel();
  const retry = { label: t('retry'), onPress: refresh };

  const content = (): ReactNode => {
    if (isLoading) return <SkeletonList />;
    if (days.length === 0 && isWhole)
      return <EmptyState icon="calendar-outline" title={t('empty')} hint={t('emptyHint')} />;
    if (days.length === 0)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="unsent"
          title={t('missing')}
          hint={t('missingHint')}
          action={retry}
        />
      );
    return (
      <>
        {isWhole ? (
          <FigureStrip minutes={timesheet.minutes} />
        ) : (
          <Banner tone="unsent" icon="cloud-offline-outline" text={t('partial')} action={retry} />
        )}
        {isWhole && timesheet.incompleteDays > 0 && (
          <Banner
            tone="unsent"
            text={words('incompleteDays', { count: timesheet.incompleteDays })}
          />
        )}
        <View style={layout.stack}>
          {days.map(day => (
            <DayCard key={day.day} day={day} format={format} />
          ))}
        </View>
        <Text variant="meta">{describeMethod(figures, words)}</Text>
      </>
    );
  };

  return (
    <Screen title={words('own')}>
      <ScrollView contentContainerStyle={layout.page}>
        <View style={styles.stepper}>
          <IconButton icon="chevron-back" label={words('previousMonth')} onPress={() => step(-1)} />
          <Text variant="heading" centred style={layout.fill}>
            {format.month(month)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={words('nextMonth')}
            disabled={isPresentMonth}
            onPress={() => step(1)}
          />
        </View>
        {content()}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ stepper: { ...layout.row, marginVertical: -space.sm } });
