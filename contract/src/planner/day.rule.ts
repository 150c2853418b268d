import dayjs from 'dayjs';
import { fromWallTime, toWallTime } from '../core/company-time.util';
import type { ReceivingPeriod } from '../customers/site.schema';
import type { DeliveryWindow } from '../deliveries/revision.schema';
import type { DayPlan } from './planner.schema';
import type { ReceivingWindow } from './trip-evaluation.rule';

export const DAY_SECONDS = 86_400;
const QUARTER_HOUR_MS = 900_000;
const FARTHEST_SECONDS = 366 * DAY_SECONDS;

/** A window that every arrival misses. */
const CLOSED: ReceivingWindow = { from: -FARTHEST_SECONDS, to: -FARTHEST_SECONDS };

/** Converts to and from the planner's times, which are seconds since a day began. */
export interface DayClock {
  day: string;
  secondsAt(instant: string): number;
  /** `time` is `HH:mm` on the company's clocks. */
  secondsAtTime(time: string, daysLater?: number): number;
  instantAt(seconds: number): string;
}

export const clockOf = ({ day, timeZone }: { day: string; timeZone: string }): DayClock => {
  const start = Date.parse(fromWallTime(`${day}T00:00`, timeZone));
  const secondsAt = (instant: string): number => {
    const seconds = Math.round((Date.parse(instant) - start) / 1000);
    return Math.max(-FARTHEST_SECONDS, Math.min(FARTHEST_SECONDS, seconds));
  };
  // Reading a time in a zone is slow, and most sites share their hours.
  const known = new Map<string, number>();
  const secondsAtTime = (time: string, daysLater = 0): number => {
    const wallTime = `${dayjs(day).add(daysLater, 'day').format('YYYY-MM-DD')}T${time}`;
    const seconds = known.get(wallTime) ?? secondsAt(fromWallTime(wallTime, timeZone));
    known.set(wallTime, seconds);
    return seconds;
  };
  const instantAt = (seconds: number): string => new Date(start + seconds * 1000).toISOString();
  return { day, secondsAt, secondsAtTime, instantAt };
};

export const dayAt = (instant: string | number, timeZone: string): string =>
  toWallTime(instant, timeZone).slice(0, 10);

/** No trip that is planned for today can leave in the past. */
export const earliestStartTime = (
  { day, timeZone }: { day: string; timeZone: string },
  usualTime: string,
  now: number,
): string => {
  if (day !== dayAt(now, timeZone)) return usualTime;
  const soon = toWallTime(Math.ceil(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS, timeZone);
  const soonTime = soon.startsWith(day) ? soon.slice(11) : '23:59';
  return soonTime > usualTime ? soonTime : usualTime;
};

/** A window that was missed on an earlier day keeps its hours on the planned day. Null for any other. */
export const renewedWindow = (
  { from, to }: DeliveryWindow,
  { day, timeZone }: { day: string; timeZone: string },
  now: number,
): DeliveryWindow | null => {
  if (Date.parse(to) >= now) return null;
  const delay = Date.parse(day) - Date.parse(dayAt(from, timeZone));
  if (delay <= 0) return null;
  const delayed = (instant: string): string => {
    const wallTime = new Date(Date.parse(`${toWallTime(instant, timeZone)}Z`) + delay);
    return fromWallTime(wallTime.toISOString().slice(0, 16), timeZone);
  };
  return { from: delayed(from), to: delayed(to) };
};

/**
 * When a stop receives: in its own window, or else in its site's hours. A later day's hours count
 * only if they begin by `until`, so that a vehicle is never planned to wait overnight at a door.
 */
export const windowsOf = (
  stop: { window: DeliveryWindow | null; receivingHours: readonly ReceivingPeriod[] | null },
  clock: DayClock,
  until: number,
): ReceivingWindow[] => {
  const { window, receivingHours } = stop;
  if (window) return [{ from: clock.secondsAt(window.from), to: clock.secondsAt(window.to) }];
  if (!receivingHours?.length) return [];

  const windows: ReceivingWindow[] = [];
  for (let daysLater = -1; daysLater <= until / DAY_SECONDS; daysLater++) {
    const weekday = dayjs(clock.day).add(daysLater, 'day').day();
    for (const period of receivingHours.filter(({ days }) => days.includes(weekday))) {
      const from = clock.secondsAtTime(period.from, daysLater);
      const to = clock.secondsAtTime(period.to, daysLater + Number(period.to <= period.from));
      if (to > 0 && (daysLater <= 0 || from <= until)) windows.push({ from, to });
    }
  }
  return windows.length > 0 ? windows : [CLOSED];
};

export const isClosedAllDay = (windows: readonly ReceivingWindow[]): boolean =>
  windows[0]?.to === CLOSED.to;

/** A working day that runs past midnight is still this day. */
export const receivesThisDay = (windows: readonly ReceivingWindow[], workEndsAt: number): boolean =>
  windows.length === 0 ||
  windows.some(({ from, to }) => to >= 0 && from < Math.max(DAY_SECONDS, workEndsAt));

export const workEndOf = (plan: Pick<DayPlan, 'startTime' | 'settings'>, clock: DayClock): number =>
  clock.secondsAtTime(plan.startTime) + plan.settings.workMinutes * 60;
