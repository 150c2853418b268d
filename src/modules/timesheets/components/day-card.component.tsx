import type { TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import {
  remarksOn,
  type TimesheetFormat,
} from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { Icon } from '../../../shared/ui/icon.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';

export const DayCard = ({
  day,
  format,
}: {
  day: TimesheetDay;
  format: TimesheetFormat;
}): ReactNode => {
  const t = useText(timesheetText);
  const { duration } = useFormat();
  const navigation = useNavigation();
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('HoursDay', { day: day.day })}>
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          <View style={styles.heading}>
            <Text variant="title">{format.day(day.day)}</Text>
            {remarksOn(day, t).map(remark => (
              <Pill key={remark.label} {...remark} />
            ))}
          </View>
          {day.work && <Text variant="meta">{format.workTimes(day).join(' – ')}</Text>}
        </View>
        {day.work && <Text variant="title">{duration(day.minutes.worked)}</Text>}
      </View>
      <Icon name="chevron-forward" colour={palette.decorative} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...layout.row, gap: space.sm, paddingVertical: 10 },
  heading: { ...layout.wrap, rowGap: 2 },
});
