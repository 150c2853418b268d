import { randomUUID } from 'node:crypto';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';

/**
 * October 2026 for a driver in Madrid, whose clocks go back from 03:00 to 02:00 on the 25th.
 * Each time is written with its offset, so that no product code converts it.
 */
export const workOctober = async ({ driver, admin, addTrip, changeTrip }) => {
  const iso = time => new Date(`2026-${time.replace(' ', 'T')}:00`).toISOString();
  const work = async (events, { end = Object.keys(events).at(-1) } = {}) => {
    const [start] = Object.keys(events);
    const trip = await addTrip({ stops: 0 });
    await changeTrip(trip, { createdAt: iso(start) });
    await driver.start(trip, { at: iso(start) });
    const ids = [];
    for (const [time, type] of Object.entries(events))
      ids.push((await driver.log(trip, { type, at: iso(time) })).id);
    await driver.end(trip, { at: iso(end) });
    return { trip, ids };
  };

  await work({ '09-30 21:00+02': 'driving_start', '10-01 01:30+02': 'driving_end' });
  const longDay = await work({
    '10-05 06:00+02': 'loading',
    '10-05 07:00+02': 'driving_start',
    '10-05 11:00+02': 'waiting',
    '10-05 12:15+02': 'meal_break',
    '10-05 13:15+02': 'driving_start',
    '10-05 15:00+02': 'rest',
    '10-05 15:20+02': 'driving_start',
    '10-05 17:00+02': 'driving_end',
  });
  await admin.call(correctLogbook, {
    params: driver,
    body: {
      id: randomUUID(),
      tripId: longDay.trip.id,
      replacesId: longDay.ids.at(-1),
      type: 'driving_end',
      at: iso('10-05 17:30+02'),
      reason: 'Took the truck to the workshop',
    },
  });
  // The driver forgets to end the day, and ends the trip next morning.
  const forgotten = await work(
    { '10-14 08:00+02': 'loading', '10-14 09:00+02': 'driving_start' },
    { end: '10-15 07:00+02' },
  );
  await work({
    '10-24 21:00+02': 'driving_start',
    '10-25 01:00+02': 'meal_break',
    '10-25 01:45+02': 'driving_start',
    '10-25 04:30+01': 'unloading',
    '10-25 06:00+01': 'driving_end',
  });
  await work({ '10-31 20:00+01': 'driving_start', '11-01 00:40+01': 'driving_end' });
  return { forgottenTrip: forgotten.trip };
};
