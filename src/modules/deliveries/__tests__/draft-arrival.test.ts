import { expect, test } from 'vitest';
import { arrivalOnOpening, arrivalOnSaving } from '../draft/draft-arrival.rule';

const at = (time: string) => `2027-01-08T${time}:00.000Z`;
const arrival = (time, arrivalSource = 'note') => ({ arrivedAt: at(time), arrivalSource });

test.each([
  ['a fresh form gives its opening', null, undefined, arrival('12:00')],
  ['a tap outranks a draft', at('09:00'), { arrival: arrival('11:30') }, arrival('09:00', 'tap')],
  ['a recent draft keeps its opening', null, { arrival: arrival('11:30') }, arrival('11:30')],
  ['an old draft starts again', null, { arrival: arrival('08:00') }, arrival('12:00')],
  [
    'an old signed draft does not',
    null,
    { arrival: arrival('08:00'), signature: {} },
    arrival('08:00'),
  ],
  [
    'a tap that was taken back leaves the draft',
    null,
    { arrival: arrival('11:30', 'tap') },
    arrival('12:00'),
  ],
])('%s', (_title, tappedAt, draft, expected) => {
  expect(arrivalOnOpening(tappedAt, draft, at('12:00'))).toEqual(expected);
});

test('a note saved with no signal takes its arrival from the positions that are still on the phone', () => {
  const door = { lat: -22.9, lng: -42.8 };
  const points = [
    { ...door, at: at('10:50') },
    { ...door, at: at('11:35') },
    { ...door, at: at('11:55') },
  ];
  const trip = { startedAt: at('08:00'), deliveries: [{ notes: [{ createdAt: at('11:00') }] }] };
  const saved = (opened, unsent) =>
    arrivalOnSaving(
      { arrival: opened, revision: door },
      { ...door, at: at('12:00') },
      trip,
      unsent,
    );
  expect(saved(arrival('11:59'), points)).toEqual(arrival('11:35', 'positions'));
  expect(saved(arrival('11:40', 'tap'), points)).toEqual(arrival('11:40', 'tap'));
  expect(saved(arrival('11:59'), [])).toEqual(arrival('11:59'));
});
