import { expect, test } from 'vitest';
import { learnPace } from '../pace.rule';
import { situationOf } from '../situation.rule';
import { startTroubles, troublesOf } from '../timing.rule';

const at = (time: string) => `2027-01-08T${time}:00.000Z`;
const between = (from, to) => ({ from: at(from), to: at(to) });
const kmOut = (km: number) => ({ lat: km / 111.3195, lng: 0 });
const stop = (id, km, ...windows) => ({ id, name: id, ...kmOut(km), windows });

// A drive of 120 km takes two hours, and a stop 20 minutes.
const PACE = { slowness: 1, stopSeconds: 1200, straySeconds: 600, legSeconds: 600 };

const situationAt = (time, stops, facts = {}) =>
  situationOf(
    {
      stops,
      lastPlace: { at: at('08:00'), ...kmOut(0) },
      logged: null,
      history: { taps: [], notes: [] },
      points: [],
      pace: PACE,
      ...facts,
    },
    Date.parse(at(time)),
  );

const outlookAt = (...given) =>
  situationAt(...given).stops.map(
    ({ eta, noEtaReason }) => noEtaReason ?? `${eta.from.slice(11, 16)}–${eta.to.slice(11, 16)}`,
  );

const troublesAt = (time, ...given) =>
  troublesOf(situationAt(time, ...given), Date.parse(at(time))).map(({ kind, minutes }) => [
    kind,
    minutes,
  ]);

const seenAt = (km, ...times) => ({ points: times.map(time => ({ at: at(time), ...kmOut(km) })) });

const TWO = [stop('A', 120), stop('B', 240)];

test('a range widens along the trip, and never begins in the past', () => {
  expect(outlookAt('08:00', TWO)).toEqual(['09:30–10:30', '11:35–13:05']);
  expect(outlookAt('10:20', TWO)).toEqual(['10:20–10:50', '11:55–13:25']);
});

test('waiting for a window moves the stop and all that follow', () => {
  const split = stop('A', 120, between('07:00', '09:00'), between('14:00', '17:00'));
  expect(outlookAt('08:00', [split, TWO[1]])).toEqual(['14:00–14:15', '15:45–16:55']);
  expect(troublesAt('08:00', [split])).toEqual([]);
});

test('a queue and a meal push the later stops back', () => {
  expect(outlookAt('10:10', TWO, seenAt(120, '10:00', '10:02'))).toEqual([
    'arrived',
    '11:45–12:55',
  ]);
  expect(outlookAt('12:40', TWO, seenAt(120, '10:00', '10:02'))).toEqual([
    'arrived',
    '14:30–16:50',
  ]);
  const logged = { type: 'meal_break', at: at('08:00') };
  expect(outlookAt('08:10', [TWO[0]], { logged })).toEqual(['10:15–11:45']);
});

test('with too little to go on, it says what is missing', () => {
  const unpinned = { ...stop('X', 0), lat: null, lng: null };
  const logged = { type: 'rest', at: at('08:00') };
  expect(outlookAt('08:00', [TWO[0]], { lastPlace: null })).toEqual(['no_position']);
  expect(outlookAt('11:21', TWO)).toEqual(['old_position', 'old_position']);
  expect(outlookAt('10:01', [TWO[0]], { logged })).toEqual(['resting']);
  expect(outlookAt('08:00', [unpinned, TWO[0], stop('Z', 900)])).toEqual([
    'no_pin',
    '09:55–11:05',
    'too_far_ahead',
  ]);
});

test('one position near the next stop is no arrival, however long the phone is silent after it', () => {
  expect(situationAt('12:00', TWO, seenAt(120, '10:00')).atStop).toBeNull();
  expect(troublesAt('12:00', TWO, seenAt(120, '10:00'))).toEqual([]);
});

test('passing another stop is no arrival, but staying there makes it the first', () => {
  expect(situationAt('09:00', TWO, seenAt(240, '08:58', '09:00')).atStop).toBeNull();
  const { stops } = situationAt('09:00', TWO, seenAt(240, '08:56', '09:00'));
  expect(stops.map(({ deliveryId }) => deliveryId)).toEqual(['B', 'A']);
});

test('a window is at risk past five minutes, in doubt below, and met by arriving in time', () => {
  const closing = time => [stop('A', 120, between('07:00', time))];
  expect(troublesAt('08:00', closing('10:00'))).toEqual([]);
  expect(troublesAt('08:00', closing('09:55'))).toEqual([['window_at_risk', null]]);
  expect(troublesAt('08:00', closing('09:54'))).toEqual([['window_at_risk', 6]]);
  expect(troublesAt('12:00', closing('13:00'))).toEqual([['window_at_risk', null]]);
  expect(troublesAt('12:00', closing('11:30'))).toEqual([['window_missed', 30]]);
  expect(troublesAt('12:00', closing('11:30'), seenAt(120, '11:30', '11:32'))).toEqual([]);
  expect(troublesAt('12:00', closing('11:30'), seenAt(120, '11:40', '11:42'))).toEqual([
    ['window_missed', 10],
  ]);
});

test('a wait is long past an hour, and a start late past half an hour', () => {
  expect(troublesAt('11:00', TWO, seenAt(120, '10:00', '10:02'))).toEqual([]);
  expect(troublesAt('11:01', TWO, seenAt(120, '10:00', '10:02'))).toEqual([['long_wait', 61]]);
  const lateness = time =>
    startTroubles(at('08:00'), Date.parse(at(time))).map(each => each.minutes);
  expect(['08:30', '08:31'].map(lateness)).toEqual([[], [31]]);
});

test('a pace is learned from twenty stretches, whatever a lunch, a night or a double note adds', () => {
  const stretches = Array.from({ length: 30 }, (_, n) => ({
    legSeconds: 60 * n,
    seconds: 600 + 120 * n,
  }));
  const odd = [9000, 40_000, 5].map(seconds => ({ legSeconds: 900, seconds }));
  expect(learnPace(stretches.slice(0, 19))).toBeNull();
  expect(learnPace([...stretches, ...odd])).toMatchObject({ slowness: 2, stopSeconds: 600 });
});
