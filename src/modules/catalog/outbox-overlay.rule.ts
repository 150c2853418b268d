import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { Trip, TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { OutboxItem } from '../../store/outbox/outbox.interface';
import { kindOf } from '../../store/outbox/outbox.rule';
import type { ShowContext } from '../../store/outbox/record-kind.interface';

const groupPartsByRecord = (items: readonly OutboxItem[]): Map<string, OutboxItem[]> => {
  const groups = new Map<string, OutboxItem[]>();
  for (const item of items) {
    const recordId = kindOf(item).partOf?.(item);
    if (recordId) groups.set(recordId, [...(groups.get(recordId) ?? []), item]);
  }
  return groups;
};

export const summaryWithOutbox = <Summary extends TripSummary>(
  summary: Summary,
  items: readonly OutboxItem[],
): Summary =>
  items.reduce((shown, item) => {
    const changes = kindOf(item).showInSummary?.(shown, item);
    return changes ? { ...shown, ...changes } : shown;
  }, summary);

/** The server's copy of a trip with its outbox items laid over it, in the order of saving. */
export const tripWithOutbox = (
  trip: Trip,
  items: readonly OutboxItem[],
  context: Omit<ShowContext, 'parts'>,
): Trip => {
  if (items.length === 0) return trip;
  const partsByRecord = groupPartsByRecord(items);
  const shown = { ...summaryWithOutbox(trip, items) };
  for (const item of items) {
    const parts = partsByRecord.get(item.id) ?? [];
    Object.assign(shown, kindOf(item).showInTrip?.(shown, item, { ...context, parts }));
  }
  return {
    ...shown,
    deliveryCount: shown.deliveries.length,
    departedCount: (trip.departedCount ?? 0) + trip.deliveries.length - shown.deliveries.length,
    resolvedCount: shown.deliveries.filter(isResolved).length,
  };
};
