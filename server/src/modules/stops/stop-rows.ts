import { isLocated } from '@haulnote/contract/core/place.util';
import type { StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import { noFieldLeft } from '../../shared/no-field-left.util';
import type { Site } from '../address-book';
import type { RevisionRow, StopFields } from './stop.interface';

/** Any other column must come from one of the stop's fields. */
type BookkeepingColumn =
  'deliveryId' | 'companyId' | 'customerId' | 'siteId' | 'number' | 'editedAt' | 'invoices';

type FieldColumns = Omit<RevisionRow, BookkeepingColumn>;

/** With `fieldsOf`, the one place where a stop's fields meet its columns. A new one of either is a type error here. */
export const columnsOf = (fields: StopFields): FieldColumns => {
  const {
    customer,
    addressText,
    addressParts,
    lat,
    lng,
    reference,
    instructions,
    window,
    ...rest
  } = fields;
  noFieldLeft(rest);
  return {
    name: customer.name,
    taxId: customer.taxId,
    phone: customer.phone,
    email: customer.email,
    addressText,
    addressParts,
    lat,
    lng,
    reference: reference || null,
    instructions: instructions || null,
    windowFrom: window?.from ?? null,
    windowTo: window?.to ?? null,
  };
};

export const fieldsOf = (row: FieldColumns): StopFields => ({
  customer: { name: row.name, taxId: row.taxId, phone: row.phone, email: row.email },
  addressText: row.addressText,
  addressParts: row.addressParts,
  lat: row.lat,
  lng: row.lng,
  reference: row.reference,
  instructions: row.instructions,
  window: row.windowFrom && row.windowTo ? { from: row.windowFrom, to: row.windowTo } : null,
});

export const revisionOfRow = (row: RevisionRow): StopRevision => ({
  editedAt: row.editedAt,
  ...fieldsOf(row),
  invoices: row.invoices.map(({ shipperId, ...invoice }) => invoice),
});

/** What a plan says of a stop wins, and its site fills in the blanks. */
export const fillFromSite = (columns: FieldColumns, site: Site): FieldColumns => {
  const { lat, lng } = isLocated(columns) ? columns : site;
  columns.phone ||= site.phone;
  columns.email ??= site.email;
  columns.addressParts ??= site.addressParts;
  columns.instructions ??= site.instructions;
  return Object.assign(columns, { lat, lng });
};
