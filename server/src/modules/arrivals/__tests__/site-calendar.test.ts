import { createSiteCalendar, reachableWindows } from '@haulnote/contract/arrivals/window.rule';
import { expect, test } from 'vitest';

test('hours that a trip cannot reach on Friday give way to Monday’s, across a change of the clocks', () => {
  const calendar = createSiteCalendar('2027-03-26T14:00:00Z', 'Europe/Madrid');
  const hours = [{ days: [1, 2, 3, 4, 5], from: '08:00', to: '17:00' }];
  const reachedAt = at => reachableWindows(calendar, hours, Date.parse(at));

  expect(reachedAt('2027-03-26T15:00:00Z')).toEqual([
    { from: '2027-03-26T07:00:00.000Z', to: '2027-03-26T16:00:00.000Z' },
  ]);
  expect(reachedAt('2027-03-26T17:00:00Z')).toEqual([
    { from: '2027-03-29T06:00:00.000Z', to: '2027-03-29T15:00:00.000Z' },
  ]);
});
