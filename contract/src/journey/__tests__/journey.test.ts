import { expect, test } from 'vitest';
import { checkJourneyTime, fitJourneyTime } from '../journey.rule';

const iso = time => new Date(`2027-01-04T${time}Z`).toISOString();
const at = time => Date.parse(iso(time));
const LIMITS = [at('08:00:40'), at('12:00:10')];

test('an event’s time lies between the trip’s start and now, to the minute', () => {
  expect(checkJourneyTime(at('07:59'), ...LIMITS)).toEqual({ at: 'before_trip_start' });
  expect(checkJourneyTime(at('12:01'), ...LIMITS)).toEqual({ at: 'in_future' });
  expect(checkJourneyTime(at('08:00'), ...LIMITS)).toEqual({});
  expect(fitJourneyTime(at('08:00'), ...LIMITS)).toBe(iso('08:00:40'));
  expect(fitJourneyTime(at('12:00:55'), ...LIMITS)).toBe(iso('12:00:10'));
});

test('an event picked at the minute of a tapped break lands after it', () => {
  const entries = [{ from: at('11:30:50') }, { from: at('12:00:05') }];
  expect(fitJourneyTime(at('12:00'), ...LIMITS, entries)).toBe(iso('12:00:05.001'));
  expect(fitJourneyTime(at('11:30'), ...LIMITS, entries)).toBe(iso('11:30:50.001'));
  expect(fitJourneyTime(at('11:59'), ...LIMITS, entries)).toBe(iso('11:59'));
});
