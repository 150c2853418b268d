import type { Timesheet, TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import { hoursOf, remarksOn } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { Anchor, Group, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { FittingTable } from '../../../shared/ui/fitting-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { useFigureColumns } from '../hooks/figure-columns.hook';
import { useFigures } from '../hooks/figures.hook';
import { useTimesheetFormat } from '../hooks/timesheet-format.hook';
import { timesheetsText } from '../timesheets.locales';

interface MonthTableProps {
  timesheet: Timesheet;
  onOpen(day: string): void;
}

/** The total stands above the days, where it shows without scrolling. */
export const MonthTable = ({ timesheet, onOpen }: MonthTableProps): ReactNode => {
  const t = useText(timesheetsText);
  const words = useText(timesheetText);
  const format = useTimesheetFormat();
  const figures = useFigures();
  const columns = useFigureColumns();
  const { days, minutes, incompleteDays } = timesheet;

  const rowOf = (day: TimesheetDay): ReactNode => (
    <Table.Tr key={day.day} bg={day.gaps.length > 0 ? tones.unsent.tint : undefined}>
      <Table.Td>
        <Anchor
          style={{ whiteSpace: 'nowrap' }}
          component="button"
          mih={24}
          fw={day.isEmpty ? 400 : 600}
          aria-label={t('openDay', { day: format.day(day.day) })}
          onClick={() => onOpen(day.day)}
        >
          {format.day(day.day)}
        </Anchor>
      </Table.Td>
      {format.workTimes(day).map((time, index) => (
        <Table.Td key={index}>{time}</Table.Td>
      ))}
      {columns.map(({ title, render }) => (
        <Table.Td key={title} ta="right">
          {render(day)}
        </Table.Td>
      ))}
      <Table.Td>
        <Group gap={4}>
          {remarksOn(day, words).map(({ label, tone }) => (
            <Pill key={label} tone={tone}>
              {label}
            </Pill>
          ))}
        </Group>
      </Table.Td>
    </Table.Tr>
  );

  return (
    <FittingTable highlightOnHover verticalSpacing={3}>
      <Table.Thead>
        <Table.Tr h={38}>
          {(['day', 'start', 'end'] as const).map(key => (
            <Table.Th key={key}>{words(key)}</Table.Th>
          ))}
          {columns.map(({ title }) => (
            <Table.Th key={title} ta="right">
              {title}
            </Table.Th>
          ))}
          <Table.Th w={200}>{words('remarks')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        <Table.Tr h={44} fw={800} fz={16} bg={palette.well}>
          <Table.Td colSpan={3}>{words('total')}</Table.Td>
          {figures.map(figure => (
            <Table.Td key={figure} ta="right">
              {hoursOf(minutes[figure])}
            </Table.Td>
          ))}
          <Table.Td>
            {incompleteDays > 0 && (
              <Pill tone="unsent">{words('incompleteDays', { count: incompleteDays })}</Pill>
            )}
          </Table.Td>
        </Table.Tr>
        {days.map(rowOf)}
      </Table.Tbody>
    </FittingTable>
  );
};
