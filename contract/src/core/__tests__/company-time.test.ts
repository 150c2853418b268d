import { expect, test } from 'vitest';
import { fromWallTime, toWallTime } from '../company-time.util';

test.each([
  ['America/Sao_Paulo', '2027-01-01T00:00', '2027-01-01T03:00:00.000Z'],
  ['Asia/Kathmandu', '2027-03-01T05:44', '2027-02-28T23:59:00.000Z'],
  ['Europe/Madrid', '2027-03-28T03:00', '2027-03-28T01:00:00.000Z'],
  ['Europe/Madrid', '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
  ['Europe/Madrid', '2027-10-31T15:00', '2027-10-31T14:00:00.000Z'],
])('in %s the clocks first show %s at %s', (zone, wallTime, instant) => {
  expect(fromWallTime(wallTime, zone)).toBe(instant);
  expect(toWallTime(instant, zone)).toBe(wallTime);
});

test.each([
  ['America/Santiago', '2026-09-06T00:00', '2026-09-06T04:00:00.000Z'],
  ['America/Sao_Paulo', '2027-01-01T08:00:30', '2027-01-01T11:00:30.000Z'],
])('a skipped midnight and seconds are read too: %s %s', (zone, wallTime, instant) => {
  expect(fromWallTime(wallTime, zone)).toBe(instant);
});
