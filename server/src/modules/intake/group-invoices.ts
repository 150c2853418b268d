import { LIMITS } from '@haulnote/contract/core/limits';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedInvoice } from '@haulnote/contract/planning/plan.schema';
import Big from 'big.js';
import type { Findings } from './findings';
import type { IncomingInvoice, IncomingRow, Origin, Source } from './intake.interface';
import { kindOf } from './merge/said';

interface SeenInvoice {
  invoice: IncomingInvoice;
  stopKey: string;
  /** The one source whose items count, so that a second copy does not double them. */
  itemSource: Source | undefined;
  lastSource: Source;
  /** Another invoice of this number for this customer. */
  namesake: SeenInvoice | undefined;
}

/** What a row's invoice is to its stop: new, there already, or on another stop, where it stays. */
export type InvoicePlacing = IncomingInvoice | 'known' | 'elsewhere';

const bare = (number: string): string => number.replace(/^0+/, '');

const differ = (
  a: string | null,
  b: string | null,
  gist: (text: string) => string = String,
): boolean => Boolean(a && b && a !== b && gist(a) !== gist(b));

const hasOtherShipper = (
  { shipper: first, origin }: IncomingInvoice,
  { shipper }: PlannedInvoice,
  source: Source,
): boolean => {
  if (!first || !shipper) return false;
  if (first.taxId && shipper.taxId)
    return customerIdentityOf(first) !== customerIdentityOf(shipper);
  // A spreadsheet's short name says nothing against the legal name in the invoice's XML.
  const isNamedAlike = origin.source === source || first.taxId === shipper.taxId;
  return isNamedAlike && differ(first.name, shipper.name, plainWords);
};

const isAnother = (invoice: IncomingInvoice, given: PlannedInvoice, source: Source): boolean =>
  differ(invoice.accessKey, given.accessKey) ||
  differ(invoice.series, given.series, bare) ||
  hasOtherShipper(invoice, given, source);

const mergeAmounts = (
  invoice: IncomingInvoice,
  given: PlannedInvoice,
  origin: Origin,
  findings: Findings,
): void => {
  const isSameSource = invoice.origin.source === origin.source;
  const merged = (field: 'totalValue' | 'weightKg' | 'volumes'): Big | undefined => {
    const [before, added] = [invoice[field], given[field]].map(amount =>
      amount ? Big(amount) : undefined,
    );
    if (!before || !added) return before ?? added;
    if (origin.source.amountsByItem?.includes(field))
      return isSameSource ? before.plus(added) : before;
    if (before.eq(added)) return before;
    findings[field === 'totalValue' ? 'error' : 'warn'](
      `invoice_conflict:${invoice.origin.row}`,
      origin,
      field,
      String(given[field]),
    );
    return before;
  };
  invoice.totalValue = merged('totalValue')?.toFixed(2) ?? '';
  invoice.isFree ||= given.isFree;
  invoice.weightKg = merged('weightKg')?.toFixed() ?? null;
  invoice.volumes = merged('volumes')?.toNumber() ?? invoice.volumes;
};

/** Each may come alone next time, and is then held against its own word. */
const keepParts = (invoice: IncomingInvoice, given: PlannedInvoice, origin: Origin): void => {
  if (kindOf(origin) !== 'xml' || kindOf(invoice.origin) === 'xml') return;
  const [xml] = (invoice.parts ??= [
    { ...given, items: [], origin, isValueMissing: false },
    { ...invoice, items: [...invoice.items] },
  ]);
  if (xml.origin.source === origin.source) xml.items.push(...given.items);
};

const mergeInvoice = (
  seen: SeenInvoice,
  given: PlannedInvoice,
  origin: Origin,
  findings: Findings,
): void => {
  const { invoice } = seen;
  keepParts(invoice, given, origin);
  if (differ(invoice.issuedAt, given.issuedAt))
    findings.error(
      `invoice_conflict:${invoice.origin.row}`,
      origin,
      'issuedAt',
      given.issuedAt ?? '',
    );
  invoice.accessKey ||= given.accessKey;
  invoice.issuedAt ??= given.issuedAt;
  invoice.series ??= given.series;
  invoice.remark ??= given.remark;
  if (!invoice.shipper?.taxId) invoice.shipper = given.shipper ?? invoice.shipper;
  mergeAmounts(invoice, given, origin, findings);

  if (given.items.length > 0) seen.itemSource ??= origin.source;
  if (seen.itemSource === origin.source) given.items.forEach(item => invoice.items.push(item));
  else if (seen.lastSource !== origin.source)
    findings.warn(
      `repeated_invoice:${invoice.origin.source.file}`,
      origin,
      'invoiceNumber',
      given.number,
    );
  seen.lastSource = origin.source;
};

/** Joins the rows of each invoice, which is known by its key, else by customer, number, series and shipper. */
export const createInvoiceGrouper = (
  findings: Findings,
): ((row: IncomingRow, given: PlannedInvoice, stopKey: string) => InvoicePlacing) => {
  const byKey = new Map<string, SeenInvoice>();
  const byNumber = new Map<string, SeenInvoice>();

  return ({ origin, stop }, given, stopKey) => {
    const { source } = origin;
    const { accessKey, number } = given;
    const numberKey = `${customerIdentityOf(stop.customer)}\n${bare(number)}`;
    const namesake = byNumber.get(numberKey);
    let seen = namesake;
    while (seen && isAnother(seen.invoice, given, source)) seen = seen.namesake;
    seen = byKey.get(accessKey) ?? seen;

    if (!seen) {
      const invoice = Object.assign(given, { origin, isValueMissing: false });
      const entry = {
        invoice,
        stopKey,
        itemSource: given.items.length > 0 ? source : undefined,
        lastSource: source,
        namesake,
      };
      byNumber.set(numberKey, entry);
      if (isAccessKey(accessKey)) byKey.set(accessKey, entry);
      return invoice;
    }

    const first = seen.invoice.origin;
    if (first.source === source && bare(seen.invoice.number) !== bare(number))
      findings.error(`key_reused:${first.row}`, origin, 'accessKey', accessKey);
    else if (first.source === source && seen.stopKey !== stopKey)
      findings.error(
        `invoice_elsewhere:${first.row}`,
        origin,
        source.columns.invoiceNumber ? 'invoiceNumber' : 'reference',
        number,
      );
    else mergeInvoice(seen, given, origin, findings);
    return seen.stopKey === stopKey ? 'known' : 'elsewhere';
  };
};

/** Checks an invoice once all its rows are in. */
export const finishInvoice = (invoice: IncomingInvoice, findings: Findings): void => {
  const { origin } = invoice;
  if (invoice.items.length > LIMITS.itemsPerInvoice)
    findings.error(`too_many:${LIMITS.itemsPerInvoice}`, origin, 'description');
  if (invoice.totalValue) return;
  // The API has a value for every invoice, and zero there stands for none.
  invoice.totalValue = '0.00';
  invoice.isValueMissing = true;
  const column = (['totalValue', 'itemValue'] as const).find(field => origin.source.columns[field]);
  if (column) findings.warn('no_value', origin, column);
};
