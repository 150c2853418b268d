import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { RevisionItem } from '@haulnote/contract/deliveries/revision.schema';
import { sql, type Selectable } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import type { InvoicesTable } from '../../core/database/tables';
import { updateMany } from '../../core/database/update-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { withCents } from '../../shared/decimals.util';
import { noFieldLeft } from '../../shared/no-field-left.util';
import { addShippers, type KnownShipper } from '../address-book';
import {
  bareNumberOf,
  isCorrectionOf,
  isSameInvoice,
  type InvoiceIdentity,
} from './invoice-identity.rule';
import type { InvoiceInRevision, InvoiceToWrite } from './stop.interface';

type InvoiceRow = Selectable<InvoicesTable>;

export interface InvoiceRegister {
  /** Gives one stop's invoices their ids. `earlier` are the invoices of its revisions so far. */
  identify(
    invoices: readonly InvoiceToWrite[],
    customerId: string,
    earlier?: readonly InvoiceInRevision[],
  ): InvoiceInRevision[];
  /** Stores the invoices that were new, and what was learned of known ones. */
  save(): Promise<void>;
}

const loadByNumber = async (
  { db, companyId }: CompanyTransaction,
  invoices: readonly InvoiceToWrite[],
): Promise<Map<string, InvoiceRow[]>> => {
  const numbers = new Set(invoices.map(({ number }) => bareNumberOf(number)));
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  const { rows } = await sql<InvoiceRow>`
    select found.* from unnest(${[...numbers]}::text[]) wanted, lateral (
      select * from invoices
      where company_id = ${companyId} and invoice_key(number) collate "C" = invoice_key(wanted)
      offset 0
    ) found`.execute(db);
  return groupBy(rows, ({ number }) => bareNumberOf(number));
};

/** An item keeps an id that the stop already had, and only once. */
const identifyItems = ({ items }: InvoiceToWrite, unclaimedIds: Set<string>): RevisionItem[] =>
  items.map(({ id, description, quantity, unit, ...rest }) => {
    noFieldLeft(rest);
    return {
      id: id && unclaimedIds.delete(id) ? id : timeOrderedId(),
      description,
      quantity,
      unit,
    };
  });

const toRevisionInvoice = (
  invoice: InvoiceToWrite,
  id: string,
  items: RevisionItem[],
  known: KnownShipper | undefined,
): InvoiceInRevision => {
  const {
    id: _id,
    items: _items,
    isPart: _isPart,
    isFree: _isFree,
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
  return {
    id,
    number,
    accessKey,
    totalValue: withCents(totalValue),
    issuedAt,
    shipperId: known?.id ?? null,
    shipper: known
      ? { name: shipper?.name || known.name, taxId: shipper?.taxId || known.taxId }
      : null,
    series: series || null,
    weightKg: weightKg ?? null,
    volumes: volumes ?? null,
    remark: remark || null,
    items,
  };
};

/** Opens the company's invoices to a write of these, so that one which goes out again keeps its id. */
export const openInvoiceRegister = async (
  tx: CompanyTransaction,
  allInvoices: readonly InvoiceToWrite[],
): Promise<InvoiceRegister> => {
  const { db, companyId } = tx;
  const [shipperOf, byNumber] = await sideBySide(
    addShippers(tx, allInvoices),
    loadByNumber(tx, allInvoices),
  );
  const added: InvoiceRow[] = [];
  const corrected = new Set<InvoiceRow>();

  const namesakesOf = ({ number }: InvoiceIdentity) => byNumber.get(bareNumberOf(number)) ?? [];

  const add = (identity: InvoiceIdentity): string => {
    const row = { id: timeOrderedId(), companyId, ...identity };
    added.push(row);
    byNumber.set(bareNumberOf(row.number), namesakesOf(row).concat(row));
    return row.id;
  };

  const correct = (id: string, identity: InvoiceIdentity): string => {
    const row = namesakesOf(identity).find(each => each.id === id);
    const learned = Object.entries(identity).filter(
      ([field, value]) => value && value !== row?.[field as keyof InvoiceIdentity],
    );
    if (row && learned.length > 0) corrected.add(Object.assign(row, Object.fromEntries(learned)));
    return id;
  };

  const identify: InvoiceRegister['identify'] = (invoices, customerId, earlier = []) => {
    const unclaimedItemIds = new Set(earlier.flatMap(({ items }) => items.map(({ id }) => id)));
    const takenIds = new Set<string>();

    const findKnownId = (
      invoice: InvoiceToWrite,
      identity: InvoiceIdentity,
    ): string | undefined => {
      const edited = earlier.filter(
        each => each.id === invoice.id && isCorrectionOf(each, invoice),
      );
      const same = namesakesOf(identity).filter(row => isSameInvoice(row, identity));
      const retyped = same.filter(row => earlier.some(({ id }) => id === row.id));
      return [...edited, ...retyped, ...same].find(({ id }) => !takenIds.has(id))?.id;
    };

    return invoices.map(invoice => {
      const shipper = shipperOf(invoice);
      const { number, accessKey, issuedAt, series } = invoice;
      const identity = {
        customerId,
        shipperId: shipper?.id ?? null,
        series: series || null,
        number,
        accessKey,
        issuedAt,
      };
      const knownId = findKnownId(invoice, identity);
      const id = knownId ? correct(knownId, identity) : add(identity);
      takenIds.add(id);
      const written = toRevisionInvoice(
        invoice,
        id,
        identifyItems(invoice, unclaimedItemIds),
        shipper,
      );
      if (invoice.isFree && Number(invoice.totalValue) === 0) written.isFree = true;
      const isPart = invoice.isPart ?? earlier.find(each => each.id === id)?.isPart;
      return isPart ? { ...written, isPart } : written;
    });
  };

  const save = async (): Promise<void> => {
    await copyMany(db, 'invoices', added);
    await updateMany(db, 'invoices', [...corrected]);
  };
  return { identify, save };
};
