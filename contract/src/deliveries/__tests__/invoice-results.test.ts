import { expect, test } from 'vitest';
import { inWorkingOrder, needsVisit, stageOf, withOutcome } from '../delivery.rule';
import {
  checkInvoiceResults,
  hasEveryStub,
  invoiceResultOf,
  invoicesMissingStub,
  isNothingDelivered,
} from '../invoice-result.rule';
import { checkNote } from '../note.rule';
import { occurrencesFor } from '../occurrence.rule';

const invoices = [
  {
    id: 'a',
    stubRequired: true,
    items: [
      { id: 'a1', quantity: '10' },
      { id: 'a2', quantity: '2' },
    ],
  },
  { id: 'b', stubRequired: true, items: [{ id: 'b1', quantity: '3' }] },
  { id: 'bare', items: [] },
];
const partial = (counts, listed = {}) => ({
  outcome: 'partial',
  occurrenceCode: '35',
  items: Object.entries(counts).map(([id, deliveredQuantity]) => ({ id, deliveredQuantity })),
  invoices: Object.entries(listed).map(([id, entry]) => ({ id, ...entry })),
});
const refused = { outcome: 'refused' };

test.each([
  [{ outcome: 'delivered', items: [] }, 'delivered, delivered, delivered'],
  [{ outcome: 'refused', occurrenceCode: '04', items: [] }, 'refused 04, refused 04, refused 04'],
  [{ outcome: 'attempted', occurrenceCode: '21', items: [] }, '21, 21, 21'],
  [partial({ a1: '0', b1: '0' }), 'partial 35, refused 35, delivered'],
  [
    partial({ a1: '10.0' }, { b: refused, bare: { ...refused, occurrenceCode: '03' } }),
    'delivered, refused 35, refused 03',
  ],
])('note %# gives each invoice its own result', (note, results) => {
  const inWords = ({ outcome, occurrenceCode }) =>
    [outcome, occurrenceCode].filter(Boolean).join(' ');
  expect(invoices.map(invoice => inWords(invoiceResultOf(invoice, note))).join(', ')).toBe(results);
});

test.each([
  [partial({}, { bare: refused }), {}],
  [partial({ b1: '0' }, { b: refused }), {}],
  [partial({}, { a: { stubKey: 'k' } }), { items: 'shortfall_required' }],
  [partial({ a1: '11' }, { b: refused }), { 'items.0.deliveredQuantity': 'too_large:10' }],
  [partial({ b1: '1' }, { b: refused }), { 'invoices.0.outcome': 'invalid' }],
  [partial({ b1: '1' }, { b: { outcome: 'delivered' } }), { 'invoices.0.outcome': 'invalid' }],
  [
    partial({ b1: '1' }, { a: { outcome: 'partial' } }),
    { 'invoices.0.outcome': 'shortfall_required' },
  ],
  [partial({ b1: '1' }, { other: refused }), { 'invoices.0.id': 'unknown' }],
  [{ ...partial({}, { b: refused }), outcome: 'delivered' }, { 'invoices.0.outcome': 'invalid' }],
])('note %# is held to its revision', (note, problems) => {
  expect(checkInvoiceResults(invoices, note)).toEqual(problems);
});

test('an occurrence on every failed invoice explains the note, and its photo rule holds', () => {
  const check = invoiceOccurrences =>
    checkNote({ outcome: 'partial', occurrence: null, attachments: [], invoiceOccurrences });
  expect(check([{ requiresPhoto: false }])).toEqual({});
  expect(check([{ requiresPhoto: true }, null])).toEqual({
    occurrenceCode: 'occurrence_required',
    attachments: 'photo_required',
  });
});

test('a partial note that leaves nothing is told apart', () => {
  expect(isNothingDelivered(invoices, partial({ b1: '0' }, { a: refused, bare: refused }))).toBe(
    true,
  );
  expect(isNothingDelivered(invoices, partial({ b1: '0' }, { a: refused }))).toBe(false);
});

test('only goods that were received need a stub, and one added later counts', () => {
  const note = partial({}, { b: refused, bare: { stubKey: 'first' } });
  const completed = {
    ...note,
    additions: [{ kind: 'stub', storageKey: 'later', invoiceIds: ['a', 'bare'] }],
  };
  expect([note, completed].map(each => invoicesMissingStub(invoices, each))).toEqual([
    [invoices[0]],
    [],
  ]);
  expect([note, completed].map(each => hasEveryStub(invoices, each))).toEqual([false, true]);
  expect(invoices.map(invoice => invoiceResultOf(invoice, completed).stubKey)).toEqual([
    'later',
    null,
    'later',
  ]);
});

test('a stop shows the revision of the note that stands', () => {
  const revision = {
    editedAt: null,
    addressText: 'Old',
    customer: { name: 'Ana' },
    invoices: [invoices[1]],
  };
  const stop = {
    editedAt: 'later',
    addressText: 'New',
    customer: { id: 'c', name: 'Bia' },
    invoices,
  };
  expect(
    withOutcome({ ...stop, notes: [{ flag: null, outcome: 'delivered', items: [], revision }] }),
  ).toMatchObject({
    status: 'delivered',
    editedAt: null,
    addressText: 'Old',
    customer: { id: 'c', name: 'Ana' },
    invoices: [{ id: 'b', outcome: 'delivered', items: [{ deliveredQuantity: '3' }] }],
  });
});

test('a stop with a late note goes behind the others, and is never the next one', () => {
  const stops = [
    [{ outcome: 'delivered', flag: 'after_reassignment' }],
    [{ outcome: 'attempted', flag: 'after_reassignment', tripId: 't' }],
    [{ outcome: 'delivered', flag: 'reopened' }],
  ].map(notes => ({ tripId: 't', status: 'pending', notes }));
  expect(inWorkingOrder(stops).map(stageOf)).toEqual(['pending', 'attempted', 'late_note']);
  const nextStopOf = all => inWorkingOrder(all).find(needsVisit);
  expect([nextStopOf(stops), nextStopOf([stops[0]])]).toEqual([stops[2], undefined]);
});

test('occurrences are offered by group, under the outcomes that they fit', () => {
  const closed = { group: 'not_delivered', outcomes: ['refused', 'attempted'] };
  const damage = { group: 'cargo', outcomes: ['delivered', 'refused'] };
  expect(occurrencesFor([damage, closed], 'delivered')).toEqual([
    { group: 'cargo', occurrences: [damage] },
  ]);
  expect(occurrencesFor([damage, closed], 'refused').map(({ group }) => group)).toEqual([
    'not_delivered',
    'cargo',
  ]);
});
