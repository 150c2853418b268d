import { expect, test } from 'vitest';
import { accessKeyOf } from '../../../../test/support/records';
import { findByKey } from '../scanned-invoice.rule';

const KEY = accessKeyOf(48_213);
const tripOf = (...invoices) => ({
  deliveries: [
    { invoices: invoices.map(fields => ({ accessKey: '', number: '048.213', ...fields })) },
  ],
});
const found = (...trips) => findByKey(trips, KEY)?.invoice.id;

test('an invoice with no key is known by the number that the key spells', () => {
  expect(found(tripOf({ id: 'a', series: '1', shipper: { taxId: '11222333000181' } }))).toBe('a');
});

test('a number alone never outweighs a key, another issuer or series, or a doubt', () => {
  expect(found(tripOf({ id: 'a' }), tripOf({ id: 'b', accessKey: KEY }))).toBe('b');
  expect(found(tripOf({ id: 'a', shipper: { taxId: '99888777000100' } }))).toBeUndefined();
  expect(found(tripOf({ id: 'a', series: '2' }))).toBeUndefined();
  expect(found(tripOf({ id: 'a' }, { id: 'b' }))).toBeUndefined();
});
