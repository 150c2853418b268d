import { expect, test } from 'vitest';
import { timelineOf } from '../timeline.rule';

const at = time => `2027-01-07T${time}:00.000Z`;

// A hundredth of a degree of latitude is 1,113 m.
const point = (time, hundredths) => ({ at: at(time), lat: hundredths / 100, lng: 0 });

test('records stand by the time of the tap, with the distance and the silences between them', () => {
  const trip = {
    id: 'trip',
    startedAt: at('08:00'),
    deliveries: [
      {
        notes: [
          { id: 'earlier', tripId: 'other', createdAt: at('07:00') },
          { id: 'note', tripId: 'trip', createdAt: at('08:40'), receivedAt: at('16:00') },
        ],
      },
    ],
    journeyEvents: [
      { id: 'meal', tripId: 'trip', driverId: 'd', type: 'meal_break', at: at('08:45') },
      { id: 'drive', tripId: 'trip', driverId: 'd', type: 'driving_start', at: at('09:30') },
    ],
    expenses: [{ id: 'toll', createdAt: at('10:00') }],
    advances: [],
    formerStops: [],
  };
  const track = [
    point('08:00', 0),
    point('08:30', 1),
    point('08:40', 2),
    point('08:44', 2.01),
    point('09:50', 3.01),
  ];
  expect(timelineOf(trip, track)).toMatchObject([
    { kind: 'started', metres: 0 },
    { id: 'note', metres: 2226 },
    { kind: 'silence', minutes: 66, metres: 0 },
    { id: 'meal', minutes: 45 },
    { id: 'drive' },
    { id: 'toll', metres: 1113 },
  ]);
});
