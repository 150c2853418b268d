import { mergeLogbooks } from '@haulnote/contract/journey/logbook-parts.rule';
import { LOGBOOK_MARGIN_MS, type Logbook } from '@haulnote/contract/journey/logbook.schema';
import type { Span } from '@haulnote/contract/timesheets/month.rule';
import type { MonthCopy } from './store/months.slice';

/** The month's copy is believed, except about a trip that was still running when it was fetched. */
export const withRecentDays = (copy: MonthCopy | undefined, recent: Logbook): Logbook => {
  if (!copy) return recent;
  const { logbook } = copy;
  const closed = logbook.trips.filter(
    ({ endedAt, losses }) => endedAt || losses.some(({ regainedAt }) => !regainedAt),
  );
  return mergeLogbooks([{ ...logbook, trips: closed }, recent, logbook]);
};

/** Whether the phone holds the whole day, between the month's copy and the days before the last sync. */
export const isDayKnown = (
  day: Span,
  copy: MonthCopy | undefined,
  lastSyncAt: string | null,
): boolean => {
  const unknownFrom = copy?.fetchedAt ?? -Infinity;
  const unknownTo = lastSyncAt ? Date.parse(lastSyncAt) - LOGBOOK_MARGIN_MS : Infinity;
  return Math.max(day.from, unknownFrom) >= Math.min(day.to, unknownTo);
};
