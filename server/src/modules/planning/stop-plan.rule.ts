import { NOWHERE } from '@haulnote/contract/core/place.util';
import type { EditedInvoice, StopPlan } from '@haulnote/contract/planning/stop.schema';
import { noFieldLeft } from '../../shared/no-field-left.util';
import type { InvoiceChanges, StopFieldChanges, StopFields } from '../stops';

export const fieldsOfPlan = ({ pin, invoices, ...fields }: StopPlan): StopFields => ({
  ...fields,
  ...(pin ?? NOWHERE),
});

export const fieldChangesOf = (changes: Partial<StopPlan>): StopFieldChanges => {
  const {
    customer,
    addressText,
    addressParts,
    pin,
    reference,
    instructions,
    window,
    invoices,
    ...rest
  } = changes;
  noFieldLeft(rest);
  const place = pin === null ? NOWHERE : pin;
  return {
    customer,
    addressText,
    addressParts,
    reference,
    instructions,
    window,
    lat: place?.lat,
    lng: place?.lng,
  };
};

/** Replaces all of a stop's invoices. An id is kept if the stop already had it, and only once. */
export const invoiceChangesBetween = (
  stored: readonly EditedInvoice[],
  edited: readonly EditedInvoice[],
): InvoiceChanges => {
  const unclaimed = new Set(
    stored.flatMap(invoice => [invoice, ...invoice.items]).map(({ id }) => id),
  );
  const claim = (id: string | null): string | undefined =>
    id && unclaimed.delete(id) ? id : undefined;
  return {
    removedIds: stored.flatMap(({ id }) => id ?? []),
    written: edited.map((invoice, position) => ({
      ...invoice,
      id: claim(invoice.id),
      position,
      items: invoice.items.map(item => ({ ...item, id: claim(item.id) })),
    })),
  };
};
