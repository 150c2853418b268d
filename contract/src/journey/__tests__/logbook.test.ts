import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logbookOf, lostAt } from '../../../../test/support/logbooks';
import { JOURNEY_TYPES } from '../journey.schema';
import { linesOf } from '../logbook-lines.rule';
import { mergeLogbooks } from '../logbook-parts.rule';
import { periodsOf } from '../logbook.rule';

const iso = time => time && `2027-01-04T${time}:00.000Z`;
const NOW = Date.parse(iso('23:00'));

const day = (events, { visits = [], ...trip } = {}) =>
  logbookOf(
    Object.entries(events).map(([time, type]) => [iso(time), type]),
    { ...trip, visits: visits.map(times => times.map(iso)) },
  );
const read = logbook =>
  linesOf(logbook).map(({ from, type, source, minutes }) =>
    [
      new Date(from).toISOString().slice(11, 16),
      type,
      source !== 'logged' && `(${source})`,
      minutes,
    ]
      .filter(part => part || part === 0)
      .join(' '),
  );

test('a meal pairs with the next driving start, and says how much of that was rest', () => {
  const logbook = day({
    '07:33': 'meal_break',
    '07:43': 'unloading',
    '08:28': 'driving_start',
    '10:00': 'meal_break',
    '10:40': 'rest',
    '11:05': 'driving_start',
    '12:00': 'rest',
  });
  expect(linesOf(logbook)).toMatchObject([
    { minutes: 55, restMinutes: 10 },
    { minutes: 45, restMinutes: null },
    { minutes: 92 },
    { minutes: 65, restMinutes: null },
    { minutes: 25, restMinutes: null },
    { minutes: 55, isOngoing: false },
    { minutes: null, isOngoing: true },
  ]);
});

test.each([
  [
    'an arrival ends the driving, and the note takes it up again',
    {},
    [['09:00', '09:20']],
    ['08:00 driving_start 60', '09:00 unloading (arrival) 20', '09:20 driving_start (note)'],
  ],
  ['a note with no arrival invents no stop', {}, [[null, '09:20']], ['08:00 driving_start']],
  [
    'an arrival counts before its note is saved',
    {},
    [['09:00', null]],
    ['08:00 driving_start 60', '09:00 unloading (arrival)'],
  ],
  [
    'a note ends a wait that the driver left open',
    { '08:50': 'waiting' },
    [['09:00', '09:20']],
    ['08:00 driving_start 50', '08:50 waiting 30', '09:20 driving_start (note)'],
  ],
  [
    'the driver’s own times win',
    { '09:05': 'unloading', '09:40': 'driving_start' },
    [['09:00', '09:20']],
    ['08:00 driving_start 65', '09:05 unloading 35', '09:40 driving_start'],
  ],
  [
    'a note saved over a meal does not end it',
    { '09:10': 'meal_break' },
    [['09:00', '09:20']],
    ['08:00 driving_start 60', '09:00 unloading (arrival) 10', '09:10 meal_break'],
  ],
  [
    'two stops at one place are one stay',
    {},
    [
      ['09:00', '09:20'],
      ['09:00', '09:30'],
    ],
    ['08:00 driving_start 60', '09:00 unloading (arrival) 30', '09:30 driving_start (note)'],
  ],
])('%s', (_, events, visits, lines) => {
  expect(read(day({ '08:00': 'driving_start', ...events }, { visits }))).toEqual(lines);
});

test('no visit moves a logged event or shortens a logged rest', () => {
  const anyTime = fc.integer({ min: 0, max: 1300 }).map(n => new Date(NOW - n * 60_000).toJSON());
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyTime, fc.constantFrom(...JOURNEY_TYPES))),
      fc.array(fc.tuple(fc.option(anyTime), fc.option(anyTime))),
      (events, visits) => {
        const logged = logbook =>
          periodsOf(logbook, NOW)
            .filter(({ source }) => source === 'logged')
            .map(({ to, ...period }) => ({ ...period, to: period.activity === 'resting' && to }));
        expect(logged(logbookOf(events, { visits }))).toEqual(logged(logbookOf(events)));
      },
    ),
  );
});

test('a lost trip counts up to its loss, or to the last record of a phone that had not heard', () => {
  const lost = lostAt(iso('11:15'));
  expect(read(day({ '06:00': 'driving_start' }, lost))).toEqual([
    '06:00 driving_start 315',
    '11:15 driving_end (trip_lost)',
  ]);
  expect(read(day({ '06:00': 'driving_start' }, { ...lost, visits: [[null, '12:00']] }))).toEqual([
    '06:00 driving_start 360',
    '12:00 driving_end (trip_lost)',
  ]);
});

test('a loss ends nothing on another trip, nor on the same one once it is back', () => {
  const first = day({ '06:00': 'loading' }, lostAt(iso('09:00')));
  const second = day({ '07:00': 'driving_start' }, { id: 'second' });
  expect(read(mergeLogbooks([first, second]))).toEqual(['06:00 loading 60', '07:00 driving_start']);
  expect(
    read(day({ '06:00': 'loading', '14:00': 'driving_start' }, lostAt(iso('07:00'), iso('13:00')))),
  ).toEqual(['06:00 loading 60', '07:00 driving_end (trip_lost) 420', '14:00 driving_start']);
});

test('a correction counts in place of its original, which stays in sight', () => {
  const correction = (replacesId, isRemoval) => ({ correction: { replacesId, isRemoval } });
  const logbook = logbookOf(
    [
      [iso('08:00'), 'driving_start'],
      [iso('09:00'), 'rest'],
      [iso('17:00'), 'driving_end'],
      [iso('09:00'), 'rest', correction('trip 1', true)],
      [iso('18:00'), 'driving_end', correction('trip 2', false)],
    ],
    { endedAt: iso('17:00') },
  );
  expect(linesOf(logbook)).toMatchObject([
    { type: 'driving_start', minutes: 600 },
    { id: 'trip 1', minutes: null, struckBy: { isRemoval: true } },
    { id: 'trip 2', struckBy: { isRemoval: false } },
    { id: 'trip 4', struckBy: null, correction: { replacesId: 'trip 2' } },
  ]);
});
