import { expect, test } from 'vitest';
import { changesOfTroubles } from '../trouble-changes.rule';

const troubleOf = (kind, minutes, dueAt = '2027-01-18T12:00:00.000Z') => ({
  tripId: 'trip',
  driverId: 'driver',
  deliveryId: 'stop',
  kind,
  minutes,
  context: { dueAt },
});

const LATER = '2027-01-18T12:03:00.000Z';

test.each([
  ['an estimate that drifts by 4 minutes', 'window_at_risk', [24], []],
  ['an estimate that drifts by 5', 'window_at_risk', [15], ['measured']],
  ['an estimate against another deadline', 'window_at_risk', [17, LATER], ['measured']],
  ['a miss that is a minute older', 'window_missed', [21], ['measured']],
  ['a doubt', 'window_at_risk', [null], []],
  ['a doubt about another deadline', 'window_at_risk', [null, LATER], ['endedIds']],
])('%s', (_, kind, found, written) => {
  const changes = changesOfTroubles(
    [{ ...troubleOf(kind, 20), id: 'stored' }],
    [troubleOf(kind, ...found)],
  );
  expect(Object.keys(changes).filter(list => changes[list].length > 0)).toEqual(written);
});
