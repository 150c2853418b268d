import { dayOf } from './group-rows';
import type { IncomingInvoice, IncomingStop } from './intake.interface';
import type { ArrivingInvoice, Destination, StopDraft, StopMatch } from './match.interface';
import type { Decision } from './merge/change-log';
import { newDraftOf, takeOffInvoice } from './merge/drafts';
import {
  addInvoice,
  mergeContent,
  replaceInvoice,
  saidBefore,
  wordOn,
  type Matching,
} from './merge/merge-stop';
import { mergeInvoice } from './merge/merge-invoice';
import { isSameJson, saidOfInvoice, saidOfStop, yieldsTo, type SaidStop } from './merge/said';
import { valuesOfStop } from './merge/values';
import { findSaid, isBoundFor, isChangeable, type Pairing } from './pair-stops';
import type { InvoiceCopy } from './plan-index';
import type { StoredStop } from './stored-plan.interface';

/** Goods on a truck that has left, and a stop that a person placed, move only if an operator agrees. */
const proposeMove = (
  { drafts, destination }: Matching,
  from: StoredStop,
  stop: IncomingStop,
  invoice?: IncomingInvoice,
): Decision => {
  const isPlanned = from.tripStatus === 'available' || from.tripStatus === 'in_progress';
  const wasPlacedBySource = from.digests
    ? from.tripIds.length === 1
    : [from.said, ...Object.values(from.said.others ?? {})].some(
        word => word?.tripId === from.tripId,
      );
  const isAnotherTrip = destination.isNamed && from.tripId !== destination.id;
  const isPersons =
    (isAnotherTrip && !wasPlacedBySource) || (invoice && !findSaid(from.said.invoices, invoice));
  const placeOf = ({ customer, addressText }: StoredStop['fields']): string =>
    `${customer.name}, ${addressText}`;
  return drafts.proposeMove(
    from,
    (invoice ?? stop).origin,
  )({
    invoiceNumber: invoice?.number,
    question: isPlanned && isPersons ? 'conflict' : undefined,
    ...(isAnotherTrip
      ? {
          field: 'tripCode',
          from: isPlanned ? from.tripCode : null,
          to: destination.code,
          isTakenByDefault: false,
        }
      : { field: 'stop', from: placeOf(from.fields), to: placeOf(stop) }),
  });
};

/** An invoice that came back goes out again for another trip, day or order. A plain repeat only offers it. */
const redeliver = (
  { drafts, destination }: Matching,
  { stop: from, invoice: stored, listedOn = from }: InvoiceCopy,
  stop: IncomingStop,
  given: IncomingInvoice,
): ArrivingInvoice[] => {
  const goods = from.goodsToRedeliver?.find(({ id }) => id === stored?.id);
  if (!stored || !goods) {
    drafts.leaveUnchanged(from, stop, given);
    return [];
  }
  const { reference, window } = valuesOfStop(stop);
  const day = dayOf(destination.incoming.plannedStart);
  const isDated = day !== '' || stop.origin.row === null;
  const isNewOrder =
    from.said.kind !== undefined &&
    (day > (from.said.day || day) ||
      (reference ?? from.said.values.reference) !== from.said.values.reference ||
      (isDated && (window ?? '') > (from.said.values.window ?? '')));
  const propose = drafts.proposeMove({ ...from, tripStatus: null }, given.origin);
  const { isTaken } = propose({
    field: 'invoice',
    invoiceNumber: given.number,
    question: 'redelivery',
    // A truck that has left may well have left without these goods.
    isTakenByDefault:
      destination.stored?.status !== 'in_progress' && (destination.isNamed || isNewOrder),
  });
  const said = findSaid(listedOn.said.invoices, stored);
  const versions = {
    said: said?.kind ? said : saidOfInvoice(stored),
    stored: goods,
    given,
    isRest: from.isRest,
  };
  return isTaken ? [mergeInvoice(versions, propose)] : [];
};

/** Gets an invoice that the paired stop lacks: a new one, one from another stop, or one that came back. */
const fetchInvoice = (
  matching: Matching,
  { stop, stored: target }: Pairing,
  given: IncomingInvoice,
): ArrivingInvoice[] => {
  const { drafts, copyOf } = matching;
  const copy = copyOf(given);
  if (!copy?.invoice) {
    const proposal = { field: 'invoice', invoiceNumber: given.number, to: given.number } as const;
    const isTaken = !target || drafts.proposeMove(target, given.origin)(proposal).isTaken;
    return isTaken ? [{ invoice: given }] : [];
  }
  const { stop: holder, invoice: stored } = copy;
  if (!isChangeable(holder)) return redeliver(matching, copy, stop, given);

  const draft = drafts.of(holder);
  const wasMovedByPerson = target && findSaid(target.said.invoices, given);
  const said =
    findSaid(draft.said.invoices, stored) ?? wasMovedByPerson ?? saidBefore(stored, copy);
  const stays =
    wasMovedByPerson || (yieldsTo(holder.said, stop) && isBoundFor(holder, matching.destination));
  const isMoving = !stays && proposeMove(matching, holder, stop, given).isTaken;
  const merged = mergeInvoice(
    { said, stored, given, isRest: holder.isRest },
    drafts.proposeEdit(draft, given.origin),
  );
  if (isMoving) {
    takeOffInvoice(draft, stored);
    return [merged];
  }
  replaceInvoice(draft, merged, wasMovedByPerson ? drafts.of(target) : draft);
  return [];
};

const addStop = (matching: Matching, { stop, invoices }: Pairing): StopMatch<StoredStop> => {
  const arriving = invoices.flatMap(invoice => fetchInvoice(matching, { stop, invoices }, invoice));
  const isWanted = arriving.length > 0 || invoices.length === 0;
  // A flattened list keeps room for 17, and most stops have one invoice.
  return { stop, invoices, arriving: arriving.slice(), action: isWanted ? 'added' : 'kept' };
};

const hasOtherItems = (said: SaidStop, given: IncomingInvoice): boolean =>
  given.items.length > 0 && !isSameJson(wordOn(said, given)?.items, saidOfInvoice(given).items);

/** What was signed for stays as it is. The merge is only tried, to learn whether to warn. */
const keepStop = (
  matching: Matching,
  pairing: Pairing,
  stored: StoredStop,
): StopMatch<StoredStop> => {
  const { drafts, destination, copyOf } = matching;
  const { stop, invoices } = pairing;
  const cameBack = invoices.filter(given =>
    stored.goodsToRedeliver?.some(({ id }) => id === copyOf(given)?.invoice?.id),
  );
  if (!destination.isNamed && cameBack.length > 0)
    return addStop(matching, { stop, invoices: cameBack });

  let differs = !isBoundFor(stored, destination);
  mergeContent(matching, pairing, newDraftOf(stored), () => {
    differs = true;
    return { isTaken: false, isSettled: false };
  });
  const corrected =
    stored.hasPendingRest && invoices.find(given => hasOtherItems(stored.said, given));
  if (corrected) drafts.warn('rest_waits', corrected.origin, 'invoiceNumber', corrected.number);
  else if (differs) drafts.leaveUnchanged(stored, stop, invoices[0]);
  return { stop, invoices, stored, action: 'kept' };
};

const mergePlacement = (matching: Matching, stop: IncomingStop, draft: StopDraft): void => {
  const { drafts, destination } = matching;
  const { stored, said } = draft;
  if (isBoundFor(stored, destination)) {
    const isFirstWord = stored.said.tripId === undefined;
    if (destination.isNamed && (isFirstWord || stored.tripId === destination.id))
      said.tripId = destination.id;
    if (stored.isDropped) drafts.leaveUnchanged(stored, stop, stop.invoices[0]);
    return;
  }
  const { isTaken, isSettled } = proposeMove(matching, stored, stop);
  if (isTaken) draft.move = destination;
  if (isSettled) said.tripId = destination.id;
};

const restaterOf =
  ({ id, incoming }: Destination, { stop, invoices }: Pairing) =>
  (): SaidStop =>
    saidOfStop(stop, { id, incoming }, invoices.map(saidOfInvoice));

const updateStop = (
  matching: Matching,
  pairing: Pairing,
  stored: StoredStop,
): StopMatch<StoredStop> => {
  const { drafts, copyOf } = matching;
  const { stop, invoices } = pairing;
  const draft = drafts.of(stored);
  draft.restate = restaterOf(matching.destination, pairing);
  mergeContent(matching, pairing, draft, drafts.proposeEdit(draft, stop.origin));
  mergePlacement(matching, stop, draft);
  invoices
    .filter(invoice => copyOf(invoice)?.stop !== stored)
    .flatMap(invoice => fetchInvoice(matching, pairing, invoice))
    .forEach(arriving => addInvoice(draft, arriving));
  const isUpdated = draft.isEdited || draft.move !== undefined;
  return { stop, invoices, stored, action: isUpdated ? 'updated' : 'kept' };
};

/** Most stops of a file that is imported again read as they did, and need no merge. */
const isPlainRepeat = ({ destination }: Matching, pairing: Pairing, stored: StoredStop): boolean =>
  !stored.isDropped &&
  !stored.goodsToRedeliver &&
  isSameJson(stored.said, restaterOf(destination, pairing)());

/** Decides what becomes of one incoming stop, and notes in the drafts what that does to stored ones. */
export const matchStop = (matching: Matching, pairing: Pairing): StopMatch<StoredStop> => {
  const { stop, invoices, stored } = pairing;
  if (!stored) return addStop(matching, pairing);
  if (isPlainRepeat(matching, pairing, stored)) return { stop, invoices, stored, action: 'kept' };
  return (isChangeable(stored) ? updateStop : keepStop)(matching, pairing, stored);
};
