import type { Language } from '@haulnote/contract/core/language';
import { findProblems, hasProblems, type Problems } from '@haulnote/contract/core/problem';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { cleanText } from '@haulnote/contract/core/value.schema';
import type { Delivery, Item } from '@haulnote/contract/deliveries/delivery.schema';
import { checkNote, checkPartialQuantities } from '@haulnote/contract/deliveries/note.rule';
import {
  NewNote,
  type AttachmentKind,
  type DeliveredItem,
  type OccurrenceType,
  type Outcome,
} from '@haulnote/contract/deliveries/note.schema';
import { toE164 } from '@haulnote/contract/deliveries/phone.rule';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { Stamp } from '../../shared/forms/stamp.hook';
import type { LocalFile, NewItem, OutboxItem } from '../../store/outbox/outbox.interface';

/** The Delivery note form's values, as typed. */
export interface NoteDraft {
  id: string;
  outcome: Outcome;
  occurrenceCode: string;
  text: string;
  receiverName: string;
  receiverDoc: string;
  signature: LocalFile | null;
  photos: LocalFile[];
  files: LocalFile[];
  /** By item id. */
  quantities: Record<string, string>;
  wantsAcceptance: boolean;
  phone: string;
}

export interface NoteSetting {
  trip: { id: string; code: string };
  delivery: Delivery;
  occurrenceTypes: readonly OccurrenceType[];
  country: string;
  language: Language;
}

type NoteStamp = Stamp & { seenEditedAt?: string | null };

const QUANTITY_DECIMALS = 4;

const FreeText = v.pick(NewNote, ['text', 'receiverName', 'receiverDoc']);

export const itemsOfStop = ({ invoices }: Delivery): Item[] =>
  invoices.flatMap(({ items }) => items);

/** Whether goods changed hands, so that someone can accept them by message. */
export const isHandOver = (outcome: Outcome): boolean =>
  outcome === 'delivered' || outcome === 'partial';

const asksAcceptance = (draft: NoteDraft): boolean =>
  draft.wantsAcceptance && isHandOver(draft.outcome);

const attachmentsOfDraft = ({
  photos,
  files,
}: NoteDraft): { kind: AttachmentKind; file: LocalFile }[] => [
  ...photos.map(file => ({ kind: 'photo' as const, file })),
  ...files.map(file => ({ kind: 'file' as const, file })),
];

export const typedQuantityOf = ({ quantity }: Item, language: Language): string =>
  toTypedNumber(String(Number(quantity)), language);

export const blankDraft = (
  { delivery, language }: NoteSetting,
  outcome: Outcome,
): Omit<NoteDraft, 'id'> => ({
  outcome,
  occurrenceCode: '',
  text: '',
  receiverName: '',
  receiverDoc: '',
  signature: null,
  photos: [],
  files: [],
  wantsAcceptance: false,
  phone: '',
  quantities: Object.fromEntries(
    itemsOfStop(delivery).map(item => [item.id, typedQuantityOf(item, language)]),
  ),
});

/** A refused note as a draft again, so that the driver can correct it. */
export const draftOfSaved = (
  { id, payload, file }: OutboxItem<'note'>,
  attachments: OutboxItem<'attachment'>[],
  setting: NoteSetting,
): NoteDraft => {
  const blank = blankDraft(setting, payload.outcome);
  const filesOf = (kind: AttachmentKind): LocalFile[] =>
    attachments.flatMap(part => (part.payload.kind === kind && part.file) || []);
  const counted = payload.items.map(item => [
    item.id,
    toTypedNumber(item.deliveredQuantity, setting.language),
  ]);
  return {
    ...blank,
    id,
    occurrenceCode: payload.occurrenceCode ?? '',
    text: payload.text ?? '',
    receiverName: payload.receiverName ?? '',
    receiverDoc: payload.receiverDoc ?? '',
    signature: file ?? null,
    photos: filesOf('photo'),
    files: filesOf('file'),
    quantities: { ...blank.quantities, ...Object.fromEntries(counted) },
    wantsAcceptance: payload.acceptancePhone !== null,
    phone: payload.acceptancePhone ?? '',
  };
};

const readQuantities = (
  draft: NoteDraft,
  { delivery, language }: NoteSetting,
): { items: DeliveredItem[]; problems: Problems } => {
  if (draft.outcome !== 'partial') return { items: [], problems: {} };
  const ordered = itemsOfStop(delivery);
  const problems: Problems = {};
  const items = ordered.flatMap(({ id, quantity }) => {
    const { value, problem } = readTypedNumber(
      draft.quantities[id] ?? '',
      language,
      QUANTITY_DECIMALS,
    );
    if (problem) problems[`quantities.${id}`] = problem;
    return value && Number(value) !== Number(quantity) ? { id, deliveredQuantity: value } : [];
  });
  const { items: shortfall, ...byPath } = checkPartialQuantities(items, ordered);
  for (const [path, problem] of Object.entries(byPath))
    problems[`quantities.${items[Number(path.split('.')[1])]?.id}`] = problem;
  return {
    items,
    problems: shortfall && !hasProblems(problems) ? { 'quantities.all': shortfall } : problems,
  };
};

export const checkDraft = (draft: NoteDraft, setting: NoteSetting): Problems => {
  const {
    occurrenceCode,
    attachments: photos,
    signatureKey: signature,
  } = checkNote({
    outcome: draft.outcome,
    occurrence: setting.occurrenceTypes.find(({ code }) => code === draft.occurrenceCode) ?? null,
    attachments: attachmentsOfDraft(draft),
    isSigned: draft.signature !== null,
    isAcceptanceRequested: asksAcceptance(draft),
  });
  return {
    ...findProblems(FreeText, draft),
    ...readQuantities(draft, setting).problems,
    ...(occurrenceCode && { occurrenceCode }),
    ...(photos && { photos }),
    ...(signature && { signature }),
    ...(asksAcceptance(draft) && !toE164(draft.phone, setting.country) && { phone: 'not_a_phone' }),
  };
};

/** A checked draft as outbox items: its attachments, the note, then any acceptance request. */
export const toOutboxItems = (
  draft: NoteDraft,
  setting: NoteSetting,
  // A correction keeps what the driver saw at the door.
  { at, lat, lng, seenEditedAt = setting.delivery.editedAt ?? null }: NoteStamp,
): NewItem[] => {
  const { id, outcome } = draft;
  const { delivery, trip } = setting;
  const about = { trip: { id: trip.id, code: trip.code }, customerName: delivery.customer.name };
  const phone = asksAcceptance(draft) ? toE164(draft.phone, setting.country) : null;
  const receiver = outcome === 'attempted' ? blankDraft(setting, outcome) : draft;
  const payload = {
    deliveryId: delivery.id,
    outcome,
    lat,
    lng,
    createdAt: at,
    seenEditedAt,
    occurrenceCode: draft.occurrenceCode || null,
    text: cleanText(draft.text) || null,
    receiverName: cleanText(receiver.receiverName) || null,
    receiverDoc: cleanText(receiver.receiverDoc) || null,
    acceptancePhone: phone,
    items: readQuantities(draft, setting).items,
  };
  return [
    ...attachmentsOfDraft(draft).map(({ kind, file }): NewItem => ({
      ...about,
      id: file.id,
      kind: 'attachment',
      payload: { noteId: id, kind },
      file,
    })),
    { ...about, id, kind: 'note', payload, file: receiver.signature },
    ...(phone
      ? [{ ...about, id: uuid(), kind: 'acceptance' as const, payload: { noteId: id, phone } }]
      : []),
  ];
};
