import { expect, test } from 'vitest';
import { arrivalOnOpening } from '../draft/draft-arrival.rule';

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
