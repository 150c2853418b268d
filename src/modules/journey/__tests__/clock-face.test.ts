import { readDrivingClocks } from '@haulnote/contract/journey/driving-clock.rule';
import { DRIVING_PRESETS } from '@haulnote/contract/journey/driving-presets';
import { expect, test } from 'vitest';
import { logbookOf } from '../../../../test/support/logbooks';
import { adviceOf } from '../clock-face.rule';

const ms = minute => minute * 60_000;

test.each([
  [{}, 10, 'notDrivingHint', 'neutral', 10],
  [{ 0: 'driving_start' }, 100, 'due.break', 'neutral', 330],
  [{ 0: 'driving_start' }, 300, 'due.break', 'occurrence', 330],
  [{ 0: 'driving_start' }, 340, 'over.break', 'failed', 330],
  [{ 0: 'waiting', 500: 'driving_start' }, 510, 'due.day', 'neutral', 600],
  [{ 0: 'driving_start', 60: 'unloading' }, 70, 'notABreak', 'neutral', 70],
  [{ 0: 'driving_start', 60: 'rest' }, 70, 'until.break', 'action', 90],
  [{ 0: 'driving_start', 60: 'rest' }, 95, 'done.break', 'done', 90],
  [{ 0: 'waiting', 600: 'rest' }, 700, 'until.day', 'action', 1260],
  [{ 0: 'waiting', 600: 'rest' }, 1300, 'done.day', 'done', 1260],
])('after %o, minute %i reads %s', (events, minute, key, tone, at) => {
  const logbook = logbookOf(
    Object.entries(events).map(([from, type]) => [new Date(ms(from)).toISOString(), type]),
  );
  const clocks = readDrivingClocks(logbook, DRIVING_PRESETS.brazil, ms(minute));
  expect(adviceOf(clocks, ms(minute))).toEqual({ key, tone, at: ms(at) });
});
