import { expect, test } from 'vitest';
import { PERIOD_PRESETS, periodBefore, periodOf, stepsOf } from '../period.rule';

const period = (from, to) => ({ from, to });

test.each([
  [period('2028-03-01', '2028-03-31'), period('2028-02-01', '2028-02-29')],
  [period('2026-01-01', '2026-12-31'), period('2025-01-01', '2025-12-31')],
  [period('2026-10-01', '2026-10-10'), period('2026-09-21', '2026-09-30')],
  [period('2026-10-26', '2026-10-26'), period('2026-10-25', '2026-10-25')],
])('%o is compared with %o', (asked, previous) => {
  expect(periodBefore(asked)).toEqual(previous);
});

test('a period is the last 30 days unless dates are given, in either order', () => {
  expect(periodOf({}, '2027-01-08')).toEqual(period('2026-12-10', '2027-01-08'));
  expect(periodOf(period('2026-05-09', '2026-05-02'), '2027-01-08')).toEqual(
    period('2026-05-02', '2026-05-09'),
  );
  expect(PERIOD_PRESETS.lastMonth('2027-03-31')).toEqual(period('2027-02-01', '2027-02-28'));
});

test('a long period is charted by month', () => {
  expect(stepsOf(period('2026-10-01', '2026-10-31'))).toHaveLength(31);
  expect(stepsOf(period('2026-09-15', '2027-01-02'))).toEqual([
    '2026-09-01',
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});
