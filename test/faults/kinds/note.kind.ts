import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { NewNote, OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import type { SimulatedKind } from '../record-kinds';

const CODES_WITHOUT_PHOTO = ['03', '04', '05'];

// The upgrade cannot tell whether a note this soon after an edit had seen it.
const OVERTAKING_MS = 5000;

/** The first item is short, and any other may be. */
const shortCounts = ({ invoices }, { random, decimal }) =>
  Object.fromEntries(
    invoices
      .flatMap(({ items }) => items)
      .filter((_, index) => index === 0 || random() < 0.5)
      .map(({ id, quantity }) => [id, decimal(0, quantity * 0.9, 2)]),
  );

/** Some invoices are refused, and some have a stub, of their own or in another's photo. */
const byInvoice = async ({ invoices }, { random, pick }, keepFile) => {
  const ids = invoices.map(({ id }) => id);
  const photographed = groupBy(
    ids.filter(() => random() < 0.6),
    () => pick([1, 2]),
  );
  return {
    refusedInvoiceIds: ids.slice(1).filter(() => random() < 0.4),
    invoiceOccurrences: Object.fromEntries(ids.map(id => [id, pick(CODES_WITHOUT_PHOTO)])),
    stubs: await Promise.all(
      [...photographed.values()].map(async invoiceIds => ({ file: await keepFile(), invoiceIds })),
    ),
  };
};

const fillInForm = async ({ version, trip, stop, at, values, keepFile, saveItems }) => {
  const { pick, maybe, text } = values;
  // The released app reads typed numbers by `language`.
  const setting = {
    trip,
    delivery: stop,
    occurrenceTypes: [],
    country: 'BR',
    language: 'en',
    numberStyle: '.',
  };
  const keepFiles = length => Promise.all(Array.from({ length }, keepFile));
  const outcome = pick(OUTCOMES);
  const blank = version.blankDraft(setting, outcome);
  const wantsAcceptance = pick([true, false]);
  const needsSignature = outcome === 'delivered' && !wantsAcceptance;
  const draft = {
    ...blank,
    id: randomUUID(),
    occurrenceCode: outcome === 'delivered' ? '' : pick(CODES_WITHOUT_PHOTO),
    text: maybe(text) ?? '',
    receiverName: maybe(text) ?? '',
    receiverDoc: maybe(text) ?? '',
    signature: await (needsSignature ? keepFile() : maybe(keepFile)),
    photos: await keepFiles(pick([0, 1, 2])),
    files: await keepFiles(pick([0, 0, 1])),
    quantities: { ...blank.quantities, ...shortCounts(stop, values) },
    arrival: maybe(() => ({
      arrivedAt: new Date(Date.parse(at) - pick([1, 900, 60_000])).toISOString(),
      arrivalSource: pick(['tap', 'note']),
    })),
    wantsAcceptance,
    phone: values.phone(),
    ...('stubs' in blank && (await byInvoice(stop, values, keepFile))),
  };
  return saveItems(version.toOutboxItems(draft, setting, { at, ...values.place() }));
};

const stands = ({ flag, outcome }) => flag === null && outcome !== 'attempted';

const whatIsSigned = ({ customer, addressText, invoices }) => [
  customer.name,
  addressText,
  invoices.map(({ number, items }) => [
    number,
    items.map(item => [item.description, Number(item.quantity)]),
  ]),
];

const explainedResults = invoices =>
  invoices
    .filter(({ occurrenceCode }) => occurrenceCode)
    .map(({ id, outcome, occurrenceCode }) => `${id} ${outcome} ${occurrenceCode}`)
    .sort();

export const kind: SimulatedKind = {
  name: 'note',
  schema: NewNote,
  moves: turn => [turn.stop && { weight: 60, make: () => fillInForm(turn) }],
  sentWith: ({ id, file }, savedTogether) => ({
    signatureKey: file?.id ?? null,
    attachments: savedTogether
      .filter(part => part.payload.kind && part.payload.noteId === id)
      .map(part => part.id),
  }),
  read: ({ notes }) =>
    notes.map(note => ({ ...note, attachments: note.attachments.map(({ id }) => id) })),
  agrees: {
    // Only a tap is the driver's word. The opening of a form is weighed against what else is known.
    arrivalSource: (source, note) => (source === 'tap') === (note.arrivalSource === 'tap'),
    arrivedAt: (arrivedAt, note) =>
      note.arrivedAt === arrivedAt || !['tap', 'note'].includes(note.arrivalSource),
    invoices: (invoices, note) =>
      isDeepStrictEqual(explainedResults(invoices), explainedResults(note.invoices ?? [])),
    // Release 1.0.0 kept no revision that an edit replaced.
    revision: (revision, note) =>
      note.isRevisionLost ||
      isDeepStrictEqual(whatIsSigned(revision), whatIsSigned(note.revision ?? note.stop)),
    outcome: (outcome, note) =>
      note.outcome === outcome && (!stands(note) || note.stop.status === outcome),
    // A resend changes the number, so the acceptance kind compares the number itself.
    acceptancePhone: (phone, note) => (phone === null) === (note.acceptancePhone === null),
    // A revision is lost only if release 1.0.0 edited the stop since.
    seenEditedAt: (seenEditedAt, note) => {
      const { editedAt } = note.revision ?? note.stop;
      if (!note.isRevisionLost) return editedAt === seenEditedAt;
      const mayHaveOvertaken =
        !stands(note) && Date.parse(note.receivedAt) - Date.parse(editedAt) <= OVERTAKING_MS;
      return editedAt > (seenEditedAt ?? '') || mayHaveOvertaken;
    },
  },
};
