import { DAY_MS, fromWallTime, toWallTime } from '../core/company-time.util';
import type { ReceivingPeriod } from '../customers/site.schema';
import type { DeliveryWindow } from '../deliveries/revision.schema';
import { periodsOnWeekday } from './hours.rule';

/** The periods of a site's hours that touch the day which lies this many days ahead, in order. */
export type SiteCalendar = (
  hours: readonly ReceivingPeriod[],
  daysAhead?: number,
) => DeliveryWindow[];

/** Counts days from the company's day of `at`. Time zones are slow, so one calendar should serve many stops. */
export const createSiteCalendar = (at: string | number, timeZone: string): SiteCalendar => {
  const instants = new Map<string, string>();
  let today: number | undefined;

  const dayAhead = (days: number): Date => {
    today ??= Date.parse(toWallTime(at, timeZone).slice(0, 10));
    return new Date(today + days * DAY_MS);
  };

  const instantOf = (daysAhead: number, time: string): string => {
    const key = `${daysAhead} ${time}`;
    if (!instants.has(key)) {
      const day = dayAhead(daysAhead).toISOString().slice(0, 10);
      instants.set(key, fromWallTime(`${day}T${time}`, timeZone));
    }
    return instants.get(key) as string;
  };

  return (hours, daysAhead = 0) =>
    periodsOnWeekday(hours, dayAhead(daysAhead).getUTCDay()).map(period => ({
      from: instantOf(daysAhead + period.fromDay, period.from),
      to: instantOf(daysAhead + period.toDay, period.to),
    }));
};

/** Today's periods that the trip could reach at all, or else those of the next day that has any. */
export const reachableWindows = (
  calendar: SiteCalendar,
  hours: readonly ReceivingPeriod[],
  earliestArrival: number,
): DeliveryWindow[] => {
  for (let daysAhead = 0; daysAhead <= 7; daysAhead++) {
    const windows = calendar(hours, daysAhead).filter(({ to }) => Date.parse(to) > earliestArrival);
    if (windows.length > 0) return windows;
  }
  return [];
};

/** The first window that has not closed by then, or else the last, which is missed. */
export const windowFor = (
  windows: readonly DeliveryWindow[],
  arrival: number,
): DeliveryWindow | null =>
  windows.find(({ to }) => arrival <= Date.parse(to)) ?? windows.at(-1) ?? null;
