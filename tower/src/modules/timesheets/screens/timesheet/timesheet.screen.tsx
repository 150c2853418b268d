import { describeMethod } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { Card, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../../shared/i18n/text.hook';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { UnsentWarning } from '../../../accounts';
import { DayDialog } from '../../components/day-dialog.component';
import { MonthStepper } from '../../components/month-stepper.component';
import { MonthTable } from '../../components/month-table.component';
import { TimesheetDownloads } from '../../components/timesheet-downloads.component';
import { useFigures } from '../../hooks/figures.hook';
import { useTimesheetViewModel } from './timesheet.view-model';

export const TimesheetScreen = (): ReactNode => {
  const words = useText(timesheetText);
  const figures = useFigures();
  const { driverId, month, query, timesheet, openDay, showMonth, showDay } =
    useTimesheetViewModel();

  return (
    <Page
      title={query.data?.driverName ?? words('one')}
      subtitle={query.data && words('one')}
      actions={query.data && <TimesheetDownloads month={month} driverId={driverId} />}
    >
      <MonthStepper month={month} onChange={showMonth} />
      <UnsentWarning driverId={driverId} />
      <Card padding={0}>
        <Loaded query={query}>
          {({ logbook }) => (
            <>
              {timesheet ? (
                <MonthTable timesheet={timesheet} onOpen={showDay} />
              ) : (
                <Skeleton h={160} />
              )}
              {openDay && (
                <DayDialog
                  driverId={driverId}
                  logbook={logbook}
                  day={openDay}
                  onClose={() => showDay(null)}
                />
              )}
            </>
          )}
        </Loaded>
      </Card>
      <Text size="xs" c="dimmed">
        {describeMethod(figures, words)}
      </Text>
    </Page>
  );
};
