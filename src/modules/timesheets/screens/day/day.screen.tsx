import { linesOf } from '@haulnote/contract/journey/logbook-lines.rule';
import { isWithin } from '@haulnote/contract/timesheets/month.rule';
import { describeGaps } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { Screen } from '../../../../shared/components/screen.component';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { TimelineEvent } from '../../../journey';
import { FigureStrip } from '../../components/figure-strip.component';
import { useOwnTimesheet } from '../../hooks/own-timesheet.hook';
import { hoursText } from '../../hours.locales';

export const HoursDayScreen = ({
  route: { params },
  navigation,
}: NativeStackScreenProps<Routes, 'HoursDay'>): ReactNode => {
  const t = useText(hoursText);
  const words = useText(timesheetText);
  const date = useFormat().day(params.day);
  const { logbook, timesheet, format } = useOwnTimesheet(params.day.slice(0, 7));
  const day = timesheet.days.find(each => each.day === params.day);
  const lines = linesOf(logbook).filter(({ from }) => day && isWithin(from, day));

  return (
    <Screen title={words('own')} subtitle={date}>
      <ScrollView contentContainerStyle={layout.page}>
        {day && day.gaps.length > 0 && (
          <Banner tone="unsent" text={`${describeGaps(day, words)} ${t('tellOffice')}`} />
        )}
        {day && <FigureStrip minutes={day.minutes} />}
        {lines.map((line, index) => (
          <TimelineEvent
            key={line.id}
            line={line}
            when={format.time(line.from)}
            isLastShown={index === lines.length - 1}
          />
        ))}
        <Button
          variant="outline"
          icon="chatbubble-outline"
          label={t('askOffice')}
          onPress={() => navigation.navigate('Chat', { draft: t('request', { day: date }) })}
        />
      </ScrollView>
    </Screen>
  );
};
