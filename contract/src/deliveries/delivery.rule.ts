import { LATE_NOTE_FLAGS } from '../trips/record.schema';
import type { Delivery, DeliveryStatus, Invoice } from './delivery.schema';
import { deliveredQuantityOf, invoiceResultOf } from './invoice-result.rule';
import { RESOLVING_OUTCOMES, type Note } from './note.schema';

/** A status, with the pending stops that were already tried, or that have a late note, told apart. */
export type StopStage = DeliveryStatus | 'attempted' | 'late_note';

/** The one note that stands. Flagged notes and attempts are evidence only. */
export const resolvingNoteOf = ({ notes }: Pick<Delivery, 'notes'>): Note | undefined =>
  notes.find(note => note.flag === null && RESOLVING_OUTCOMES.some(each => each === note.outcome));

export const lastAttemptOf = ({
  notes,
  tripId,
}: Pick<Delivery, 'notes' | 'tripId'>): Note | undefined =>
  notes.filter(note => note.outcome === 'attempted' && note.tripId === tripId).pop();

/** It would have resolved its stop, had the trip or the stop not been taken from its driver. */
export const isLateNote = ({ flag, outcome }: Pick<Note, 'flag' | 'outcome'>): boolean =>
  outcome !== 'attempted' && LATE_NOTE_FLAGS.some(late => late === flag);

/** The last late note of a stop that is still pending. An operator can make it stand. */
export const lateNoteOf = ({
  status,
  notes,
}: Pick<Delivery, 'status' | 'notes'>): Note | undefined =>
  status === 'pending' ? notes.filter(isLateNote).pop() : undefined;

export const stageOf = (delivery: Delivery): StopStage => {
  if (lateNoteOf(delivery)) return 'late_note';
  return delivery.status === 'pending' && lastAttemptOf(delivery) ? 'attempted' : delivery.status;
};

// "In full" says nothing of goods that were edited without the driver's knowing.
const isWitnessed = (itemId: string, { isRevisionLost, outcome, items }: Note): boolean =>
  outcome !== 'attempted' &&
  (!isRevisionLost || outcome === 'refused' || items.some(({ id }) => id === itemId));

/** The invoices that any of a stop's notes is about, with the results and quantities that it gives. */
export const invoicesOfNote = (stop: Pick<Delivery, 'id' | 'invoices'>, note: Note): Invoice[] =>
  (note.revision ?? stop).invoices.map(invoice => ({
    stubRequired: false,
    ...invoice,
    ...invoiceResultOf(invoice, note),
    ...(note.isRevisionLost && note.outcome !== 'refused' && { outcome: null }),
    deliveryId: stop.id,
    items: invoice.items.map(ordered => {
      const item = { ...ordered, invoiceId: invoice.id };
      const deliveredQuantity = isWitnessed(item.id, note) ? deliveredQuantityOf(item, note) : null;
      return { ...item, deliveredQuantity };
    }),
  }));

/** The stop as the note that stands gives it: that note's revision, status, results and quantities. */
export const withOutcome = (delivery: Delivery): Delivery => {
  const note = resolvingNoteOf(delivery);
  if (!note) return delivery;
  return {
    ...delivery,
    ...note.revision,
    customer: { ...delivery.customer, ...note.revision?.customer },
    status: note.outcome as DeliveryStatus,
    arrivedAt: note.arrivedAt ?? null,
    arrivalSource: note.arrivalSource ?? null,
    invoices: invoicesOfNote(delivery, note),
  };
};

/** Untried stops in sequence, attempted ones by the longest wait, those with a late note, then resolved ones. */
export const inWorkingOrder = (deliveries: readonly Delivery[]): Delivery[] => {
  const attemptTime = (delivery: Delivery): number =>
    Date.parse(lastAttemptOf(delivery)?.createdAt ?? '');
  return [
    ...deliveries.filter(delivery => stageOf(delivery) === 'pending'),
    ...deliveries
      .filter(delivery => stageOf(delivery) === 'attempted')
      .sort((a, b) => attemptTime(a) - attemptTime(b)),
    ...deliveries.filter(delivery => stageOf(delivery) === 'late_note'),
    ...deliveries.filter(delivery => delivery.status !== 'pending'),
  ];
};

/** A stop with a late note is never offered as the next one, and does not keep its trip from ending. */
export const needsVisit = (stop: Pick<Delivery, 'status' | 'notes'>): boolean =>
  stop.status === 'pending' && !lateNoteOf(stop);
