import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { Outcome } from '@haulnote/contract/deliveries/note.schema';
import type { InvoiceProof } from '../proof';
import type { OcorenOccurrence } from './ocoren.writer';

const DELIVERED = '01';
const REDELIVERED = '24';
const RETURNED = '25';

const REMARKS: Record<Outcome, OcorenOccurrence['remark']> = {
  delivered: '00',
  attempted: '00',
  refused: '01',
  partial: '02',
};

/** Its `at` is an instant. */
export interface Occurrence extends OcorenOccurrence {
  /** The same in every pack. */
  key: string;
}

type VisitNote = InvoiceProof['visits'][number]['note'] & { timeZone: string };

/** A note that replaces another of the same stop, day and outcome tells the shipper nothing new. */
const keyOf = ({ id, deliveryId, outcome, createdAt, timeZone }: VisitNote): string =>
  outcome === 'attempted'
    ? id
    : `${deliveryId} ${toWallTime(createdAt, timeZone).slice(0, 10)} ${outcome}`;

/** Goods that come back are only a part of their invoice once the receiver has kept some. */
const refusalRemarkAfter = (earlier: readonly VisitNote[]): OcorenOccurrence['remark'] =>
  earlier.some(({ outcome }) => outcome === 'partial' || outcome === 'delivered')
    ? REMARKS.partial
    : REMARKS.refused;

const occurrencesOfNote = (note: VisitNote, earlier: readonly VisitNote[]): Occurrence[] => {
  const { outcome, occurrenceCode, occurrenceLabel, receiverName, createdAt: at } = note;
  const remark = outcome === 'refused' ? refusalRemarkAfter(earlier) : REMARKS[outcome];
  const occurrences: Occurrence[] = [];
  if (occurrenceCode || outcome !== 'delivered')
    occurrences.push({
      key: `${keyOf(note)} ${occurrenceCode}`,
      at,
      remark,
      code: occurrenceCode ?? '',
      text: occurrenceLabel ?? '',
    });
  if (outcome === 'delivered') {
    const cameBack = earlier.some(
      visit => visit.outcome !== 'delivered' && visit.tripId !== note.tripId,
    );
    const code = cameBack ? REDELIVERED : DELIVERED;
    occurrences.push({ key: keyOf(note), at, remark, code, text: receiverName ?? '' });
  }
  return occurrences;
};

/** All that a shipper is told of one invoice, oldest first. */
export const occurrencesOf = (
  { visits }: InvoiceProof,
  returnedAt: string | null,
): Occurrence[] => {
  const notes = visits
    .map(({ note, timeZone = 'UTC' }) => ({ ...note, timeZone }))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const occurrences = notes.flatMap((note, index) =>
    occurrencesOfNote(note, notes.slice(0, index)),
  );
  if (!returnedAt) return occurrences;
  // A shipper may send the same invoice again after it came back.
  const remark = refusalRemarkAfter(
    notes.filter(({ createdAt }) => Date.parse(createdAt) <= Date.parse(returnedAt)),
  );
  return [
    ...occurrences,
    { key: `returned ${returnedAt}`, at: returnedAt, remark, code: RETURNED, text: '' },
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
};
