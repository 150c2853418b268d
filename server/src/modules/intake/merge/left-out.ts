import type { Destination } from '../match.interface';
import {
  createListedTest,
  findSaid,
  isChangeable,
  isClosed,
  type Pairing,
  type Pairings,
} from '../pair-stops';
import type { PlanIndex } from '../plan-index';
import type { StoredStop } from '../stored-plan.interface';
import { forgetInvoice, takeOffInvoice, type Drafts } from './drafts';
import { kindOf } from './said';

interface Matched extends Pick<Pairings, 'isListed'> {
  index: PlanIndex;
  drafts: Drafts;
}

const drop = (drafts: Drafts, stored: StoredStop): void => {
  const draft = drafts.of(stored);
  draft.move = 'dropped';
  // So that it returns when the source lists it again.
  draft.said.tripId = null;
};

/**
 * Asks about each stop and invoice that the source once listed and now leaves out. What a person added
 * is not the source's to remove. Gives the stops that nobody has decided on.
 */
export const askAboutLeftOut = (
  destination: Destination,
  pairings: readonly Pairing[],
  { index, drafts, isListed }: Matched,
): string[] => {
  if (isClosed(destination)) return [];
  const { id, isWholeTrip, incoming } = destination;
  const undecided: string[] = [];

  const askAboutStop = (stored: StoredStop): void => {
    const leftOut = stored.invoices.filter(
      invoice => !isListed(invoice) && findSaid(stored.said.invoices, invoice),
    );
    const propose = drafts.proposeMove(stored, incoming.origin);
    if (!isListed(stored) && leftOut.length === stored.invoices.length) {
      const { isTaken, isSettled } = propose({
        field: 'stop',
        invoiceNumber: leftOut.map(({ number }) => number).join(', ') || undefined,
        from: stored.fields.addressText,
        question: 'missing',
      });
      if (isTaken) drop(drafts, stored);
      if (!isSettled) undecided.push(stored.id);
      return;
    }
    for (const invoice of leftOut) {
      const { number } = invoice;
      const { isTaken, isSettled } = propose({
        field: 'invoice',
        invoiceNumber: number,
        from: number,
        question: 'missing',
      });
      if (isSettled) (isTaken ? takeOffInvoice : forgetInvoice)(drafts.of(stored), invoice);
      else if (!isListed(stored)) undecided.push(stored.id);
    }
  };

  // An XML file is one invoice, and says nothing of the others at its stop.
  for (const { stop, stored } of pairings)
    if (stored && isChangeable(stored) && (isWholeTrip || kindOf(stop.origin) !== 'xml'))
      askAboutStop(stored);
  if (!isWholeTrip) return [];
  index
    .stopsEverOn(id)
    .filter(stored => stored.tripId === id && isChangeable(stored) && !isListed(stored))
    .filter(createListedTest(destination))
    .sort((a, b) => a.sequence - b.sequence)
    .forEach(askAboutStop);
  return [...new Set(undecided)];
};

/** A stop whose invoices have all gone elsewhere is no longer a visit. */
export const dropEmptiedStops = ({ drafts, isListed }: Matched): void => {
  for (const { stored, invoices, isEdited } of drafts.all.values())
    if (isEdited && invoices.length === 0 && !isListed(stored)) drop(drafts, stored);
};
