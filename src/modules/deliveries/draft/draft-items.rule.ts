import { toTypedNumber, type NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import { cleanText } from '@haulnote/contract/core/value.schema';
import type {
  AttachmentKind,
  DeliveredItem,
  Outcome,
} from '@haulnote/contract/deliveries/note.schema';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { v4 as uuid } from 'uuid';
import type { Stamp } from '../../../shared/forms/stamp.hook';
import { itemsOf } from '../../../store/outbox/item.rule';
import type { LocalFile, NewItem, OutboxItem } from '../../../store/outbox/outbox.interface';
import {
  readTypedQuantity,
  receivedIdsOf,
  resultsOfDraft,
  stubsOfInvoices,
} from './draft-results.rule';
import type { AdditionDraft, NoteDraft, NoteSetting } from './note-draft.interface';
import {
  asksAcceptance,
  blankDraft,
  isByInvoice,
  itemsOfStop,
  LOST_REVISION,
} from './note-draft.rule';

const NO_RECEIVER = { receiverName: '', receiverDoc: '', signature: null };

export const attachmentsOfDraft = ({
  photos,
  files,
}: NoteDraft): { kind: AttachmentKind; file: LocalFile }[] => [
  ...photos.map(file => ({ kind: 'photo' as const, file })),
  ...files.map(file => ({ kind: 'file' as const, file })),
];

/** Without the revision, nobody can tell which of the counts are short. */
const everyCountOf = ({ quantities }: NoteDraft, numberStyle: NumberStyle): DeliveredItem[] =>
  Object.entries(quantities).flatMap(([id, typed]) => {
    const { value } = readTypedQuantity(typed, numberStyle);
    return value ? { id, deliveredQuantity: value } : [];
  });

/**
 * A checked draft as outbox items: its attachments and stubs, the note, then any acceptance request.
 * A partial draft that delivers nothing can be given the outcome `refused`, and keeps its occurrences.
 */
export const toOutboxItems = (
  draft: NoteDraft,
  { numberStyle, country }: NoteSetting,
  { at, lat, lng }: Stamp,
  outcome: Outcome = draft.outcome,
): NewItem[] => {
  const { id, trip, revision, isRevisionLost } = draft;
  const about = { trip, customerName: revision.customer.name };
  const results = resultsOfDraft(draft, numberStyle);
  const explained = results.filter(({ occurrenceCode }) => occurrenceCode);
  const stubs = stubsOfInvoices(draft.stubs, receivedIdsOf(results));
  const counts = isRevisionLost
    ? everyCountOf(draft, numberStyle)
    : results.flatMap(({ items }) => items);
  const phone = asksAcceptance({ ...draft, outcome }) ? toMobileNumber(draft.phone, country) : null;
  const receiver = outcome === 'attempted' ? NO_RECEIVER : draft;
  const payload = {
    deliveryId: draft.deliveryId,
    outcome,
    lat,
    lng,
    createdAt: at,
    ...draft.arrival,
    seenEditedAt: revision.editedAt ?? null,
    ...(!isRevisionLost && { revision }),
    occurrenceCode: (isByInvoice(draft) ? explained[0] : draft)?.occurrenceCode || null,
    text: cleanText(draft.text) || null,
    receiverName: cleanText(receiver.receiverName) || null,
    receiverDoc: cleanText(receiver.receiverDoc) || null,
    acceptancePhone: phone,
    items: outcome === 'partial' ? counts : [],
    invoices: explained.map(result => ({
      id: result.id,
      outcome: result.outcome,
      occurrenceCode: result.occurrenceCode,
    })),
  };
  return [
    ...attachmentsOfDraft(draft).map(({ kind, file }): NewItem => ({
      ...about,
      id: file.id,
      kind: 'attachment',
      payload: { noteId: id, kind },
      file,
    })),
    ...stubs.map(({ file, invoiceIds }): NewItem => ({
      ...about,
      id: file.id,
      kind: 'stub',
      payload: { noteId: id, invoiceIds },
      file,
    })),
    { ...about, id, kind: 'note', payload, file: receiver.signature },
    ...(phone
      ? [{ ...about, id: uuid(), kind: 'acceptance' as const, payload: { noteId: id, phone } }]
      : []),
  ];
};

/** A note that the server refused, as a draft again, so that the driver can correct it. */
export const draftOfSaved = (
  { id, trip, payload, file }: OutboxItem<'note'>,
  parts: readonly OutboxItem[],
  numberStyle: NumberStyle,
): NoteDraft => {
  const { invoices = [], revision = { ...LOST_REVISION, editedAt: payload.seenEditedAt } } =
    payload;
  const { arrivedAt, arrivalSource } = payload;
  const hasResults = invoices.length > 0;
  const delivery = { ...revision, id: payload.deliveryId };
  const blank = blankDraft(
    { trip, delivery, numberStyle },
    hasResults ? 'partial' : payload.outcome,
  );
  const filesOf = (kind: AttachmentKind): LocalFile[] =>
    itemsOf(parts, 'attachment').flatMap(part => (part.payload.kind === kind && part.file) || []);
  const refusedInvoiceIds = invoices
    .filter(each => each.outcome === 'refused')
    .map(each => each.id);
  const refused = revision.invoices.filter(invoice => refusedInvoiceIds.includes(invoice.id));
  const refusedItemIds = new Set(itemsOfStop({ invoices: refused }).map(item => item.id));
  const counted = payload.items
    .filter(item => !refusedItemIds.has(item.id))
    .map(item => [item.id, toTypedNumber(item.deliveredQuantity, numberStyle)]);
  return {
    ...blank,
    id,
    isRevisionLost: !payload.revision,
    arrival: arrivedAt && arrivalSource ? { arrivedAt, arrivalSource } : null,
    occurrenceCode: hasResults ? '' : (payload.occurrenceCode ?? ''),
    text: payload.text ?? '',
    receiverName: payload.receiverName ?? '',
    receiverDoc: payload.receiverDoc ?? '',
    signature: file ?? null,
    photos: filesOf('photo'),
    files: filesOf('file'),
    quantities: { ...blank.quantities, ...Object.fromEntries(counted) },
    refusedInvoiceIds,
    invoiceOccurrences: Object.fromEntries(
      invoices.map(each => [each.id, each.occurrenceCode ?? '']),
    ),
    stubs: itemsOf(parts, 'stub').flatMap(part =>
      part.file ? { file: part.file, invoiceIds: part.payload.invoiceIds } : [],
    ),
    wantsAcceptance: payload.acceptancePhone !== null,
    phone: payload.acceptancePhone ?? '',
  };
};

/** One record for each photo. The first has the draft's id, so that saving them spends the draft. */
export const toAdditionItems = (draft: AdditionDraft, createdAt: string): NewItem[] =>
  [
    ...draft.stubs.map(stub => ({ ...stub, kind: 'stub' as const })),
    ...draft.photos.map(file => ({ file, invoiceIds: [], kind: 'photo' as const })),
  ].map(({ file, ...shown }, index) => ({
    id: index === 0 ? draft.id : file.id,
    kind: 'note_addition',
    trip: draft.trip,
    customerName: draft.customerName,
    payload: { ...shown, noteId: draft.noteId, createdAt },
    file,
  }));
