import type { DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import { sideBySide } from '../../core/database/batches';
import type { CompanyTransaction } from '../../core/transaction';
import { findPinToLearn, learnSitePin } from '../address-book';
import { restoreWithdrawnInvoices, withdrawDeliveredInvoices } from './moved-invoices.service';
import { addRest, takeBackRest, type SignedStop } from './rest.service';
import { loadRevisions } from './revisions.query';
import { showing } from './revisions.service';
import { refuseDecidedReturn } from './send-again.service';
import { refreshInvoiceResults } from './stop-invoices.service';
import type { RevisionRow } from './stop.interface';

type ResolvedStop = SignedStop & { outcome: DeliveryStatus };

const loadSignedStop = async (
  { db }: CompanyTransaction,
  stopId: string,
  noteId: string,
): Promise<ResolvedStop> => {
  const { outcome, revisionNumber } = await db
    .selectFrom('deliveryNotes')
    .select(['outcome', 'revisionNumber'])
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow();
  const revisions = (await loadRevisions(db, [stopId]))(stopId);
  const signed = revisions.find(({ number }) => number === revisionNumber) as RevisionRow;
  return { noteId, outcome: outcome as DeliveryStatus, signed, newest: revisions[0] };
};

const show = async (
  tx: CompanyTransaction,
  revision: RevisionRow,
  status: DeliveryStatus,
): Promise<void> => {
  const [, , pin] = await sideBySide(
    tx.db
      .updateTable('deliveries')
      .set({ status, ...showing(revision) })
      .where('id', '=', revision.deliveryId)
      .execute(),
    refreshInvoiceResults(tx, revision.deliveryId),
    findPinToLearn(tx, revision.siteId),
  );
  if (pin) await learnSitePin(tx, revision.siteId, pin);
};

/**
 * Resolves a locked stop by a note that has come to stand. The stop shows what was signed, and
 * whatever the office added since becomes a stop of its own.
 */
export const resolveSignedStop = async (
  tx: CompanyTransaction,
  stop: ResolvedStop,
  { wasDropped = false } = {},
): Promise<void> => {
  await show(tx, stop.signed, stop.outcome);
  if (stop.signed === stop.newest && !wasDropped) return;
  await withdrawDeliveredInvoices(tx, stop, wasDropped ? [] : stop.newest.invoices);
  await addRest(tx, stop);
};

/** As `resolveSignedStop`, for a caller that has not read the note and the stop's revisions. */
export const resolveStop = async (
  tx: CompanyTransaction,
  stopId: string,
  noteId: string,
  options?: { wasDropped?: boolean },
): Promise<void> => resolveSignedStop(tx, await loadSignedStop(tx, stopId, noteId), options);

/** Makes a stop pending again, once its note is set aside. Lock it together with that note's rest. */
export const unresolveStop = async (
  tx: CompanyTransaction,
  stopId: string,
  noteId: string,
): Promise<void> => {
  const stop = await loadSignedStop(tx, stopId, noteId);
  await refuseDecidedReturn(tx, stopId);
  await show(tx, stop.newest, 'pending');
  await takeBackRest(tx, stop);
  await restoreWithdrawnInvoices(tx, stop);
};
