import { expect, test } from 'vitest';
import { matchesSearch } from '../stop-search.rule';

const stop = {
  customer: { name: "Mercado D'Ávila" },
  addressText: 'Rua Sant’Ana, 120 – Maricá, 04900-000',
  invoices: [{ number: '48213', accessKey: '' }],
};

test.each([
  'NF 48213',
  'nf48213',
  'NF-e Nº 000.048.213',
  'nota fiscal 48213',
  'davila',
  'd’avila nf 482',
  'santana 120',
  '04900000',
])('%s finds the stop', typed => expect(matchesSearch(stop, typed)).toBe(true));

test.each(['NF 48214', 'davila norte'])('%s does not', typed =>
  expect(matchesSearch(stop, typed)).toBe(false),
);
