import { randomUUID } from 'node:crypto';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { Selectable } from 'kysely';
import type { DeliveriesTable, InvoicesTable, ItemsTable } from '../../core/database/tables';
import { noFieldLeft } from '../../shared/no-field-left.util';
import type { InvoiceToWrite, StopFieldChanges, StopFields } from './stop.interface';

/** They say where a stop is and how it fared. Any other column must come from one of its fields. */
type BookkeepingColumn =
  | 'id'
  | 'companyId'
  | 'entry'
  | 'tripId'
  | 'sequence'
  | 'plannedAt'
  | 'tripDriverId'
  | 'status'
  | 'returnReason'
  | 'returnedAt'
  | 'editedAt'
  | 'sources';

type FieldColumns = Omit<Selectable<DeliveriesTable>, BookkeepingColumn>;

type ColumnChanges = { [Column in keyof FieldColumns]: FieldColumns[Column] | undefined };

/** By identity. */
type CustomerIds = Map<string, string>;

/** The one place where a stop's fields meet its columns. A new one of either is a type error here. */
export function columnsOf(fields: StopFields, customerIds: CustomerIds): FieldColumns;
export function columnsOf(fields: StopFieldChanges, customerIds: CustomerIds): ColumnChanges;
export function columnsOf(fields: StopFieldChanges, customerIds: CustomerIds): ColumnChanges {
  const {
    customer,
    addressText,
    lat,
    lng,
    addressParts,
    reference,
    instructions,
    window,
    ...rest
  } = fields;
  noFieldLeft(rest);
  const customerId = customer && customerIds.get(customerIdentityOf(customer));
  return { customerId, addressText, lat, lng };
}

interface InvoiceRows {
  invoices: Selectable<InvoicesTable>[];
  items: Selectable<ItemsTable>[];
}

export const invoiceRowsOf = (
  companyId: string,
  stops: readonly { id: string; invoices: readonly InvoiceToWrite[] }[],
): InvoiceRows => {
  const rows: InvoiceRows = { invoices: [], items: [] };
  for (const { id: deliveryId, invoices } of stops) {
    for (const { id: invoiceId = randomUUID(), items, ...invoice } of invoices) {
      const {
        position,
        number,
        accessKey,
        totalValue,
        issuedAt,
        shipper,
        series,
        weightKg,
        volumes,
        remark,
        ...rest
      } = invoice;
      noFieldLeft(rest);
      rows.invoices.push({
        id: invoiceId,
        companyId,
        deliveryId,
        position,
        number,
        accessKey,
        totalValue,
        issuedAt,
      });
      items.forEach(({ id = randomUUID(), description, quantity, unit, ...restOfItem }, index) => {
        noFieldLeft(restOfItem);
        rows.items.push({ id, companyId, invoiceId, position: index, description, quantity, unit });
      });
    }
  }
  return rows;
};
