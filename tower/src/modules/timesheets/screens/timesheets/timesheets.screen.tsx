import type { TimesheetTotals } from '@haulnote/contract/timesheets/timesheet.route';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { Anchor, Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCalendarOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { DriverSelect } from '../../../accounts';
import { MonthStepper } from '../../components/month-stepper.component';
import { TimesheetDownloads } from '../../components/timesheet-downloads.component';
import { useFigureColumns } from '../../hooks/figure-columns.hook';
import { pathOfMonth } from '../../timesheet-path.util';
import { timesheetsText } from '../../timesheets.locales';
import { useTimesheetsViewModel } from './timesheets.view-model';

export const TimesheetsScreen = (): ReactNode => {
  const t = useText(timesheetsText);
  const words = useText(timesheetText);
  const { filters, setFilters, month, page } = useTimesheetsViewModel();

  const columns: Column<TimesheetTotals>[] = [
    {
      title: words('driver'),
      render: ({ id, driverName }) => (
        <Anchor component={Link} to={pathOfMonth(id, month)} fw={600}>
          {driverName}
        </Anchor>
      ),
    },
    { title: words('workedDays'), align: 'right', render: ({ workedDays }) => workedDays },
    ...useFigureColumns(),
    {
      title: words('remarks'),
      render: ({ incompleteDays: count }) =>
        count > 0 && <Pill tone="unsent">{words('incompleteDays', { count })}</Pill>,
    },
  ];

  return (
    <Page
      title={words('many')}
      actions={<TimesheetDownloads month={month} driverId={filters.driverId} />}
    >
      <Group>
        <MonthStepper month={month} onChange={chosen => setFilters({ month: chosen })} />
        <DriverSelect
          clearable
          withInactive
          aria-label={words('driver')}
          placeholder={t('allDrivers')}
          value={filters.driverId}
          onChange={driverId => setFilters({ driverId })}
        />
      </Group>
      <Box opacity={page.isPlaceholderData ? 0.4 : 1} aria-busy={page.isPlaceholderData}>
        <PagedTable
          query={page}
          columns={columns}
          empty={{ icon: IoCalendarOutline, title: t('empty'), hint: t('emptyHint') }}
        />
      </Box>
    </Page>
  );
};
