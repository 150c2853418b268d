import type { InvoiceToWrite } from '../../stops';
import { dayOf } from '../group-rows';
import type { IncomingInvoice } from '../intake.interface';
import type { ArrivingInvoice, Destination, Match, StopDraft } from '../match.interface';
import type { Propose } from './change-log';
import { forgetInvoice, type Drafts } from './drafts';
import { confirmByDigests } from './first-release';
import { mergeInvoice } from './merge-invoice';
import { fillStopFields, isSameAddress, mergeStopFields } from './merge-stop-fields';
import {
  isRepeatedInvoice,
  kindOf,
  recall,
  saidOfInvoice,
  saidOfVisit,
  unknownOfInvoice,
  yieldsTo,
  type InvoiceWord,
  type SaidInvoice,
  type SaidStop,
} from './said';
import { othersThan, wordOf } from './source-words';
import { stopOfValues } from './values';
import { findSaid, isErpAddition, type Pairing, type Pairings } from '../pair-stops';
import type { InvoiceCopy } from '../plan-index';

export interface Matching extends Pick<Match, 'knownPinOf'>, Pick<Pairings, 'copyOf'> {
  drafts: Drafts;
  destination: Destination;
}

/** Of an invoice that no source has listed on its stop. */
export const saidBefore = (invoice: InvoiceToWrite, { listedOn }: InvoiceCopy): SaidInvoice =>
  findSaid(listedOn?.said.invoices ?? [], invoice) ?? unknownOfInvoice(invoice);

/** `listedOn` is the stop for which the source lists it, if it was ever the source's. */
export const replaceInvoice = (
  draft: StopDraft,
  { invoice, said }: Required<ArrivingInvoice>,
  listedOn: StopDraft,
): void => {
  const before = findSaid(listedOn.said.invoices, invoice);
  draft.invoices = draft.invoices.map(each => (each.id === invoice.id ? invoice : each));
  listedOn.said.invoices = listedOn.said.invoices.map(each => (each === before ? said : each));
};

export const addInvoice = (draft: StopDraft, { invoice, said }: ArrivingInvoice): void => {
  draft.invoices = [...draft.invoices, invoice];
  draft.said.invoices = [...draft.said.invoices, said ?? saidOfInvoice(invoice)];
  draft.isEdited = true;
};

/** An invoice that a person took off stays off. It is offered again once the source has changed it. */
const offerAgain = (draft: StopDraft, given: IncomingInvoice, propose: Propose): void => {
  if (isRepeatedInvoice(findSaid(draft.said.invoices, given), given)) return;
  const { number, origin } = given;
  const { isTaken, isSettled } = propose({
    field: 'invoice',
    invoiceNumber: number,
    origin,
    to: number,
    question: 'conflict',
  });
  if (!isSettled) return;
  forgetInvoice(draft, given);
  if (isTaken) addInvoice(draft, { invoice: given });
  else draft.said.invoices = [...draft.said.invoices, saidOfInvoice(given)];
};

/** What the same kind of source last said of this invoice. */
export const wordOn = ({ invoices }: SaidStop, given: IncomingInvoice): InvoiceWord | undefined => {
  const said = findSaid(invoices, given);
  return said && wordOf(said, kindOf(given.origin));
};

/** What to hold the stop's own fields against. A stop that goes out again starts from the one before it. */
const recallSaid = (
  { copyOf, destination }: Matching,
  { stop, invoices }: Pairing,
  { stored, said }: StopDraft,
): SaidStop => {
  if (stored.digests)
    return confirmByDigests(said, stored.digests, stop, dayOf(destination.incoming.plannedStart));
  const earlier = said.kind
    ? undefined
    : invoices.map(copyOf).find(copy => copy?.stop === stored)?.listedOn?.said;
  return earlier
    ? { ...said, kind: earlier.kind, values: earlier.values, others: earlier.others }
    : said;
};

const mergeOwnFields = (
  matching: Matching,
  pairing: Pairing,
  draft: StopDraft,
  propose: Propose,
): void => {
  const { knownPinOf, copyOf, destination, drafts } = matching;
  const { stop, invoices } = pairing;
  const { stored } = draft;
  const said = recallSaid(matching, pairing, draft);
  draft.said = said;
  if (yieldsTo(said, stop)) {
    if (!isSameAddress(said.values.addressText ?? stored.fields.addressText, stop.addressText))
      drafts.warn('address_kept', stop.origin, 'addressText', stop.addressText);
    // A second time, a blank may be a person's doing.
    if (invoices.every(given => wordOn(said, given))) return;
    const filled = fillStopFields({ stop, stored, said }, propose);
    if (draft.isEdited) draft.fields = stopOfValues(filled);
    return;
  }

  const onlyAdds = isErpAddition(pairing, copyOf);
  const merged = mergeStopFields(
    { stop, stored, said, knownPin: knownPinOf(stop), onlyAdds },
    propose,
  );
  if (draft.isEdited) draft.fields = stopOfValues(merged.result);
  const others = othersThan(kindOf(stop.origin), said, {
    values: said.values,
    tripId: said.tripId,
  });
  const { tripId } = stored.said.kind ? recall(said, stop) : said;
  Object.assign(said, saidOfVisit(stop, destination.incoming), {
    values: merged.said,
    tripId,
    others,
  });
};

/** Merges the stop's own fields, and the invoices that it has. */
export const mergeContent = (
  matching: Matching,
  pairing: Pairing,
  draft: StopDraft,
  propose: Propose,
): void => {
  const { copyOf } = matching;
  const { invoices } = pairing;
  const { stored } = draft;
  mergeOwnFields(matching, pairing, draft, propose);
  for (const given of invoices) {
    const copy = copyOf(given);
    if (copy?.stop !== stored) continue;
    if (!copy.invoice) {
      offerAgain(draft, given, propose);
      continue;
    }
    const said = findSaid(draft.said.invoices, given) ?? saidBefore(copy.invoice, copy);
    const mergedInvoice = mergeInvoice(
      { said, stored: copy.invoice, given, isRest: stored.isRest },
      propose,
    );
    if (!draft.said.invoices.includes(said))
      draft.said.invoices = [...draft.said.invoices, mergedInvoice.said];
    replaceInvoice(draft, mergedInvoice, draft);
  }
};
