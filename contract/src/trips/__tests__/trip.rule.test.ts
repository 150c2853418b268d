import { expect, test } from 'vitest';
import { checkEndOdometer, clockErrorMinutes, needsDistanceConfirmation } from '../trip.rule';

test('the final reading may equal the first, and more than 2,000 km needs confirming', () => {
  expect([11_999, 12_000].map(end => checkEndOdometer(12_000, end))).toEqual([
    { odometer: 'odometer_below_start:12000' },
    {},
  ]);
  expect([14_000, 14_001].map(end => needsDistanceConfirmation(12_000, end))).toEqual([
    false,
    true,
  ]);
});

const at = time => `2027-01-07T${time}:00Z`;

test.each([
  ['a record synced six hours late', { recordedAt: at('10:00'), phoneTime: at('16:00') }, null],
  ['a record from the future', { recordedAt: at('17:00') }, 60],
  ['a record older than its trip', { recordedAt: at('06:00') }, -120],
  [
    'a slow clock that only the sending time reveals',
    { recordedAt: at('15:00'), phoneTime: at('15:00') },
    -60,
  ],
])('the clock is judged rightly for %s', (_, evidence, minutes) => {
  expect(
    clockErrorMinutes({ tripCreatedAt: at('08:00'), receivedAt: at('16:00'), ...evidence }),
  ).toBe(minutes);
});
