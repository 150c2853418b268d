import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { sql, type Selectable } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import { isAnyOf, type Database } from '../../core/database/database';
import { insertMany, type NewRow } from '../../core/database/insert-many';
import type { StopInvoicesTable } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';
import { loadLockedStops } from './deliveries.query';
import type { RevisionRow } from './stop.interface';

const rowOf = (companyId: string, deliveryId: string, invoice: RevisionInvoice) => ({
  companyId,
  deliveryId,
  invoiceId: invoice.id,
  isShown: true,
  isPart: invoice.isPart ?? false,
  totalValue: invoice.totalValue,
  weightKg: invoice.weightKg ?? null,
  volumes: invoice.volumes ?? null,
});

const resultOf = (invoice?: Invoice, note?: Note) => ({
  noteId: note?.id ?? null,
  driverId: note?.driverId ?? null,
  recordedAt: note?.createdAt ?? null,
  outcome: invoice?.outcome ?? null,
  occurrenceCode: invoice?.occurrenceCode ?? null,
  stubKey: invoice?.stubKey ?? null,
});

const rowsOfStop = (companyId: string, stop: Delivery): Selectable<StopInvoicesTable>[] => {
  const standing = resolvingNoteOf(stop);
  const signed = stop.notes
    .filter(({ outcome }) => outcome !== 'attempted')
    .flatMap(({ revision }) => revision?.invoices ?? [])
    .map(invoice =>
      Object.assign(rowOf(companyId, stop.id, invoice), resultOf(), { isShown: false }),
    );
  const shown = stop.invoices.map(invoice =>
    Object.assign(rowOf(companyId, stop.id, invoice), resultOf(invoice, standing)),
  );
  return [...new Map([...signed, ...shown].map(row => [row.invoiceId, row])).values()];
};

const rowsOfRevisions = (companyId: string, revisions: readonly RevisionRow[]) =>
  revisions.flatMap(({ deliveryId, invoices }) =>
    invoices.map(invoice => rowOf(companyId, deliveryId, invoice)),
  );

export const listInvoicesOfNewStops = (
  { db, companyId }: CompanyTransaction,
  revisions: readonly RevisionRow[],
): Promise<void> => copyMany(db, 'stopInvoices', rowsOfRevisions(companyId, revisions));

const replaceRows = async (
  db: Database,
  stopIds: readonly string[],
  rows: readonly NewRow<StopInvoicesTable>[],
): Promise<void> => {
  const [former] = await sideBySide(
    db
      .deleteFrom('stopInvoices')
      .where(isAnyOf('deliveryId', stopIds))
      .returning('invoiceId')
      .execute(),
    rows.length > 0 && insertMany(db, 'stopInvoices', rows).execute(),
  );

  // The insert restates its own invoices in `invoice_states`. A trigger on the delete would do each twice.
  const kept = new Set(rows.map(({ invoiceId }) => invoiceId));
  const gone = former.map(({ invoiceId }) => invoiceId).filter(id => !kept.has(id));
  if (gone.length > 0) await sql`select restate_invoices(${gone}::uuid[])`.execute(db);
};

/** Restates locked stops' invoices and results, after a change to their revisions, notes or stubs. */
export const refreshInvoiceResults = async (
  { db, companyId }: CompanyTransaction,
  ...stopIds: string[]
): Promise<void> => {
  const stops = await loadLockedStops(db, companyId, stopIds);
  await replaceRows(
    db,
    stopIds,
    stops.flatMap(stop => rowsOfStop(companyId, stop)),
  );
};

/** As `refreshInvoiceResults`, for stops that show these revisions. Without notes they need not be read again. */
export const relistInvoices = async (
  tx: CompanyTransaction,
  shown: readonly RevisionRow[],
): Promise<void> => {
  const stopIds = shown.map(({ deliveryId }) => deliveryId);
  const notes = await tx.db
    .selectFrom('deliveryNotes')
    .select('id')
    .where(isAnyOf('deliveryId', stopIds))
    .execute();
  if (notes.length > 0) await refreshInvoiceResults(tx, ...stopIds);
  else await replaceRows(tx.db, stopIds, rowsOfRevisions(tx.companyId, shown));
};
