import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Page } from '@haulnote/contract/core/page.schema';
import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { calendarOf, monthAt, spanOfMonth } from '@haulnote/contract/timesheets/month.rule';
import type { TimesheetFilter } from '@haulnote/contract/timesheets/timesheet.route';
import { timesheetOf, type Timesheet } from '@haulnote/contract/timesheets/timesheet.rule';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { loadCompany } from '../company';
import { loadLogbooks } from '../journey';

export interface DriverTimesheet extends Timesheet {
  driver: { id: string; name: string; licenceNumber: string | null; active: boolean };
  logbook: Logbook;
}

/** One month of one company, as it stands at one instant. */
export interface TimesheetBook {
  company: Company;
  month: string;
  now: number;
  /** Drivers by name. One who has been deactivated is listed only for a month with hours. */
  page(after: string | undefined): Promise<Page<DriverTimesheet>>;
}

export const hasHours = ({ days }: Timesheet): boolean => days.some(day => !day.isEmpty);

export const openTimesheets = async (
  db: Database,
  companyId: string,
  filter: TimesheetFilter,
): Promise<TimesheetBook> => {
  const company = await loadCompany(db, companyId);
  const now = Date.now();
  const month = filter.month ?? monthAt(now, company.timeZone);
  const calendar = calendarOf(month, company.timeZone);
  const drivers = db
    .selectFrom('accounts')
    .select(['id', 'name', 'licenceNumber', 'active'])
    .where(eb => eb.and({ companyId, role: 'driver', id: filter.driverId }));

  const page: TimesheetBook['page'] = async after => {
    const { rows, next } = await paginate(drivers, {
      by: ['sortName', 'id'],
      direction: 'asc',
      after,
    });
    const ids = rows.map(({ id }) => id);
    const logbookOf = await loadLogbooks(db, ids, spanOfMonth(month, company.timeZone));
    const timesheets = rows.map(driver => {
      const logbook = logbookOf(driver.id);
      return { driver, logbook, ...timesheetOf(logbook, calendar, now) };
    });
    const isListed = (sheet: DriverTimesheet): boolean =>
      sheet.driver.active || filter.driverId !== undefined || hasHours(sheet);
    return { next, rows: timesheets.filter(isListed) };
  };
  return { company, month, now, page };
};
