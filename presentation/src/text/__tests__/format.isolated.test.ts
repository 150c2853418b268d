import { afterEach, expect, test, vi } from 'vitest';
import { createFormat } from '../format';

afterEach(() => vi.useRealTimers());

test.each([
  ['2027-03-01T12:00Z', '2027-01-01T03:00Z', '01/01, 00:00'],
  ['2027-03-01T12:00Z', '2027-01-01T02:59Z', '31/12/2026, 23:59'],
  ['2027-01-01T02:00Z', '2026-06-01T12:00Z', '01/06, 09:00'],
  ['2027-01-01T02:00Z', '2027-01-02T12:00Z', '02/01/2027, 09:00'],
])('at %s, São Paulo reads %s as %s', (now, at, written) => {
  vi.setSystemTime(now);
  const format = createFormat({ language: 'pt', currency: 'BRL', timeZone: 'America/Sao_Paulo' });

  expect(format.dateTime(at)).toBe(written);
});

test('a phone names the year of a date from another year', () => {
  vi.setSystemTime('2027-03-01T12:00');
  const { dateTime } = createFormat({ language: 'es', currency: 'MXN' });

  expect([dateTime('2026-10-14T08:05'), dateTime('2027-02-14T08:05')]).toEqual([
    '14 oct 2026, 08:05',
    '14 feb, 08:05',
  ]);
});
