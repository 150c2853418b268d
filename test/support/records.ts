import { randomUUID } from 'node:crypto';
import { checkDigitOf } from '@haulnote/contract/deliveries/access-key.rule';

export const now = () => new Date().toISOString();

export const accessKeyOf = (invoiceNumber: number) => {
  const key = `3327011122233300018155001${String(invoiceNumber).padStart(9, '0')}112345678`;
  return key + checkDigitOf(key);
};

/** Stop n is "Customer n", with invoice 1000 + n and two items, in Maricá. */
export const plannedStop = (n: number) => ({
  customer: {
    name: `Customer ${n}`,
    taxId: `${String(n).padStart(8, '0')}000100`,
    phone: '(21) 5555-0100',
    email: null,
  },
  addressText: `Rua Álvares de Castro, ${n * 10} – Maricá`,
  lat: -22.912 - (n % 23) * 0.001,
  lng: -42.812 - (n % 19) * 0.001,
  invoices: [
    {
      number: String(1000 + n),
      accessKey: accessKeyOf(1000 + n),
      totalValue: '1250.50',
      issuedAt: '2026-12-01',
      items: [
        { description: 'Rice 5 kg', quantity: '10', unit: 'CX' },
        { description: 'Cheese', quantity: '2.5', unit: 'KG' },
      ],
    },
  ],
});

/** Stop n with the invoices 1000 + n, 2000 + n and so on. */
export const plannedStopWithInvoices = (n: number, length: number) => ({
  ...plannedStop(n),
  invoices: Array.from({ length }, (_, index) => plannedStop(n + index * 1000).invoices[0]),
});

const GOODS = [
  ['ARROZ BRANCO TIPO 1 5KG', 'FD'],
  ['FEIJAO CARIOCA TIPO 1 1KG', 'FD'],
  ['OLEO DE SOJA PET 900ML', 'CX'],
  ['CAFE TORRADO E MOIDO 500G', 'CX'],
  ['LEITE UHT INTEGRAL 1L', 'CX'],
  ['QUEIJO MUSSARELA PECA', 'KG'],
  ['DETERGENTE NEUTRO 500ML', 'CX'],
];

/** Stop n as a wholesaler's invoices fill it: three of them, with four items each. */
export const wholesaleStop = (n: number) => {
  const stop = plannedStopWithInvoices(n, 3);
  const itemOf = (code: number) => {
    const [name, unit] = GOODS[code % GOODS.length];
    return { description: `${code} ${name}`, quantity: String(1 + (code % 24)), unit };
  };
  return {
    ...stop,
    addressParts: {
      district: 'Centro',
      city: 'Maricá',
      state: 'RJ',
      postalCode: String(24_900_000 + n),
      municipalityCode: '3302700',
    },
    invoices: stop.invoices.map(invoice => {
      const seed = Number(invoice.number) * 7919;
      return {
        ...invoice,
        shipper: { name: 'Alimentos Serra Azul Ltda', taxId: '11222333000181' },
        series: '1',
        totalValue: ((seed % 400_000) / 100).toFixed(2),
        weightKg: String(1 + (seed % 90)),
        volumes: 1 + (seed % 12),
        items: [1, 2, 3, 4].map(line => itemOf(1000 + ((seed + line * 131) % 900))),
      };
    }),
  };
};

const HERE = { lat: -22.92, lng: -42.82 };

export const readingBody = (odometer: number, fields = {}) => ({
  id: randomUUID(),
  odometer,
  at: now(),
  ...HERE,
  ...fields,
});

/** A refusal, which needs no media. */
export const noteBody = ({ id, lat, lng }, fields = {}) => ({
  id: randomUUID(),
  deliveryId: id,
  outcome: 'refused',
  occurrenceCode: '03',
  lat,
  lng,
  createdAt: now(),
  ...fields,
});

export const stopTapBody = ({ id, tripId }, fields = {}) => ({
  id: randomUUID(),
  tripId,
  deliveryId: id,
  type: 'arrived',
  at: now(),
  ...fields,
});

export const journeyEventBody = ({ id }, fields = {}) => ({
  id: randomUUID(),
  tripId: id,
  type: 'driving_start',
  at: now(),
  ...HERE,
  ...fields,
});

export const expenseBody = ({ id }, fields = {}) => ({
  id: randomUUID(),
  tripId: id,
  category: 'toll',
  amount: '12.50',
  date: now().slice(0, 10),
  ...fields,
});

export const problemReportBody = ({ id }, fields = {}) => ({
  id: randomUUID(),
  tripId: id,
  type: 'breakdown',
  isOver: false,
  at: now(),
  ...HERE,
  ...fields,
});
