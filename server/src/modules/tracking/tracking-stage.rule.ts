import { lateNoteOf, resolvingNoteOf, stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import type { TrackedStop } from './tracked-stop.query';

/** Where a stop stands, as far as it concerns its receiver. */
export type TrackingStage =
  | 'unplanned'
  | 'planned'
  | 'on_the_way'
  | 'attempted'
  | 'confirming'
  | 'cancelled'
  | Exclude<DeliveryStatus, 'pending'>;

export const trackingStageOf = (stop: TrackedStop): TrackingStage => {
  if (stop.status !== 'pending') return stop.status;
  if (lateNoteOf(stop)) return 'confirming';
  if (stop.returnReason === 'dropped') return 'cancelled';
  if (stop.tripStatus === 'available') return 'planned';
  if (stop.tripStatus !== 'in_progress') return 'unplanned';
  return stageOf(stop) === 'attempted' ? 'attempted' : 'on_the_way';
};

const SHOWN_AFTER_NOTE_MS = 24 * 3_600_000;

/** A link ends at its own time, or a day after its stop was resolved if that is sooner. */
export const linkEndOf = (expiresAt: string, stop: Pick<Delivery, 'notes'>): number => {
  const note = resolvingNoteOf(stop);
  return Math.min(
    Date.parse(expiresAt),
    note ? Date.parse(note.createdAt) + SHOWN_AFTER_NOTE_MS : Infinity,
  );
};
