import type { Delivery, DeliveryStatus, Item } from './delivery.schema';
import { deliveredQuantityOf } from './note.rule';
import { RESOLVING_OUTCOMES, type Note } from './note.schema';

/** A status, with the pending stops that were already tried told apart. */
export type StopStage = DeliveryStatus | 'attempted';

/** The one note that stands. Flagged notes and attempts are evidence only. */
export const resolvingNoteOf = ({ notes }: Pick<Delivery, 'notes'>): Note | undefined =>
  notes.find(note => note.flag === null && RESOLVING_OUTCOMES.some(each => each === note.outcome));

export const lastAttemptOf = ({
  notes,
  tripId,
}: Pick<Delivery, 'notes' | 'tripId'>): Note | undefined =>
  notes.filter(note => note.outcome === 'attempted' && note.tripId === tripId).pop();

export const stageOf = (delivery: Delivery): StopStage =>
  delivery.status === 'pending' && lastAttemptOf(delivery) ? 'attempted' : delivery.status;

// "In full" says nothing of goods that were edited without the driver's knowing.
const isWitnessed = (item: Item, { missedEdit, outcome, items }: Note): boolean =>
  !missedEdit || outcome === 'refused' || items.some(({ id }) => id === item.id);

/** The stop with its status and delivered quantities as its notes give them. */
export const withOutcome = (delivery: Delivery): Delivery => {
  const note = resolvingNoteOf(delivery);
  if (!note) return delivery;
  return {
    ...delivery,
    status: note.outcome as DeliveryStatus,
    invoices: delivery.invoices.map(invoice => ({
      ...invoice,
      items: invoice.items.map(item => ({
        ...item,
        deliveredQuantity: isWitnessed(item, note) ? deliveredQuantityOf(item, note) : null,
      })),
    })),
  };
};

/** Untried stops in sequence, then attempted ones by the longest wait, then resolved ones. */
export const inWorkingOrder = (deliveries: readonly Delivery[]): Delivery[] => {
  const attemptTime = (delivery: Delivery): number =>
    Date.parse(lastAttemptOf(delivery)?.createdAt ?? '');
  return [
    ...deliveries.filter(delivery => stageOf(delivery) === 'pending'),
    ...deliveries
      .filter(delivery => stageOf(delivery) === 'attempted')
      .sort((a, b) => attemptTime(a) - attemptTime(b)),
    ...deliveries.filter(delivery => delivery.status !== 'pending'),
  ];
};
