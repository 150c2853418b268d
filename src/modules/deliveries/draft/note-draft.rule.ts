import {
  retypeNumber,
  toTypedNumber,
  type NumberStyle,
} from '@haulnote/contract/core/typed-number.rule';
import type { OccurrenceType, Outcome } from '@haulnote/contract/deliveries/note.schema';
import { fitsOutcome } from '@haulnote/contract/deliveries/occurrence.rule';
import { revisionOf } from '@haulnote/contract/deliveries/revision.rule';
import type { RevisionItem, StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import type { TripLabel } from '../../../store/outbox/outbox.interface';
import type { NoteDraft, NoteSetting } from './note-draft.interface';

export const LOST_REVISION: StopRevision = {
  editedAt: null,
  customer: { name: '', taxId: '', phone: '', email: null },
  addressText: '',
  addressParts: null,
  lat: null,
  lng: null,
  reference: null,
  instructions: null,
  window: null,
  invoices: [],
};

export const itemsOfStop = ({ invoices }: Pick<StopRevision, 'invoices'>): RevisionItem[] =>
  invoices.flatMap(({ items }) => items);

/** Whether goods changed hands, so that someone can accept them by message. */
export const isHandOver = (outcome: Outcome): boolean =>
  outcome === 'delivered' || outcome === 'partial';

export const asksAcceptance = (draft: NoteDraft): boolean =>
  draft.wantsAcceptance && isHandOver(draft.outcome);

/** Whether each invoice has a result and an occurrence of its own. */
export const isByInvoice = ({
  outcome,
  revision,
}: Pick<NoteDraft, 'outcome' | 'revision'>): boolean =>
  outcome === 'partial' && revision.invoices.length > 1;

export const typedQuantityOf = ({ quantity }: RevisionItem, numberStyle: NumberStyle): string =>
  toTypedNumber(String(Number(quantity)), numberStyle);

export const wholeQuantitiesOf = (
  revision: StopRevision,
  numberStyle: NumberStyle,
): NoteDraft['quantities'] =>
  Object.fromEntries(
    itemsOfStop(revision).map(item => [item.id, typedQuantityOf(item, numberStyle)]),
  );

export const blankDraft = (
  {
    trip,
    delivery,
    numberStyle,
  }: { trip: TripLabel; delivery: StopRevision & { id: string }; numberStyle: NumberStyle },
  outcome: Outcome,
): Omit<NoteDraft, 'id'> => ({
  trip: { id: trip.id, code: trip.code },
  deliveryId: delivery.id,
  revision: revisionOf(delivery),
  isRevisionLost: false,
  declinedEditedAt: null,
  arrival: null,
  outcome,
  occurrenceCode: '',
  text: '',
  receiverName: '',
  receiverDoc: '',
  signature: null,
  signingStamp: null,
  photos: [],
  files: [],
  numberStyle,
  quantities: wholeQuantitiesOf(delivery, numberStyle),
  refusedInvoiceIds: [],
  invoiceOccurrences: {},
  stubs: [],
  awaitedStubId: null,
  wantsAcceptance: false,
  phone: '',
});

/** Null for a code that the form does not offer under this outcome. */
export const offeredOccurrence = (
  code: string,
  outcome: Outcome,
  { occurrenceTypes }: Pick<NoteSetting, 'occurrenceTypes'>,
): OccurrenceType | null =>
  occurrenceTypes.find(type => type.code === code && fitsOutcome(type, outcome)) ?? null;

/** The occurrence stays only where it fits the new outcome and shows right below it. */
export const changeOutcome = (
  draft: NoteDraft,
  outcome: Outcome,
  setting: Pick<NoteSetting, 'occurrenceTypes'>,
): Pick<NoteDraft, 'outcome' | 'occurrenceCode'> => {
  const isInSight = outcome !== 'delivered' && !isByInvoice({ ...draft, outcome });
  const isKept =
    outcome === draft.outcome ||
    (isInSight && offeredOccurrence(draft.occurrenceCode, outcome, setting));
  return { outcome, occurrenceCode: isKept ? draft.occurrenceCode : '' };
};

/** The same counts, as the phone writes numbers today. */
export const retypeCounts = (
  draft: NoteDraft,
  from: NumberStyle,
  numberStyle: NumberStyle,
): NoteDraft => ({
  ...draft,
  numberStyle,
  quantities: Object.fromEntries(
    Object.entries(draft.quantities).map(([id, typed]) => [
      id,
      retypeNumber(typed, from, numberStyle),
    ]),
  ),
});
