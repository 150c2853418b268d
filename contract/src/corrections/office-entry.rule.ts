import { findById } from '../core/find-by-id.util';
import type { Problems } from '../core/problem';
import {
  checkInvoiceResults,
  invoiceResultOf,
  isNothingDelivered,
} from '../deliveries/invoice-result.rule';
import type { DeliveredItem } from '../deliveries/note.schema';
import type { RevisionInvoice } from '../deliveries/revision.schema';
import { checkEndOdometer } from '../trips/trip.rule';
import type { OdometerEdit, OfficeEnd, OfficeNote } from './office-entry.schema';

// A form's time has no seconds.
const TOLERANCE_MS = 60_000;

const under = (field: string, problem: string | undefined): Problems =>
  problem ? { [field]: problem } : {};

/** What the office enters has happened, and not before its trip started. */
export const checkEnteredTime = (
  field: string,
  at: string,
  { startedAt, now }: { startedAt: string | null; now: number },
): Problems => {
  if (Date.parse(at) > now + TOLERANCE_MS) return { [field]: 'in_future' };
  // A start in the future comes from a phone with a wrong clock, and bounds nothing.
  const start = startedAt && Date.parse(startedAt) <= now ? Date.parse(startedAt) : -Infinity;
  return Date.parse(at) < start - TOLERANCE_MS ? { [field]: 'before_trip_start' } : {};
};

/** The driver's form makes a refusal of an invoice counted down to nothing, so the office cannot call it partial. */
export const problemOfPartialInvoice = (
  invoice: Pick<RevisionInvoice, 'id' | 'items'>,
  items: readonly DeliveredItem[],
): 'nothing_delivered' | undefined =>
  isNothingDelivered([invoice], { outcome: 'partial', items }) ? 'nothing_delivered' : undefined;

const checkSomethingDelivered = (
  invoices: readonly RevisionInvoice[],
  note: OfficeNote,
): Problems => {
  if (note.outcome !== 'partial') return {};
  const problems: Problems = isNothingDelivered(invoices, note)
    ? { outcome: 'nothing_delivered' }
    : {};
  note.invoices.forEach(({ id, outcome }, index) => {
    const invoice = outcome === 'partial' && findById(invoices, id);
    const problem = invoice && problemOfPartialInvoice(invoice, note.items);
    if (problem) problems[`invoices.${index}.outcome`] = problem;
  });
  return problems;
};

/** The office has no signature or photo to give, so it names the receiver and explains what fell short. */
export const checkOfficeNote = (
  invoices: readonly RevisionInvoice[],
  note: OfficeNote,
): Problems => {
  const isEachExplained =
    invoices.length > 0 &&
    invoices
      .map(invoice => invoiceResultOf(invoice, note))
      .every(({ outcome, occurrenceCode }) => outcome === 'delivered' || occurrenceCode);
  const needsOccurrence = note.outcome !== 'delivered' && !note.occurrenceCode && !isEachExplained;
  return {
    ...(needsOccurrence && { occurrenceCode: 'occurrence_required' }),
    ...(note.outcome !== 'refused' && !note.receiverName && { receiverName: 'required' }),
    ...checkSomethingDelivered(invoices, note),
    ...checkInvoiceResults(invoices, note),
  };
};

export const checkOfficeEnd = (
  start: OfficeEnd['end'],
  end: OfficeEnd['end'],
  now: number,
): Problems => ({
  ...checkEnteredTime('end.at', end.at, { startedAt: start.at, now }),
  ...under('end.odometer', checkEndOdometer(start.odometer, end.odometer).odometer),
});

export const checkReadings = ({ startOdometer, endOdometer }: OdometerEdit['to']): Problems =>
  under('to.endOdometer', checkEndOdometer(startOdometer, endOdometer ?? startOdometer).odometer);
