import { DAY_MS, fromWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import type { DeliveryWindow } from '@haulnote/contract/deliveries/revision.schema';
import type { IncomingTrip } from './intake.interface';

const EVENING = '18:00';
const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const hasDay = (end: string): boolean => end[4] === '-';

const dayAfter = (day: string): string =>
  new Date(Date.parse(day) + DAY_MS).toISOString().slice(0, 10);

/** A trip that leaves in the evening meets a morning's window the next day. */
const deliveryDayOf = (to: string, tripStart: string): string => {
  const [day = '', time = ''] = tripStart.split('T');
  return time >= EVENING && to < time ? dayAfter(day) : day;
};

/** Gives bare times of day the day of their other end, or else the trip's. `22:00`–`02:00` runs overnight. */
export const dateWindow = ({ from, to }: DeliveryWindow, tripStart: string): DeliveryWindow => {
  const day = [from, to].find(hasDay)?.slice(0, 10) ?? deliveryDayOf(to, tripStart);
  if (!day) return { from, to };
  const start = hasDay(from) ? from : `${day}T${from}`;
  return {
    from: start,
    to: hasDay(to) ? to : `${`${day}T${to}` < start ? dayAfter(day) : day}T${to}`,
  };
};

/** Gives the instant of a wall time, or of a time that ends in an offset. */
export const createInstantFinder = (timeZone: string): ((time: string) => string) => {
  // Converting between zones is slow, and a day's plan has few distinct times.
  const instants = new Map<string, string>();
  return time => {
    const instant =
      instants.get(time) ??
      (time.length > WALL_TIME_LENGTH
        ? new Date(time).toISOString()
        : fromWallTime(time, timeZone));
    instants.set(time, instant);
    return instant;
  };
};

/** Turns the windows of a trip's stops into instants, once the instant of its start is settled. */
export const createWindowPlacer = (
  timeZone: string,
): ((trip: IncomingTrip, plannedStart: string) => void) => {
  const instantOf = createInstantFinder(timeZone);
  return ({ deliveries }, plannedStart) => {
    let tripStart: string | undefined;
    for (const stop of deliveries) {
      if (!stop.window) continue;
      const { from, to } = hasDay(stop.window.from)
        ? stop.window
        : dateWindow(stop.window, (tripStart ??= toWallTime(plannedStart, timeZone)));
      stop.window = { from: instantOf(from), to: instantOf(to) };
    }
  };
};
