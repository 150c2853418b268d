import { randomUUID } from 'node:crypto';
import { NewNote, OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import type { SimulatedKind } from '../record-kinds';

const CODES_WITHOUT_PHOTO = ['03', '04', '05'];

/** The first item is short, and any other may be. */
const shortCounts = ({ invoices }, { random, decimal }) =>
  Object.fromEntries(
    invoices
      .flatMap(({ items }) => items)
      .filter((_, index) => index === 0 || random() < 0.5)
      .map(({ id, quantity }) => [id, decimal(0, quantity * 0.9, 2)]),
  );

const fillInForm = async ({ version, trip, stop, at, values, keepFile, saveItems }) => {
  const { pick, maybe, text } = values;
  const setting = { trip, delivery: stop, occurrenceTypes: [], country: 'BR', language: 'en' };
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
    wantsAcceptance,
    phone: values.phone(),
  };
  return saveItems(version.toOutboxItems(draft, setting, { at, ...values.place() }));
};

const stands = ({ flag, outcome }) => flag === null && outcome !== 'attempted';

export const kind: SimulatedKind = {
  name: 'note',
  schema: NewNote,
  moves: turn => [turn.stop && { weight: 60, make: () => fillInForm(turn) }],
  sentWith: ({ id, file }, savedTogether) => ({
    signatureKey: file?.id ?? null,
    attachments: savedTogether
      .filter(part => part.file && part.payload.noteId === id)
      .map(part => part.id),
  }),
  read: ({ notes }) =>
    notes.map(note => ({ ...note, attachments: note.attachments.map(({ id }) => id) })),
  agrees: {
    outcome: (outcome, note) =>
      note.outcome === outcome && (!stands(note) || note.stop.status === outcome),
    // A resend changes the number, so the acceptance kind compares the number itself.
    acceptancePhone: (phone, note) => (phone === null) === (note.acceptancePhone === null),
    // Only the verdict is stored. A stop whose note does not stand may have been edited since.
    seenEditedAt: (seenEditedAt, note) => {
      const wasEditedSince = (note.stop.editedAt ?? '') > (seenEditedAt ?? '');
      return note.missedEdit === wasEditedSince || (wasEditedSince && !stands(note));
    },
  },
};
