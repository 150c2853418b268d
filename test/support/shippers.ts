import { plannedStop } from './records';

export const FOODS = { name: 'Alimentos Serra Azul', taxId: '11222333000181' };
export const ELECTRONICS = { name: 'Eletro Sul', taxId: '45723174000110' };

const invoiceOf = (shipper, number, totalValue, [description, quantity, unit]) => ({
  shipper,
  number,
  totalValue,
  accessKey: '',
  issuedAt: '2026-12-01',
  items: [{ description, quantity, unit }],
});

/** Rice and beans from one shipper, and televisions from another. */
export const stopOfTwoShippers = () => ({
  ...plannedStop(1),
  invoices: [
    invoiceOf(FOODS, '48213', '1250.50', ['Rice 5 kg', '10', 'CX']),
    invoiceOf(FOODS, '48214', '310.00', ['Beans', '4', 'CX']),
    invoiceOf(ELECTRONICS, '7781', '8997.00', ['Television', '3', 'UN']),
  ],
});

/** The fields of a note that delivers that stop but for its televisions. */
export const refusingTelevisions = ({ invoices }, otherInvoices = []) => ({
  outcome: 'partial',
  occurrenceCode: '03',
  invoices: [...otherInvoices, { id: invoices[2].id, outcome: 'refused', occurrenceCode: '03' }],
});
