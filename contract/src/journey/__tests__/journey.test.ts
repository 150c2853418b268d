import { expect, test } from 'vitest';
import { checkJourneyTime, fitJourneyTime, pauseMinutes } from '../journey.rule';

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

test('rests and meal breaks pair with their own driver’s next driving start', () => {
  const events = [
    ['09:00', 'waiting'],
    ['10:00', 'meal_break'],
    ['10:20', 'driving_start', 'another driver'],
    ['10:40', 'rest'],
    ['11:05', 'driving_start'],
    ['11:30', 'driving_start'],
    ['12:00', 'rest'],
  ].map(([id, type, driverId = 'driver']) => ({ id, type, driverId, tripId: 'trip', at: iso(id) }));
  expect(Object.fromEntries(pauseMinutes(events))).toEqual({ '10:00': 65, '10:40': 25 });
});
