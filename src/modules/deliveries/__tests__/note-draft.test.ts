import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createMemoryState } from '../../../../test/memory-server/memory-state';
import { draftsStorage } from '../../../store/drafts/drafts.storage';
import { checkDraft, doubtsAbout } from '../draft/draft-check.rule';
import { draftOfSaved, toOutboxItems } from '../draft/draft-items.rule';
import { changeSinceDraft, moveToRevision, withRevisionFound } from '../draft/draft-revision.rule';
import { blankDraft, changeOutcome } from '../draft/note-draft.rule';

const occurrenceTypes = [
  { code: 'closed', outcomes: ['attempted', 'refused'] },
  { code: 'price', outcomes: ['partial', 'refused'] },
  { code: 'damage', requiresPhoto: true },
];
const setting = { occurrenceTypes, country: 'BR', numberStyle: 'en' };
const stamp = { at: '2026-12-01T12:00:00.000Z', lat: null, lng: null };
const EDITED_AT = '2026-12-01T11:00:00.000Z';

const trip = createMemoryState().addTrip({ stops: 1, invoices: 3 });
const [stop] = trip.deliveries;
const [first, second, itemless] = stop.invoices;
itemless.items = [];
const [rice, cheese] = first.items;

const file = () => ({ id: randomUUID() });
const stubOf = (...invoices) => ({ file: file(), invoiceIds: invoices.map(({ id }) => id) });
const draftOf = (outcome, { quantities, ...typed } = {}, delivery = stop) => {
  const blank = blankDraft({ trip, delivery, numberStyle: 'en' }, outcome);
  return {
    id: randomUUID(),
    ...blank,
    ...typed,
    quantities: { ...blank.quantities, ...quantities },
  };
};
const payloadOf = (draft, outcome?) =>
  toOutboxItems(draft, setting, stamp, outcome).find(({ kind }) => kind === 'note').payload;
const edited = change => {
  const copy = structuredClone({ ...stop, editedAt: EDITED_AT });
  change(copy);
  return copy;
};
const withFiftyBoxes = edited(({ invoices }) => (invoices[0].items[0].quantity = '50'));

describe('a partial delivery of several invoices', () => {
  const typed = { refusedInvoiceIds: [itemless.id], quantities: { [rice.id]: '8' } };
  const invoiceOccurrences = { [first.id]: 'damage', [second.id]: 'price', [itemless.id]: 'price' };

  test('needs a refusal or a shortfall, an occurrence for each, and the photo that one asks for', () => {
    expect(checkDraft(draftOf('partial'), setting)).toEqual({
      'quantities.all': 'refusal_or_shortfall_required',
    });
    expect(checkDraft(draftOf('partial', typed), setting)).toEqual({
      [`invoiceOccurrences.${first.id}`]: 'occurrence_required',
      [`invoiceOccurrences.${itemless.id}`]: 'occurrence_required',
    });
    expect(checkDraft(draftOf('partial', { ...typed, invoiceOccurrences }), setting)).toEqual({
      photos: 'photo_required',
    });
  });

  test('saves the results that show, and none under another outcome', () => {
    expect(payloadOf(draftOf('partial', { ...typed, invoiceOccurrences }))).toMatchObject({
      occurrenceCode: 'damage',
      items: [{ id: rice.id, deliveredQuantity: '8' }],
      invoices: [
        { id: first.id, outcome: 'partial', occurrenceCode: 'damage' },
        { id: itemless.id, outcome: 'refused', occurrenceCode: 'price' },
      ],
    });
    expect(payloadOf(draftOf('delivered', { ...typed, invoiceOccurrences }))).toMatchObject({
      occurrenceCode: null,
      items: [],
      invoices: [],
    });
  });

  test('asks first without a signature, and with nothing delivered can be saved as refused', () => {
    expect(doubtsAbout(draftOf('partial', typed), setting)).toEqual(['unsigned']);
    expect(doubtsAbout(draftOf('partial', { ...typed, signature: file() }), setting)).toEqual([]);
    const nothing = draftOf('partial', {
      refusedInvoiceIds: [second.id, itemless.id],
      quantities: { [rice.id]: '0', [cheese.id]: '0' },
      invoiceOccurrences,
    });
    expect(doubtsAbout(nothing, setting)).toEqual(['nothingDelivered']);
    expect(payloadOf(nothing, 'refused')).toMatchObject({
      outcome: 'refused',
      items: [],
      invoices: ['damage', 'price', 'price'].map(occurrenceCode => ({
        outcome: 'refused',
        occurrenceCode,
      })),
    });
  });

  test('says the same when it is opened for a correction and saved again', () => {
    const draft = draftOf('partial', {
      ...typed,
      refusedInvoiceIds: [second.id],
      invoiceOccurrences,
      signature: file(),
      photos: [file()],
      stubs: [stubOf(first, itemless)],
    });
    const items = toOutboxItems(draft, setting, stamp);
    expect(toOutboxItems(draftOfSaved(items.at(-1), items, 'en'), setting, stamp)).toEqual(items);
  });
});

test('an occurrence that was chosen under another outcome is not saved unseen', () => {
  const attempt = draftOf('attempted', { occurrenceCode: 'closed', signature: file() });
  expect(changeOutcome(attempt, 'refused', setting).occurrenceCode).toBe('closed');
  expect(changeOutcome(attempt, 'partial', setting).occurrenceCode).toBe('');
  expect(
    changeOutcome({ ...attempt, occurrenceCode: 'damage' }, 'delivered', setting).occurrenceCode,
  ).toBe('');
  expect(checkDraft({ ...attempt, outcome: 'delivered' }, setting)).toEqual({
    occurrenceCode: 'occurrence_required',
  });
  expect(doubtsAbout(attempt, setting)).toEqual(['dropsSignature']);
});

test('stubs are required only of delivered invoices, and sign a note only where the company says so', () => {
  const strict = { ...setting, stubRequiredIds: [second.id] };
  const signed = { signature: file(), stubs: [stubOf(first)] };
  const refusal = { refusedInvoiceIds: [second.id], invoiceOccurrences: { [second.id]: 'price' } };
  expect(checkDraft(draftOf('delivered', signed), strict)).toEqual({ stubs: 'stub_required:2001' });
  expect(checkDraft(draftOf('partial', { ...signed, ...refusal }), strict)).toEqual({});
  expect(
    doubtsAbout(draftOf('partial', { ...signed, ...refusal, stubs: [stubOf(second)] }), strict),
  ).toEqual(['dropsStub']);

  const lenient = { ...setting, stubIsSignature: true };
  const stubbed = draftOf('delivered', { stubs: [stubOf(first), stubOf(second, itemless)] });
  expect(checkDraft(stubbed, setting)).toEqual({ signature: 'proof_required' });
  expect(checkDraft(stubbed, lenient)).toEqual({});
  expect(checkDraft({ ...stubbed, stubs: [stubOf(first)] }, lenient)).toEqual({
    signature: 'proof_or_stubs_required',
  });
});

describe('a draft whose stop is edited', () => {
  test('takes the new quantities with no shortfall that nobody typed', () => {
    const draft = draftOf('partial', { quantities: { [rice.id]: '10.0', [cheese.id]: '1' } });
    expect(payloadOf({ ...draft, ...moveToRevision(draft, withFiftyBoxes, 'en') })).toMatchObject({
      seenEditedAt: EDITED_AT,
      items: [{ id: cheese.id, deliveredQuantity: '1' }],
    });
  });

  test('moves no signature or stub to other goods, or to another customer', () => {
    const draft = draftOf('delivered', { signature: file(), stubs: [stubOf(first, second)] });
    const movedTo = newer => ({ ...draft, ...moveToRevision(draft, newer, 'en') });
    expect(movedTo(withFiftyBoxes)).toMatchObject({
      signature: null,
      stubs: [{ invoiceIds: [second.id] }],
    });
    expect(movedTo(edited(({ customer }) => (customer.name = 'Another'))).signature).toBeNull();
    expect(movedTo(edited(({ customer }) => (customer.phone = '1'))).signature).toBe(
      draft.signature,
    );
  });
});

describe('drafts of phone format 1', () => {
  const ofFormat1 = (outcome, typed) => {
    const { id, quantities, signature, occurrenceCode } = draftOf(outcome, typed);
    const untyped = {
      text: '',
      receiverName: '',
      receiverDoc: '',
      photos: [],
      files: [],
      phone: '',
    };
    return {
      id,
      outcome,
      occurrenceCode,
      signature,
      quantities,
      wantsAcceptance: false,
      ...untyped,
    };
  };
  const stored = {
    [`attempt/${trip.id}/${stop.id}`]: ofFormat1('attempted', { occurrenceCode: 'closed' }),
    [`note/${trip.id}/${stop.id}`]: ofFormat1('delivered', { signature: file() }),
    [`expense/${trip.id}`]: { id: randomUUID(), amount: '12' },
  };
  const { byKey } = draftsStorage.afterMigrations({ byKey: stored }, 1);
  const [attempt, note, expense] = Object.values(byKey);

  test('all open whole, and can be saved without their trip', () => {
    expect(byKey).toMatchObject(stored);
    expect(expense.trip.id).toBe(trip.id);
    for (const draft of [attempt, note]) {
      expect(checkDraft(draft, setting)).toEqual({});
      expect(toOutboxItems(draft, setting, stamp)).toMatchObject([
        { trip: { id: trip.id }, payload: { deliveryId: stop.id, outcome: draft.outcome } },
      ]);
    }
  });

  test('take the stop as their revision only while it holds the goods that they counted', () => {
    const repinned = edited(copy => (copy.lat = 1));
    expect(payloadOf(withRevisionFound(note, repinned, 'en')).seenEditedAt).toBe(EDITED_AT);
    expect(payloadOf(withRevisionFound(note, withFiftyBoxes, 'en')).seenEditedAt).toBeNull();
    expect(changeSinceDraft(note, withFiftyBoxes, 'en').changedInvoices).toMatchObject([
      { items: [{ before: { quantity: '10' }, after: { quantity: '50' } }] },
    ]);
  });
});
