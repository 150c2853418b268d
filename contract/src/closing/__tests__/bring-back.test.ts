import { expect, test } from 'vitest';
import { withOutcome } from '../../deliveries/delivery.rule';
import { bringBackOf, expectedCountsOf, invoiceToRedeliver } from '../bring-back.rule';

const invoice = (number, fields = {}) => ({
  id: number,
  number,
  accessKey: '',
  totalValue: '100.00',
  issuedAt: null,
  weightKg: '52',
  volumes: 11,
  items: [
    { id: `${number}-rice`, description: 'Rice', quantity: '10', unit: 'CX' },
    { id: `${number}-cheese`, description: 'Cheese', quantity: '2.5', unit: 'KG' },
  ],
  ...fields,
});

const stop = (note, ...invoices) =>
  withOutcome({
    id: 'stop',
    status: 'pending',
    customer: { name: 'Mercado' },
    invoices,
    notes: [{ id: 'note', flag: null, items: [], ...note }],
  });

const listed = trip =>
  bringBackOf(trip).map(line => [
    line.invoice.number,
    line.cause ?? line.kind,
    ...expectedCountsOf(line),
  ]);

test('a plain day has nothing to bring back', () => {
  expect(listed({ deliveries: [stop({ outcome: 'delivered' }, invoice('1'))] })).toEqual([]);
});

test('a refused invoice comes back whole, a short one in part, and only a received one has a stub', () => {
  const note = {
    outcome: 'partial',
    items: [{ id: '2-cheese', deliveredQuantity: '2.2' }],
    invoices: [
      { id: '1', outcome: 'refused' },
      { id: '3', stubKey: 'photo' },
    ],
  };
  const required = { stubRequired: true };
  const invoices = [invoice('1', required), invoice('2', required), invoice('3'), invoice('4')];
  expect(listed({ deliveries: [stop(note, ...invoices)] })).toEqual([
    ['1', 'refused', '10', '2.5'],
    ['2', 'partial', '0.3'],
    ['2', 'stub', '1'],
    ['3', 'stub', '1'],
  ]);
});

test('a stop that was handed back is expected, unless it rejoined the trip and was delivered', () => {
  const invoices = [invoice('1', { items: [] })];
  const undelivered = [{ id: 'stop', customerName: 'Mercado', cause: 'handed_back', invoices }];
  expect(listed({ deliveries: [], undelivered })).toEqual([['1', 'handed_back', '11']]);
  expect(
    listed({ deliveries: [stop({ outcome: 'delivered' }, ...invoices)], undelivered }),
  ).toEqual([]);
});

test('an invoice goes out again with what was counted, and keeps its weight only when whole', () => {
  const line = { invoice: invoice('1') };
  expect(invoiceToRedeliver(line, ['10', '2.50'])).toBe(line.invoice);
  expect(invoiceToRedeliver(line, ['0', '0'])).toBeNull();
  expect(invoiceToRedeliver(line, ['8', '0'])).toMatchObject({
    weightKg: null,
    items: [{ description: 'Rice', quantity: '8' }],
  });
  expect(invoiceToRedeliver({ invoice: invoice('1', { items: [] }) }, ['9']).volumes).toBe(9);
});
