import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { nameIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { InvoiceToWrite, StopFields } from '../stops';
import { dayOf } from './group-rows';
import type { IncomingInvoice, IncomingStop } from './intake.interface';
import type { Destination } from './match.interface';
import { kindOf, lookupKeyOf, recall, yieldsTo, type SaidInvoice } from './merge/said';
import { mayBeOneInvoice, valuesOfInvoice, valuesOfStop } from './merge/values';
import { descriptionsOf, indexBy, wasOn, type InvoiceCopy, type PlanIndex } from './plan-index';
import type { StoredStop } from './stored-plan.interface';

/** An incoming stop, or those of its invoices that one stored stop has, with that stop. */
export interface Pairing {
  stop: IncomingStop;
  invoices: IncomingInvoice[];
  stored?: StoredStop;
}

export interface Pairings {
  /** In the order of the destinations, and then of their stops. */
  byDestination: Pairing[][];
  copyOf(invoice: IncomingInvoice): InvoiceCopy | undefined;
  /** Whether any part of the import speaks of this stored stop or invoice. */
  isListed(stored: StoredStop | InvoiceToWrite): boolean;
}

export const isChangeable = ({ status, hasLateNote }: StoredStop): boolean =>
  status === 'pending' && !hasLateNote;

export const isClosed = ({ stored }: Pick<Destination, 'stored'>): boolean =>
  stored?.status === 'finished' || stored?.status === 'cancelled';

export const findSaid = (
  said: readonly SaidInvoice[],
  invoice: InvoiceToWrite,
): SaidInvoice | undefined => {
  const wanted = valuesOfInvoice(invoice);
  return said.find(({ values }) => mayBeOneInvoice(values, wanted));
};

/** An ERP may send only what is new. Such a delivery corrects nothing that it sent before. */
export const isErpAddition = (
  { stop, invoices, stored }: Pairing,
  copyOf: Pairings['copyOf'],
): boolean =>
  kindOf(stop.origin) === 'erp' && (!stored || (invoices.length > 0 && !invoices.some(copyOf)));

/** Whether listing the stop for this destination asks for no move. */
export const isBoundFor = (stored: StoredStop, destination: Destination): boolean => {
  const { id, isNamed, incoming } = destination;
  // A stop that a source withdrew is forgotten for every kind of source.
  const isWithdrawn = stored.isDropped && stored.said.tripId === null;
  const isAsSaid = !isWithdrawn && recall(stored.said, incoming).tripId === id;
  if (!isNamed || stored.tripId === id || isAsSaid) return true;
  const isPast = isClosed(destination) || stored.status !== 'pending';
  return wasOn(stored, id) && (isPast || stored.said.tripId === undefined);
};

/** Whether the trip's source listed this stop, as against a person having put it there. */
export const createListedTest = ({
  stored,
  incoming,
}: Destination): ((stop: StoredStop) => boolean) => {
  const listedIds = stored?.said && new Set(recall(stored.said, incoming).stopIds);
  return ({ id, digests, tripIds }) =>
    listedIds ? listedIds.has(id) : digests !== null && tripIds.length === 1;
};

// Most stops are spelt as before, and that is far quicker to see than their keys.
const isSamePlace = (known: StopFields, { key, customer, addressText }: IncomingStop): boolean =>
  (known.addressText === addressText &&
    known.customer.name === customer.name &&
    known.customer.taxId === customer.taxId) ||
  placeKeyOf(known) === key;

const isSameVisit = (stored: StoredStop, stop: IncomingStop): boolean =>
  descriptionsOf(stored).some(
    known =>
      isSamePlace(known, stop) &&
      (!stop.reference || (known.reference ?? stop.reference) === stop.reference),
  );

/** An ERP's orders for one place stay apart if they differ in these, in one request or in several. */
const isAnotherErpOrder = ({ said }: StoredStop, stop: IncomingStop): boolean => {
  if (kindOf(stop.origin) !== 'erp') return false;
  const given = valuesOfStop(stop);
  return (['instructions', 'window'] as const).some(
    field => given[field] && said.values[field] && given[field] !== said.values[field],
  );
};

/** Whether a further invoice for this destination may be put on the stop. */
const canTakeMore = (stored: StoredStop, { id, isNamed }: Destination): boolean =>
  isChangeable(stored) &&
  !stored.isDropped &&
  (stored.tripId === id || (!isNamed && stored.tripStatus === 'available'));

/** Decides which stored stop each incoming one speaks of. A stored stop is paired once at most. */
export const pairStops = (destinations: readonly Destination[], index: PlanIndex): Pairings => {
  const copies = new Map<IncomingInvoice, InvoiceCopy>();
  /** The incoming stop that lists each stored invoice. */
  const listedBy = new Map<InvoiceToWrite, IncomingStop>();
  const paired = new Set<StoredStop>();
  const copyOf: Pairings['copyOf'] = invoice => copies.get(invoice);

  const findCopies = ({ incoming, id, isNamed }: Destination): void => {
    for (const stop of incoming.deliveries) {
      for (const invoice of stop.invoices) {
        const copy = index.findCopy(invoice, stop, isNamed ? id : null);
        if (!copy || (copy.invoice && listedBy.has(copy.invoice))) continue;
        copies.set(invoice, copy);
        if (copy.invoice) listedBy.set(copy.invoice, stop);
      }
    }
  };

  const isFreeFor = (stored: StoredStop, stop: IncomingStop): boolean =>
    !paired.has(stored) &&
    stored.invoices.every(invoice => (listedBy.get(invoice) ?? stop) === stop);

  const holdersOf = ({ invoices }: IncomingStop): StoredStop[] =>
    [...new Set(invoices.flatMap(invoice => copies.get(invoice)?.stop ?? []))].filter(
      holder => !paired.has(holder),
    );

  /** Step 1: the stops that have its invoices, where the source last put them. */
  const findUnmoved = (stop: IncomingStop, destination: Destination): StoredStop[] => {
    const unmoved = holdersOf(stop).filter(
      holder =>
        isBoundFor(holder, destination) &&
        (yieldsTo(holder.said, stop) || isSameVisit(holder, stop)),
    );
    const unshared = unmoved.filter(holder => isFreeFor(holder, stop));
    return unshared.length > 0 ? unshared : unmoved.slice(0, 1);
  };

  /** Step 2: a stop that the destination has for the same customer and address. */
  const createNeighbourFinder = (destination: Destination) => {
    const { id, incoming } = destination;
    let onTrip: ((key: string | null) => StoredStop[]) | undefined;
    return (stop: IncomingStop): StoredStop | undefined => {
      onTrip ??= indexBy(index.stopsEverOn(destination.replacedId ?? id), stored =>
        descriptionsOf(stored).flatMap(known => [placeKeyOf(known), known.reference]),
      );
      const unplanned = incoming.code
        ? []
        : index.stopsUnder(lookupKeyOf(stop, dayOf(incoming.plannedStart)));
      const free = [...onTrip(stop.key), ...onTrip(stop.reference), ...unplanned].filter(stored =>
        isFreeFor(stored, stop),
      );
      const alike = free.filter(stored => isSameVisit(stored, stop));
      if (stop.invoices.length > 0)
        return alike.find(
          stored =>
            stored.tripId === id &&
            canTakeMore(stored, destination) &&
            !isAnotherErpOrder(stored, stop),
        );
      // Only its reference tells a stop without invoices whose address has changed.
      return (
        alike.find(stored => stored.tripId === id) ??
        alike[0] ??
        free.find(
          ({ said, invoices }) =>
            invoices.length === 0 && stop.reference && said.values.reference === stop.reference,
        )
      );
    };
  };

  /** Step 3: a stop goes to another address or trip only with all that its source listed on it. */
  const findMovedWhole = (stop: IncomingStop, destination: Destination): StoredStop | undefined =>
    holdersOf(stop).find(
      holder =>
        (isChangeable(holder) || isBoundFor(holder, destination)) &&
        isFreeFor(holder, stop) &&
        holder.invoices.every(
          invoice =>
            listedBy.has(invoice) || (holder.said.kind && !findSaid(holder.said.invoices, invoice)),
        ),
    );

  /** Step 4: in a trip that is listed again, the one stop without invoices that has kept its name or its address. */
  const pairCorrected = (pairings: Pairing[], destination: Destination): void => {
    const wasListed = createListedTest(destination);
    const listed = index.stopsEverOn(destination.id).filter(wasListed);
    const isListedAgain =
      pairings.some(
        pairing => pairing.stored && wasListed(pairing.stored) && !isErpAddition(pairing, copyOf),
      ) ||
      (pairings.length === listed.length && kindOf(destination.incoming.origin) !== 'erp');
    if (!destination.isWholeTrip || !isListedAgain) return;

    const keysOf = ({ customer, addressText }: StopFields): string[] => [
      nameIdentityOf(customer.name),
      addressKeyOf(addressText),
    ];
    const leftOver = indexBy(
      listed.filter(stored => !paired.has(stored) && stored.said.invoices.length === 0),
      stored => descriptionsOf(stored).flatMap(keysOf),
    );
    for (const pairing of pairings) {
      if (pairing.stored || pairing.invoices.length > 0) continue;
      const { reference } = pairing.stop;
      const [only, another] = new Set(
        keysOf(pairing.stop)
          .flatMap(leftOver)
          .filter(stored => !paired.has(stored)),
      );
      const saidReference = only?.said.values.reference;
      if (!only || another || (reference && saidReference && reference !== saidReference)) continue;
      pairing.stored = only;
      paired.add(only);
    }
  };

  const pairDestination = (destination: Destination): Pairing[] => {
    const findNeighbour = createNeighbourFinder(destination);
    const pairings = destination.incoming.deliveries.flatMap((stop): Pairing[] => {
      if (index.isEmpty) return [{ stop, invoices: stop.invoices }];
      const unmoved = findUnmoved(stop, destination);
      unmoved.forEach(stored => paired.add(stored));
      const invoicesAt = (stored?: StoredStop): IncomingInvoice[] =>
        stop.invoices.filter(
          invoice => unmoved.find(each => each === copies.get(invoice)?.stop) === stored,
        );
      const parts: Pairing[] = unmoved.map(stored => ({
        stop,
        stored,
        // A filtered list keeps room for 17, and most stops have one invoice.
        invoices: invoicesAt(stored).slice(),
      }));
      const others = parts.length > 0 ? invoicesAt(undefined) : stop.invoices;
      if (parts.length > 0 && others.length === 0) return parts;

      const roomy = parts.find(({ stored }) => stored && canTakeMore(stored, destination));
      if (roomy) {
        roomy.invoices.push(...others);
        return parts;
      }
      const stored = findNeighbour(stop) ?? findMovedWhole(stop, destination);
      if (stored) paired.add(stored);
      return [...parts, { stop, stored, invoices: others }];
    });
    pairCorrected(pairings, destination);
    return pairings;
  };

  if (!index.isEmpty) destinations.forEach(findCopies);
  return {
    byDestination: destinations.map(pairDestination),
    copyOf,
    isListed: stored => ('said' in stored ? paired.has(stored) : listedBy.has(stored)),
  };
};
