import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differenceBetween, restToDeliver, revisionOf } from '../revision.rule';

const item = (id, quantity, description = id) => ({ id, description, quantity, unit: 'box' });
const invoice = (id, items, more) => ({
  id,
  number: id,
  accessKey: '',
  totalValue: '100.00',
  issuedAt: null,
  shipper: null,
  series: null,
  weightKg: null,
  volumes: null,
  remark: null,
  items,
  ...more,
});
const revision = (invoices, more) => ({
  customer: { name: 'Aurora', taxId: '', phone: '', email: null },
  addressText: 'Rua A, 1',
  lat: null,
  lng: null,
  editedAt: null,
  addressParts: null,
  reference: null,
  instructions: null,
  window: null,
  invoices,
  ...more,
});

const signed = revision([
  invoice('1', [item('rice', '10'), item('oil', '5')], { weightKg: '20' }),
  invoice('2', []),
]);
const televisions = invoice('3', [item('tv', '3')]);
const raised = invoice('1', [item('rice', '50'), item('oil', '4')], {
  totalValue: '480.50',
  weightKg: '99.5',
});
const newest = revision([raised, televisions], { addressText: 'Rua B, 2' });

test('the difference between two revisions names each field, invoice and item', () => {
  expect(differenceBetween(signed, newest)).toEqual({
    fields: ['address'],
    addedInvoices: [televisions],
    removedInvoices: [signed.invoices[1]],
    changedInvoices: [
      {
        before: signed.invoices[0],
        after: raised,
        fields: ['totalValue', 'weightKg'],
        items: [
          { before: item('rice', '10'), after: item('rice', '50') },
          { before: item('oil', '5'), after: item('oil', '4') },
        ],
      },
    ],
  });
});

test('a new place in the trip, or the same line typed again, is no difference', () => {
  const before = revision([invoice('1', [item('rice', '10')])]);
  const after = revision([invoice('1', [item('retyped', '10.0', 'rice')], { series: null })], {
    sequence: 4,
  });
  expect(differenceBetween(before, after)).toBeNull();
  expect(restToDeliver(before, after)).toEqual([]);
  expect(revisionOf({ ...before, sequence: 4, notes: [] })).toEqual(before);
});

test('the rest is what was raised or added, with its share of the value and weight', () => {
  expect(restToDeliver(signed, newest)).toEqual([
    invoice('1', [item('rice', '40')], { totalValue: '380.50', weightKg: '79.5', volumes: null }),
    televisions,
  ]);
});

test('what was signed and the rest add up to the larger quantity of every item', () => {
  const names = ['rice', 'oil', 'salt'];
  const revisions = fc.dictionary(fc.constantFrom(...names), fc.nat(9)).map(counts =>
    revision([
      invoice(
        '1',
        Object.entries(counts).map(([id, count]) => item(id, String(count))),
      ),
    ]),
  );
  const countIn = (invoices, id) =>
    Number(invoices[0]?.items.find(each => each.id === id)?.quantity ?? 0);
  fc.assert(
    fc.property(revisions, revisions, (before, after) => {
      for (const id of names) {
        const [was, is, rest] = [before.invoices, after.invoices, restToDeliver(before, after)].map(
          each => countIn(each, id),
        );
        expect(was + rest).toBe(Math.max(was, is));
      }
    }),
  );
});
