import { expect, test } from 'vitest';
import { arrivalOfNote } from '../arrival.rule';
import { periodsOnWeekday } from '../hours.rule';
import { chosenStopIdOf, tappedArrivalOf } from '../tap.rule';

const at = (minute: number) => new Date(Date.UTC(2027, 0, 8, 8, minute)).toISOString();

/** As in "arrived A, note B". Stops with the same first letter share a site. */
const historyOf = (story: string) => {
  const steps = story.split(', ').map((step, minute) => {
    const [type, deliveryId] = step.split(' ');
    return { id: step, type, deliveryId, siteId: deliveryId[0], at: at(minute) };
  });
  return {
    taps: steps.filter(({ type }) => type !== 'note'),
    notes: steps.filter(({ type }) => type === 'note'),
  };
};

test.each([
  ['arrived A', 'A', 'A'],
  ['arrived A, not_arrived A', undefined, undefined],
  ['arrived A, arrived A, not_arrived A', undefined, undefined],
  ['arrived A, arrived B, not_arrived B', 'A', 'A'],
  ['arrived A, note A, arrived B, not_arrived B', undefined, undefined],
  ['arrived A, note A, arrived A', 'A', 'A'],
  ['arrived A, note B', undefined, undefined],
  ['arrived A, note A2', 'A', 'A'],
  ['arrived A, next C', 'A', 'C'],
  ['next C, arrived A, note A', undefined, 'C'],
  ['next C, next D, note D', undefined, undefined],
])('after "%s" the driver is at %s, and %s is next', (story, arrivedId, nextId) => {
  const history = historyOf(story);
  expect([tappedArrivalOf(history)?.deliveryId, chosenStopIdOf(history)]).toEqual([
    arrivedId,
    nextId,
  ]);
});

const metresOut = (metres: number) => ({ lat: metres / 111_320, lng: 0 });
const seen = (...points) =>
  points.map(([minute, metres]) => ({ at: at(minute), ...metresOut(metres) }));
const opened = (minute: number) => ({ arrivedAt: at(minute), arrivalSource: 'note' });

test.each([
  ['a tap outranks positions', { arrivedAt: at(30) }, seen([20, 0]), [30, 'tap']],
  [
    'positions outrank a later opening',
    opened(50),
    seen([15, 400], [20, 150], [30, 400]),
    [20, 'positions'],
  ],
  ['a tap before a drive is no arrival', { arrivedAt: at(30) }, seen([31, 5000]), null],
  ['a leap within a minute is no drive', { arrivedAt: at(30) }, seen([59, 5000]), [30, 'tap']],
  ['only the last stay counts', {}, seen([15, 0], [20, 900], [40, 0]), [40, 'positions']],
  ['the opening outranks later positions', opened(50), seen([55, 0]), [50, 'note']],
  ['a form opened on the way is no arrival', opened(20), seen([30, 2000]), null],
  ['nor is one opened before the previous note', opened(5), [], null],
  ['nor a time after the note', { arrivedAt: at(61) }, [], null],
  [
    'nor a halt where a note was written, far from the pin',
    metresOut(3000),
    seen([20, 3000]),
    null,
  ],
])('%s', (_title, sent, points, expected) => {
  const note = { createdAt: at(60), ...metresOut(0), ...sent };
  expect(arrivalOfNote(note, { pin: metresOut(0), setOutAt: at(10), points })).toEqual(
    expected && { arrivedAt: at(expected[0]), arrivalSource: expected[1] },
  );
});

test('a weekday has its own periods and the one that runs on from the night before', () => {
  const hours = [
    { days: [0], from: '14:00', to: '00:00' },
    { days: [0], from: '08:00', to: '12:00' },
    { days: [6], from: '22:00', to: '04:00' },
  ];
  const openingsOn = weekday => periodsOnWeekday(hours, weekday).map(({ from }) => from);
  expect([6, 0, 1].map(openingsOn)).toEqual([['22:00'], ['22:00', '08:00', '14:00'], []]);
});
