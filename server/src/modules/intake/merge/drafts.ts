import type { IncomingInvoice, IncomingStop, Origin } from '../intake.interface';
import type { Findings } from '../findings';
import type { StopDraft } from '../match.interface';
import type { StoredStop } from '../stored-plan.interface';
import type { InvoiceToWrite } from '../../stops';
import { findSaid } from '../pair-stops';
import type { ChangeLog, Propose } from './change-log';

/** The stored stops as an import is about to leave them. */
export interface Drafts extends Pick<Findings, 'warn'> {
  all: Map<StoredStop, StopDraft>;
  of(stored: StoredStop): StopDraft;
  /** Proposes a change to where the stop or one of its invoices goes. */
  proposeMove(stored: StoredStop, origin: Origin): Propose;
  /** Proposes a change to what the driver is shown. One that is taken marks the draft as edited. */
  proposeEdit(draft: StopDraft, origin: Origin): Propose;
  /** Warns that what the source says of a resolved or signed stop is not taken. */
  leaveUnchanged(stored: StoredStop, stop: IncomingStop, invoice?: IncomingInvoice): void;
}

export const newDraftOf = (stored: StoredStop): StopDraft => {
  const { kind, day, lookupKey, tripId, values, invoices, others } = stored.said;
  const said = { kind, day, lookupKey, tripId, values, invoices, others };
  return { stored, fields: stored.fields, invoices: stored.invoices, said, isEdited: false };
};

/** From here on, the invoice counts as a person's. */
export const forgetInvoice = ({ said }: StopDraft, invoice: InvoiceToWrite): void => {
  const forgotten = findSaid(said.invoices, invoice);
  said.invoices = said.invoices.filter(each => each !== forgotten);
};

export const takeOffInvoice = (draft: StopDraft, invoice: InvoiceToWrite): void => {
  forgetInvoice(draft, invoice);
  draft.invoices = draft.invoices.filter(({ id }) => id !== invoice.id);
  draft.isEdited = true;
};

export const createDrafts = (log: ChangeLog, findings: Findings): Drafts => {
  const drafts: Drafts = {
    all: new Map(),
    warn: findings.warn,
    of: stored => {
      const draft = drafts.all.get(stored) ?? newDraftOf(stored);
      drafts.all.set(stored, draft);
      return draft;
    },
    proposeMove: ({ id, tripCode, tripStatus, fields }, origin) =>
      log.about({
        id,
        tripCode,
        origin,
        customerName: fields.customer.name,
        isRunning: tripStatus === 'in_progress',
      }),
    proposeEdit: (draft, origin) => proposal => {
      const decision = drafts.proposeMove(draft.stored, origin)(proposal);
      draft.isEdited ||= decision.isTaken;
      return decision;
    },
    leaveUnchanged: ({ status, tripCode, hasLateNote }, stop, invoice) => {
      const whilePending = hasLateNote ? 'signed_late' : 'already_returned';
      const problem = status === 'pending' ? whilePending : `already_resolved:${tripCode}`;
      if (invoice) findings.warn(problem, invoice.origin, 'invoiceNumber', invoice.number);
      else findings.warn(problem, stop.origin, 'addressText', stop.addressText);
    },
  };
  return drafts;
};
