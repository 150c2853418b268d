import { expect, test } from 'vitest';
import {
  clockOf,
  earliestStartTime,
  isClosedAllDay,
  receivesThisDay,
  renewedWindow,
  windowsOf,
} from '../day.rule';

const MONDAY = { day: '2027-01-11', timeZone: 'America/Sao_Paulo' };
const HOUR = 3600;

const windowsFor = (receivingHours, { window = null, untilHour = 16 } = {}) =>
  windowsOf({ window, receivingHours }, clockOf(MONDAY), untilHour * HOUR);
const inHours = windows => windows.map(({ from, to }) => [from / HOUR, to / HOUR]);

test('a stop receives in its own window, or else in its site’s hours of that weekday', () => {
  const hours = [
    { days: [1], from: '08:00', to: '12:00' },
    { days: [1, 2], from: '14:00', to: '17:30' },
  ];
  const window = { from: '2027-01-11T09:00:00.000Z', to: '2027-01-11T10:00:00.000Z' };
  expect(inHours(windowsFor(hours))).toEqual([
    [8, 12],
    [14, 17.5],
  ]);
  expect(inHours(windowsFor(hours, { window }))).toEqual([[6, 7]]);
  expect(windowsFor([])).toEqual([]);
});

test('hours run past midnight, and the next day’s count only for a trip that is still out', () => {
  expect(inHours(windowsFor([{ days: [0, 1], from: '22:00', to: '05:00' }]))).toEqual([
    [-2, 5],
    [22, 29],
  ]);
  const tuesdayDawn = [{ days: [2], from: '02:00', to: '05:00' }];
  expect(inHours(windowsFor(tuesdayDawn, { untilHour: 30 }))).toEqual([[26, 29]]);
  expect(isClosedAllDay(windowsFor(tuesdayDawn))).toBe(true);
  const atDawn = windowsFor(tuesdayDawn, { untilHour: 30 });
  expect([16, 30].map(hour => receivesThisDay(atDawn, hour * HOUR))).toEqual([false, true]);
});

test('a window that was missed on an earlier day keeps its hours, also over a change of clocks', () => {
  const lisbon = day => ({ day, timeZone: 'Europe/Lisbon' });
  const fridayNight = { from: '2027-03-26T22:00:00.000Z', to: '2027-03-27T05:00:00.000Z' };
  const [before, after] = ['2027-03-27T04:00Z', '2027-03-27T06:00Z'].map(Date.parse);
  expect(renewedWindow(fridayNight, lisbon('2027-03-29'), after)).toEqual({
    from: '2027-03-29T21:00:00.000Z',
    to: '2027-03-30T04:00:00.000Z',
  });
  expect(renewedWindow(fridayNight, lisbon('2027-03-29'), before)).toBeNull();
  expect(renewedWindow(fridayNight, lisbon('2027-03-26'), after)).toBeNull();
});

test('today’s trips do not start in the past', () => {
  const startAt = now => earliestStartTime(MONDAY, '07:00', Date.parse(`${now}:00-03:00`));
  expect(
    ['2027-01-10T15:00', '2027-01-11T05:10', '2027-01-11T09:01', '2027-01-11T23:50'].map(startAt),
  ).toEqual(['07:00', '07:00', '09:15', '23:59']);
});
