import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logbookOf, lostAt } from '../../../../test/support/logbooks';
import { JOURNEY_TYPES } from '../../journey/journey.schema';
import { addMonths, calendarOf, monthAt } from '../month.rule';
import { timesheetOf } from '../timesheet.rule';

const iso = minute => new Date(minute * 60_000).toISOString();

const COLUMNS = { driving_start: 'driving', waiting: 'waiting', meal_break: 'meals', rest: 'rest' };

/** The timesheet again, by reading a wall clock at every minute. */
const countByWallClock = (start, steps, timeZone) => {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const days = {};
  const workedSince = {};
  let shift = { day: '', lastMinute: -Infinity };
  steps
    .flatMap(([type, length]) => Array(length).fill(type))
    .forEach((type, minute) => {
      if (type === 'driving_end') return;
      const [day, time] = clock.format((start + minute) * 60_000).split(' ');
      const counts = (days[day] ??= {});
      const count = column => (counts[column] = (counts[column] ?? 0) + 1);
      count(COLUMNS[type] ?? 'otherWork');
      if (type === 'meal_break' || type === 'rest') return;
      count('worked');
      shift = { day: minute - shift.lastMinute > 240 ? day : shift.day, lastMinute: minute };
      workedSince[shift.day] = (workedSince[shift.day] ?? 0) + 1;
      if (workedSince[shift.day] > 480) count('overtime');
      if (time >= '22:00' || time < '05:00') count('night');
    });
  return days;
};

test.each([
  ['a year’s end', 'America/Sao_Paulo', '2026-12-31T12:00Z'],
  ['a day of 23 hours at a month’s end', 'Europe/Madrid', '2024-03-30T14:00Z'],
  ['a day of 25 hours at a month’s start', 'America/New_York', '2026-10-31T18:00Z'],
  ['a midnight that never comes', 'America/Santiago', '2026-09-05T18:00Z'],
  ['an hour before midnight that comes twice', 'America/Santiago', '2026-04-04T18:00Z'],
])('the days agree with a wall clock read every minute, across %s', (_, timeZone, from) => {
  const start = Date.parse(from) / 60_000;
  const month = from.slice(0, 7);
  const calendars = [month, addMonths(month, 1)].map(each => calendarOf(each, timeZone));
  const anyStep = fc.tuple(fc.constantFrom(...JOURNEY_TYPES), fc.integer({ min: 1, max: 600 }));
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 5, maxLength: 9 }), steps => {
      let minute = start;
      const events = steps.map(([type, length]) => [iso((minute += length) - length), type]);
      const logbook = logbookOf(events, { endedAt: iso(minute) });
      const counted = calendars
        .flatMap(calendar => timesheetOf(logbook, calendar, Infinity).days)
        .map(({ day, minutes }) => [day, Object.entries(minutes).filter(([, count]) => count)])
        .filter(([, counts]) => counts.length > 0)
        .map(([day, counts]) => [day, Object.fromEntries(counts)]);
      expect(Object.fromEntries(counted)).toEqual(countByWallClock(start, steps, timeZone));
    }),
    { numRuns: 25 },
  );
});

const at = time => `2027-01-04T${time}:00.000Z`;
const JANUARY = calendarOf('2027-01', 'UTC');

test.each([
  ['a trip’s end closes the day', { '08:00': 'driving_start' }, { endedAt: at('12:00') }, 240, []],
  [
    'a lost trip counts, and wants its end',
    { '08:00': 'driving_start' },
    lostAt(at('13:15')),
    315,
    ['trip_lost'],
  ],
  [
    'an event left running is not counted',
    { '06:00': 'loading', '07:00': 'driving_start' },
    { endedAt: at('17:01') },
    60,
    ['not_ended'],
  ],
  [
    'notes along the way show that a long day was real',
    { '07:00': 'driving_start' },
    { endedAt: at('18:00'), visits: [[null, at('12:00')]] },
    660,
    [],
  ],
  [
    'the drive to a first stop is not guessed',
    {},
    { endedAt: at('10:00'), visits: [[at('09:00'), at('09:30')]] },
    60,
    ['not_logged'],
  ],
  [
    'nor is the end of a meal',
    { '08:00': 'driving_start', '12:00': 'meal_break' },
    { endedAt: at('17:00'), visits: [[at('15:00'), at('15:30')]] },
    240,
    ['not_logged'],
  ],
  ['a trip with nothing logged has no hours', {}, { endedAt: at('17:00') }, 0, ['not_logged']],
])('%s', (_, events, trip, worked, gaps) => {
  const logbook = logbookOf(
    Object.entries(events).map(([time, type]) => [at(time), type]),
    trip,
  );
  const { days, incompleteDays } = timesheetOf(logbook, JANUARY, Date.parse(at('23:00')));
  expect(days.at(-1)).toMatchObject({ minutes: { worked }, gaps, isOngoing: false });
  expect(incompleteDays).toBe(gaps.length);
});

test.each([
  ['a long night across a month’s end keeps its overtime', [['01-31T19', '02-01T05']], [0, 120]],
  [
    'two ordinary shifts that share a day make none',
    [
      ['01-31T20', '02-01T04'],
      ['02-01T15', '02-01T23'],
    ],
    [0, 0],
  ],
  [
    'a split day adds up',
    [
      ['01-31T06', '01-31T12'],
      ['01-31T21', '02-01T02'],
    ],
    [60, 120],
  ],
  [
    'a short night’s sleep still begins a new day',
    [
      ['01-31T14', '01-31T23'],
      ['02-01T04', '02-01T12'],
    ],
    [60, 0],
  ],
])('%s', (_, shifts, overtimeByMonth) => {
  const logbook = logbookOf(
    shifts.flatMap(([from, to]) => [
      [`2027-${from}:00Z`, 'driving_start'],
      [`2027-${to}:00Z`, 'driving_end'],
    ]),
  );
  const overtimeOf = month =>
    timesheetOf(logbook, calendarOf(month, 'UTC'), Infinity).minutes.overtime;
  expect(['2027-01', '2027-02'].map(overtimeOf)).toEqual(overtimeByMonth);
});

test('an event that the office moves to another day marks both days as corrected', () => {
  const logbook = logbookOf([
    [at('18:00'), 'driving_start'],
    ['2027-01-05T01:00Z', 'driving_end'],
    [at('23:00'), 'driving_end', { correction: { replacesId: 'trip 1' } }],
  ]);
  const { days } = timesheetOf(logbook, JANUARY, Infinity);
  expect(days.filter(day => day.isCorrected).map(({ day }) => day)).toEqual([
    '2027-01-04',
    '2027-01-05',
  ]);
});

test('a day that is still being worked counts up to now', () => {
  const logbook = logbookOf([[at('08:00'), 'driving_start']]);
  expect(timesheetOf(logbook, JANUARY, Date.parse(at('09:30'))).days.at(-1)).toMatchObject({
    minutes: { driving: 90 },
    gaps: [],
    isOngoing: true,
  });
});

test('the month is the one on the company’s clocks', () => {
  expect(monthAt(Date.parse('2027-01-01T02:00Z'), 'America/Sao_Paulo')).toBe('2026-12');
  expect(monthAt(Date.parse('2026-12-31T23:30Z'), 'Europe/Madrid')).toBe('2027-01');
});
