import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Language } from '@haulnote/contract/core/language';
import { figuresUnder, type TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import { translator } from '@haulnote/presentation/text/translate';
import { describeGaps, remarksOn } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import type { ExportColumn } from '../exports';
import type { DriverTimesheet } from './timesheets.query';

export type DriverDay = TimesheetDay & Pick<DriverTimesheet, 'driver'>;

export const driverDaysOf = ({ driver, days }: DriverTimesheet): DriverDay[] =>
  days.filter(day => !day.isEmpty).map(day => ({ ...day, driver }));

/** In whole minutes, which add up exactly where decimal hours would not. */
export const timesheetColumns = (
  language: Language,
  { drivingRules }: Company,
): ExportColumn<DriverDay>[] => {
  const t = translator(timesheetText, language);
  return [
    { title: t('driver'), value: row => row.driver.name },
    { title: t('licence'), value: row => row.driver.licenceNumber },
    { title: t('day'), kind: 'day', value: row => row.day },
    { title: t('start'), kind: 'time', value: ({ work }) => work?.from },
    { title: t('end'), kind: 'time', value: ({ work }) => work?.to },
    ...figuresUnder(drivingRules).map((figure): ExportColumn<DriverDay> => ({
      title: t('inMinutes', { figure: t(figure) }),
      kind: 'number',
      value: row => row.minutes[figure],
    })),
    {
      title: t('remarks'),
      value: row =>
        remarksOn(row, t)
          .map(({ label }) => label)
          .join(', '),
    },
    { title: t('missing'), value: row => describeGaps(row, t) },
  ];
};
