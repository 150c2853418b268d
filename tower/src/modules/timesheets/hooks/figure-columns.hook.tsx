import type { Minutes } from '@haulnote/contract/timesheets/timesheet.rule';
import { hoursOf } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { Text } from '@mantine/core';
import { useText } from '../../../shared/i18n/text.hook';
import type { Column } from '../../../shared/ui/paged-table.component';
import { useFigures } from './figures.hook';

/** A figure of nothing is left blank, so that the hours stand out. */
export const useFigureColumns = (): Column<{ minutes: Minutes }>[] => {
  const t = useText(timesheetText);
  return useFigures().map(figure => ({
    title: t(figure),
    align: 'right',
    render: ({ minutes }) =>
      minutes[figure] > 0 && (
        <Text
          fw={figure === 'worked' ? 700 : undefined}
          style={{ fontVariantNumeric: 'tabular-nums' }}
        >
          {hoursOf(minutes[figure])}
        </Text>
      ),
  }));
};
