import { expect, test } from 'vitest';
import { mergeInvoices } from '../invoice-merge.rule';

const rice = { id: 'rice', description: 'Rice', quantity: '10', unit: 'CX' };
const cheese = { id: 'cheese', description: 'Cheese', quantity: '2', unit: 'KG' };
const invoice = (fields = {}) => ({
  id: 'a',
  number: '1',
  totalValue: '5',
  items: [rice, cheese],
  ...fields,
});

const merged = (mine, theirs) =>
  ['mine', 'theirs'].map(winner => mergeInvoices({ seen: [invoice()], mine, theirs }, winner));

test('changes to different fields, items and invoices all stand', () => {
  const added = invoice({ id: null, number: '2' });
  const both = [
    invoice({ totalValue: '6', items: [{ ...rice, quantity: '50', unit: 'FD' }] }),
    added,
  ];
  expect(
    merged(
      [invoice({ totalValue: '6', items: [{ ...rice, unit: 'FD' }] }), added],
      [invoice({ items: [{ ...rice, quantity: '50' }, cheese] })],
    ),
  ).toEqual([both, both]);
});

test('the winner decides the disputed field and no other', () => {
  expect(
    merged(
      [invoice({ totalValue: '6', number: '7' })],
      [invoice({ totalValue: '8', items: [rice] })],
    ),
  ).toEqual(['6', '8'].map(totalValue => [invoice({ totalValue, number: '7', items: [rice] })]));
});

test('removing an invoice that the other side changed is a dispute', () => {
  const changed = [invoice({ totalValue: '8' })];
  expect(merged([], changed)).toEqual([[], changed]);
  expect(merged(changed, [])).toEqual([changed, []]);
});

test('a save that is repeated adds its invoice once', () => {
  const stored = [invoice(), invoice({ id: 'b', number: '2', items: [rice] })];
  const sent = [invoice(), invoice({ id: null, number: '2', items: [{ ...rice, id: null }] })];
  expect(merged(sent, stored)).toEqual([stored, stored]);
});
