import { expect, test } from 'vitest';
import { doubtsAbout, lastKnownOdometer } from '../doubt.rule';

const NOW = Date.parse('2027-01-08T02:00:00Z');
const RUNNING = {
  startedAt: '2027-01-04T11:00:00Z',
  endedAt: null,
  startOdometer: 12_000,
  endOdometer: null,
};
const ENDED = { ...RUNNING, endedAt: '2027-01-04T20:00:00Z', endOdometer: 12_300 };

test.each([
  ['2027-01-04', 12_104, RUNNING, []],
  ['2027-01-01', 12_000, RUNNING, []],
  ['2027-01-07', 15_000, RUNNING, []],
  ['2027-01-08', null, ENDED, []],
  ['2019-01-04', 104, RUNNING, ['date', 'odometer']],
  ['2072-01-04', 12_104, RUNNING, ['date']],
  ['2027-01-04', 121_040, RUNNING, ['odometer']],
  ['2027-01-04', 12_400, ENDED, ['odometer']],
  ['2019-01-04', 104, {}, ['date']],
])(
  'an expense of %s at %s km is doubted where it strays from its trip',
  (date, odometer, trip, doubts) => {
    expect(doubtsAbout({ date, odometer }, trip, NOW)).toEqual(doubts);
  },
);

test('an unlikely reading is not offered as the last one', () => {
  const expenses = [12_104, 104, 121_040].map(odometer => ({ odometer, date: '2027-01-04' }));
  expect(lastKnownOdometer({ ...RUNNING, expenses })).toBe(12_104);
});
