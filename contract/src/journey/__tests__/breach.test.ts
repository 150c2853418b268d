import { expect, test } from 'vitest';
import { logbookOf, lostAt } from '../../../../test/support/logbooks';
import { judgeBreaches } from '../breach.rule';
import { DRIVING_PRESETS } from '../driving-presets';

const iso = minute => new Date(Date.UTC(2027, 0, 4) + minute * 60_000).toISOString();
const visits = (...times) => times.map(([from, to]) => [from && iso(from), iso(to)]);
const certain = minutes => ({ minutes, missing: null });
const possible = (minutes, untimedStops, since = null) => ({
  minutes,
  missing: { untimedStops, unrecordedSince: since === null ? null : iso(since) },
});
const ENDED = { endedAt: iso(400) };

test.each([
  ['a drive that the driver ended is certain', ENDED, {}, certain(400)],
  ['so is one past timed stops', { ...ENDED, visits: visits([100, 120]) }, {}, certain(380)],
  [
    'the way to an untimed stop may have been a wait there',
    { ...ENDED, visits: visits([118, 120], [null, 240]) },
    { untimedVisitIds: ['trip visit 0', 'trip visit 1'] },
    possible(398, 2),
  ],
  [
    'a certain breach counts only the known time',
    { ...ENDED, visits: visits([null, 50]) },
    { untimedVisitIds: ['trip visit 0'] },
    certain(350),
  ],
  ['silence proves no driving', { visits: visits([100, 120]) }, {}, possible(430, 0, 120)],
  ['nor does a cancellation', lostAt(iso(400)), {}, possible(400, 0, 0)],
  ['nor does the office’s end', ENDED, { unendedTripIds: ['trip'] }, possible(400, 0, 0)],
])('%s', (_, trip, doubts, breach) => {
  expect(
    judgeBreaches(
      logbookOf([[iso(0), 'driving_start']], trip),
      { untimedVisitIds: [], unendedTripIds: [], ...doubts },
      DRIVING_PRESETS.brazil,
      Date.parse(iso(450)),
    ),
  ).toMatchObject([breach]);
});
