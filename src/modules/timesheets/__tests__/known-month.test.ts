import { calendarOf } from '@haulnote/contract/timesheets/month.rule';
import { expect, test } from 'vitest';
import { logbookOf, lostAt } from '../../../../test/support/logbooks';
import { isDayKnown, withRecentDays } from '../known-month.rule';

const noon = day => `2027-01-${day}T12:00:00.000Z`;

test('the days between an old copy of the month and the last two synced are not shown', () => {
  const unknownDays = (fetched, synced) =>
    calendarOf('2027-01', 'UTC')
      .filter(
        day => !isDayKnown(day, fetched && { fetchedAt: Date.parse(noon(fetched)) }, noon(synced)),
      )
      .map(({ day }) => Number(day.slice(8)));
  expect(unknownDays(10, 15)).toEqual([10, 11, 12, 13]);
  expect(unknownDays(14, 15)).toEqual([]);
  expect(unknownDays(undefined, '04')).toEqual([1, 2]);
});

test('an old copy dates a lost trip, but does not keep an ended one running', () => {
  const tripsOf = (old, recent) =>
    withRecentDays({ logbook: logbookOf([], old) }, logbookOf([], recent)).trips;
  expect(tripsOf({}, { endedAt: noon(11) })).toMatchObject([{ endedAt: noon(11) }]);
  expect(tripsOf(lostAt(noon(10)), lostAt(noon('01')))).toMatchObject([lostAt(noon(10))]);
});
