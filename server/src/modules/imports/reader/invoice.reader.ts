import { LIMITS } from '@haulnote/contract/core/limits';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { PlannedInvoice, PlannedItem } from '@haulnote/contract/planning/plan.schema';
import { withCents } from '../../../shared/decimals.util';
import { checkAccessKey, type Findings } from '../../intake';
import type { RowValues } from './row-values';
import { readPadded } from './stop.reader';

const GROUPED_DIGITS = /^\d{1,3}([., ]\d{3})+$/;

export const withoutGrouping = (typed: string): string =>
  GROUPED_DIGITS.test(typed) ? typed.replace(/\D/g, '') : typed;

export const readItems = (row: RowValues): PlannedItem[] => {
  const [description, quantity] = [
    row.text('description', Infinity),
    row.text('quantity', Infinity),
  ];
  if (description && quantity)
    return [
      {
        description: row.text('description', LIMITS.address),
        quantity: row.decimal('quantity'),
        unit: row.text('unit'),
      },
    ];
  if (description || quantity) row.warn('item_left_out', description ? 'description' : 'quantity');
  return [];
};

const readVolumes = (row: RowValues): number | null => {
  const typed = withoutGrouping(
    row.text('volumes').replace(/[.,]00?$| ?(vol|cx|caixa|bulto|box)\p{L}*\.?$/iu, ''),
  );
  if (/^\d+$/.test(typed) && Number(typed) <= LIMITS.volumes) return Number(typed);
  if (typed) row.warn('value_left_out', 'volumes');
  return null;
};

const readShipper = (row: RowValues, country: string): PlannedInvoice['shipper'] => {
  const [name, taxId] = [row.text('shipperName'), readPadded(row, 'shipperTaxId', country)];
  return name || taxId ? { name, taxId } : null;
};

/** Its value is '' when the row gives none. */
export const readInvoice = (
  row: RowValues,
  country: string,
  findings: Findings,
): PlannedInvoice | null => {
  const accessKey = checkAccessKey(row.code('accessKey'), row.origin, findings);
  const value = row.decimal(row.has('totalValue') ? 'totalValue' : 'itemValue');
  const invoice = {
    number: withoutGrouping(row.code('invoiceNumber')),
    accessKey,
    totalValue: value && withCents(value),
    isFree: value !== '' && Number(value) === 0,
    issuedAt: row.moment('issuedAt').slice(0, 10) || null,
    shipper: readShipper(row, country),
    series: row.code('series') || null,
    weightKg: row.decimal('weightKg') || null,
    volumes: readVolumes(row),
    remark: row.prose('remark') || null,
    items: readItems(row),
  };
  if (!invoice.number && isAccessKey(accessKey))
    invoice.number = String(Number(accessKey.slice(25, 34)));
  if (invoice.number) return invoice;

  // Goods that travel without an invoice go by their order's number.
  const hasGoods =
    invoice.items.length > 0 ||
    [value, invoice.weightKg, invoice.volumes].some(amount => Number(amount) > 0);
  if (hasGoods || !row.has('invoiceNumber'))
    invoice.number = withoutGrouping(row.code('reference'));
  if (invoice.number) return invoice;
  if (hasGoods || accessKey)
    row.warn('no_invoice_number', row.has('invoiceNumber') ? 'invoiceNumber' : 'reference');
  return null;
};
