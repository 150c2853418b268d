import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { createApiClient } from '../../dev/api-client';
import { plannedStop, plannedStopWithInvoices } from './records';

export const itemsOf = (length: number) =>
  Array.from({ length }, (_, n) => ({
    description: `Biscoito recheado sabor chocolate 140 g, lote ${n}`,
    quantity: '12',
    unit: 'CX',
  }));

/** Stop n, with so many invoices of so many items each. */
export const loadedStop = (n: number, invoices: number, items: number) => ({
  ...plannedStop(n),
  invoices: plannedStopWithInvoices(n, invoices).invoices.map(invoice => ({
    ...invoice,
    items: itemsOf(items),
  })),
});

export const loadedStops = (length: number, invoices: number, items: number) =>
  Array.from({ length }, (_, index) => loadedStop(index + 1, invoices, items));

// As in `rowOf`, so that a file can name the same trip.
const plannedStart = '2027-01-18T10:30:00.000Z';

export const erpTripOf = (deliveries, code = 'R-1') => ({
  code,
  vehiclePlate: 'RIO2A18',
  plannedStart,
  deliveries,
});

export const erpOf = async ({ url }, { admin }) => {
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'Billing' } });
  return createApiClient(url, { authorization: `Bearer ${secret}` });
};
