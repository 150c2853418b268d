import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logbookOf, lostAt } from '../../../../test/support/logbooks';
import { readDrivingClocks } from '../driving-clock.rule';
import { DRIVING_PRESETS } from '../driving-presets';
import { JOURNEY_TYPES } from '../journey.schema';
import { mergeLogbooks } from '../logbook-parts.rule';
import { ACTIVITIES } from '../logbook.rule';

const at = minute => Date.UTC(2027, 0, 4) + minute * 60_000;
const iso = minute => new Date(at(minute)).toISOString();
const lengthOf = steps => steps.reduce((sum, [, minutes]) => sum + minutes, 0);
const [drive, rest, wait] = ['driving_start', 'rest', 'waiting'].map(type => minutes => [
  type,
  minutes,
]);

const tripOf = (steps, from = 0, fields = {}) =>
  logbookOf(
    steps.map(([type], index) => [iso(from + lengthOf(steps.slice(0, index))), type]),
    { id: `from ${from}`, ...fields },
  );
const readTrips = (rules, trips, minute) =>
  readDrivingClocks(mergeLogbooks(trips), DRIVING_PRESETS[rules], at(minute));
const read = (rules, steps) => readTrips(rules, [tripOf(steps)], lengthOf(steps));
const usedOf = ({ gauges }) => Object.fromEntries(gauges.map(g => [g.rule, g.usedMinutes]));
const breachesOf = ({ breaches }) => breaches.map(({ rule, minutes }) => `${rule} ${minutes}`);

test.each([
  ['brazil', 'exactly the limit is no breach', [drive(330)], []],
  ['brazil', 'a minute more is', [drive(331)], ['break 331']],
  ['brazil', 'the break may be split', [drive(200), rest(10), drive(99), rest(20), drive(99)], []],
  ['brazil', 'waiting is no break', [drive(300), wait(60), drive(40)], ['break 340']],
  ['brazil', 'waiting is work', [drive(300), wait(301)], ['daily_work 601']],
  ['brazil', '11 h of rest begin a new day', [wait(600), rest(660), wait(600)], []],
  [
    'brazil',
    'broken rest does not',
    [wait(590), rest(400), wait(5), rest(400), wait(6)],
    ['daily_work 601'],
  ],
  ['eu', '15 then 30 make a break', [drive(99), rest(15), drive(99), rest(30), drive(99)], []],
  ['eu', '30 then 15 do not', [drive(99), rest(30), drive(99), rest(15), drive(99)], ['break 297']],
  [
    'eu',
    'the day holds 9 h of driving',
    [drive(270), rest(45), drive(270), rest(45), drive(1)],
    ['daily_driving 541'],
  ],
  [
    'us',
    'any 30 minutes off the wheel are a break',
    [drive(480), wait(20), rest(10), drive(60)],
    [],
  ],
  [
    'us',
    'but not in pieces',
    [drive(400), rest(20), drive(70), rest(20), drive(20)],
    ['break 490'],
  ],
  ['us', 'work may go on after 14 h', [drive(60), wait(900)], []],
  ['us', 'driving may not', [drive(60), rest(500), wait(300), drive(5)], ['duty_window 865']],
])('%s: %s', (rules, _, steps, breaches) => {
  expect(breachesOf(read(rules, steps))).toEqual(breaches);
});

test('the clocks say when a break is due, and when the break and the rest are complete', () => {
  expect(read('eu', [drive(100)])).toMatchObject({
    gauges: [{ dueAt: at(270) }, { dueAt: at(540) }],
    breakCompleteAt: null,
  });
  expect(read('eu', [drive(100), rest(20), drive(30), ['meal_break', 5], rest(5)])).toMatchObject({
    gauges: [{ dueAt: null, usedMinutes: 130 }, { dueAt: null }],
    breakCompleteAt: at(180),
    restCompleteAt: at(810),
  });
});

test('driving adds up across trips, and stops where a trip ended or was cancelled', () => {
  const ended = tripOf([drive(200)], 0, { endedAt: iso(200) });
  expect(readTrips('brazil', [tripOf([drive(140)], 210), ended], 350).breaches).toMatchObject([
    { rule: 'break', minutes: 340, at: at(340), tripId: 'from 210' },
  ]);
  const cancelled = tripOf([drive(20), wait(5), drive(0)], 0, lostAt(iso(100)));
  expect(usedOf(readTrips('brazil', [cancelled], 600))).toEqual({ break: 0, daily_work: 100 });
});

const anyRules = fc.constantFrom('brazil', 'eu', 'us');
const anySteps = fc.array(
  fc.tuple(
    fc.oneof(fc.constant('driving_start'), fc.constantFrom(...JOURNEY_TYPES)),
    fc.oneof(
      fc.integer({ min: 1, max: 50 }),
      fc.integer({ min: 1, max: 700 }),
      fc.constantFrom(15, 30, 45, 600, 660),
    ),
  ),
  { minLength: 1, maxLength: 12 },
);

// The laws again, as patterns over one letter a minute: d(riving), w(orking) or r(esting).
const BREAKS = { brazil: /^(?:[dw]*r){30}/, eu: /r{45}|r{15}[dw].*?r{30}/, us: /[rw]{30}/ };
const DAILY_RESTS = { brazil: /(?<!r)r{660,}/, eu: /(?<!r)r{660,}/, us: /(?<!r)r{600,}/ };

const sinceLastBreak = (rules, minutes) => {
  const stint = minutes.replace(/^[^d]*/, '');
  const found = BREAKS[rules].exec(stint);
  return found ? sinceLastBreak(rules, stint.slice(found.index + found[0].length)) : stint;
};

test('the clocks agree with a count made minute by minute', () => {
  fc.assert(
    fc.property(anyRules, anySteps, (rules, steps) => {
      const minutes = steps.map(([type, length]) => ACTIVITIES[type][0].repeat(length)).join('');
      const day = minutes.split(DAILY_RESTS[rules]).at(-1).replace(/^r+/, '');
      expect({
        break: sinceLastBreak(rules, minutes).replace(/[^d]/g, '').length,
        daily_driving: day.replace(/[^d]/g, '').length,
        daily_work: day.replace(/r/g, '').length,
        duty_window: day.length,
      }).toMatchObject(usedOf(read(rules, steps)));
    }),
    { numRuns: 500 },
  );
});

test('driving on breaches a limit just after the time that was announced, and only once', () => {
  fc.assert(
    fc.property(anyRules, anySteps, (rules, earlier) => {
      const steps = [...earlier, drive(1)];
      for (const { rule, dueAt } of read(rules, steps).gauges) {
        if (dueAt < at(lengthOf(steps))) continue;
        const standingAt = now =>
          readDrivingClocks(tripOf(steps), DRIVING_PRESETS[rules], now).breaches.filter(
            breach => breach.rule === rule && breach.until === Infinity,
          );
        expect(standingAt(dueAt)).toEqual([]);
        expect(standingAt(dueAt + 1)).toMatchObject([{ at: dueAt }]);
        expect(standingAt(dueAt + 1e8)).toMatchObject([{ at: dueAt }]);
      }
    }),
  );
});

test('neither the order of arrival nor a change of trip moves a clock', () => {
  fc.assert(
    fc.property(anyRules, anySteps, anySteps, (rules, first, second) => {
      const cut = lengthOf(first);
      const trips = [tripOf(second, cut), tripOf(first, 0, { endedAt: iso(cut) })];
      trips.forEach(trip => trip.events.reverse());
      const apart = readTrips(rules, trips, cut + lengthOf(second));
      const together = read(rules, [...first, ...second]);
      expect([apart.gauges, breachesOf(apart)]).toEqual([together.gauges, breachesOf(together)]);
    }),
  );
});
