import { knownValueOf } from '@haulnote/contract/deliveries/goods.rule';
import { hasRightCheckDigit } from '@haulnote/contract/deliveries/access-key.rule';
import { WINDOW_SEPARATOR } from '@haulnote/contract/imports/change.schema';
import { nameIdentityOf, taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { withCents, withoutZeros } from '../../../shared/decimals.util';
import { noFieldLeft } from '../../../shared/no-field-left.util';
import { bareNumberOf, type InvoiceToWrite, type StopFields } from '../../stops';

/** A field as text, so that any two compare and show alike. Undefined is blank, and null is unknown. */
export type Value = string | undefined | null;

export type Values<Field extends string> = Partial<Record<Field, Value>>;

export const pinValueOf = ({ lat, lng }: Pick<StopFields, 'lat' | 'lng'>): string | undefined =>
  lat === null ? undefined : `${lat}, ${lng}`;

/** The names are those of the columns that a sheet can have, and they are stored. */
export const valuesOfStop = (stop: StopFields) => {
  const { customer, addressParts: parts, window } = stop;
  return {
    customerName: customer.name,
    taxId: customer.taxId || undefined,
    phone: customer.phone || undefined,
    email: customer.email || undefined,
    addressText: stop.addressText,
    district: parts?.district || undefined,
    city: parts?.city || undefined,
    state: parts?.state || undefined,
    postalCode: parts?.postalCode || undefined,
    municipalityCode: parts?.municipalityCode || undefined,
    coordinates: pinValueOf(stop),
    reference: stop.reference || undefined,
    instructions: stop.instructions || undefined,
    window: window ? window.from + WINDOW_SEPARATOR + window.to : undefined,
  };
};
export type StopField = keyof ReturnType<typeof valuesOfStop>;
export type StopValues = Values<StopField>;

export const stopOfValues = (values: StopValues): StopFields => {
  const { district = null, city = null, state = null, postalCode = null } = values;
  const municipalityCode = values.municipalityCode ?? null;
  const parts = { district, city, state, postalCode, municipalityCode };
  const [lat = null, lng = null] = values.coordinates?.split(',').map(Number) ?? [];
  const [from, to] = values.window?.split(WINDOW_SEPARATOR) ?? [];
  return {
    customer: {
      name: values.customerName ?? '',
      taxId: values.taxId ?? '',
      phone: values.phone ?? '',
      email: values.email ?? null,
    },
    addressText: values.addressText ?? '',
    addressParts: Object.values(parts).some(Boolean) ? parts : null,
    lat,
    lng,
    reference: values.reference ?? null,
    instructions: values.instructions ?? null,
    window: from && to ? { from, to } : null,
  };
};

export const valuesOfInvoice = (invoice: InvoiceToWrite) => ({
  invoiceNumber: invoice.number,
  accessKey: invoice.accessKey || undefined,
  totalValue: knownValueOf(invoice) ? withCents(invoice.totalValue) : undefined,
  issuedAt: invoice.issuedAt ?? undefined,
  shipperName: invoice.shipper?.name || undefined,
  shipperTaxId: invoice.shipper?.taxId || undefined,
  series: invoice.series || undefined,
  weightKg: invoice.weightKg ? withoutZeros(invoice.weightKg) : undefined,
  volumes: invoice.volumes?.toString(),
  remark: invoice.remark || undefined,
});
export type InvoiceField = keyof ReturnType<typeof valuesOfInvoice>;
export type InvoiceValues = Values<InvoiceField>;

export const invoiceOfValues = (values: InvoiceValues): Omit<InvoiceToWrite, 'items'> => {
  const shipper = { name: values.shipperName ?? '', taxId: values.shipperTaxId ?? '' };
  return {
    number: values.invoiceNumber ?? '',
    accessKey: values.accessKey ?? '',
    totalValue: values.totalValue ?? '0.00',
    isFree: values.totalValue === '0.00',
    issuedAt: values.issuedAt ?? null,
    shipper: shipper.name || shipper.taxId ? shipper : null,
    series: values.series ?? null,
    weightKg: values.weightKg ?? null,
    volumes: values.volumes ? Number(values.volumes) : null,
    remark: values.remark ?? null,
  };
};

export type Item = InvoiceToWrite['items'][number];

/** A quantity means nothing without its unit, so the two merge as one value. */
export const amountOf = ({ id, description, quantity, unit, ...rest }: Item): string => {
  noFieldLeft(rest);
  return `${withoutZeros(quantity)} ${unit}`.trim();
};

const differ = (a: Value, b: Value, identityOf: (text: string) => string | null): boolean =>
  a && b ? identityOf(a) !== identityOf(b) : false;

const haveOtherShippers = (a: InvoiceValues, b: InvoiceValues): boolean =>
  a.shipperTaxId && b.shipperTaxId
    ? differ(a.shipperTaxId, b.shipperTaxId, taxIdentityOf)
    : differ(a.shipperName, b.shipperName, nameIdentityOf);

/** Whether nothing that the two say of themselves tells them apart. */
export const mayBeOneInvoice = (a: InvoiceValues, b: InvoiceValues): boolean => {
  if (hasRightCheckDigit(a.accessKey ?? '') && hasRightCheckDigit(b.accessKey ?? ''))
    return a.accessKey === b.accessKey;
  return (
    bareNumberOf(a.invoiceNumber ?? '') === bareNumberOf(b.invoiceNumber ?? '') &&
    !haveOtherShippers(a, b) &&
    !differ(a.series, b.series, bareNumberOf)
  );
};
