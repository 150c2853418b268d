import { createHash, hash } from 'node:crypto';
import type { ChangeQuestion, ImportChange } from '@haulnote/contract/imports/change.schema';
import type { ImportChoices, ImportField } from '@haulnote/contract/imports/import.schema';
import type { Origin } from '../intake.interface';
import type { Value } from './values';

/** The stop or trip that a change is about. */
export interface Subject {
  id: string;
  tripCode: string | null;
  customerName?: string;
  origin: Origin;
  isRunning?: boolean;
}

export interface Proposal {
  field: ImportField | 'stop' | 'invoice';
  invoiceNumber?: string;
  item?: string;
  origin?: Origin;
  from?: Value;
  to?: Value;
  question?: ChangeQuestion;
  isTakenByDefault?: boolean;
}

export interface Decision {
  isTaken: boolean;
  /** It is taken, or an operator chose what the Control Tower has. Either way it is not asked again. */
  isSettled: boolean;
}

export type Propose = (proposal: Proposal) => Decision;

export interface Change extends ImportChange {
  field: Proposal['field'];
  origin: Origin;
}

export interface Changes {
  /** Every change that is a question, and the first of the others. */
  changes: Change[];
  changeCount: number;
  /** Of all the changes, and of what was decided on each. */
  changesDigest: string;
}

export interface ChangeLog {
  finish(): Changes;
  about(subject: Subject): Propose;
}

const ID_LENGTH = 16;

export const MOST_CHANGES_SHOWN = 300;

/** Counts every change that a source proposes, and decides each by the operator's answers or safely. */
export const createChangeLog = (answers: ImportChoices['answers']): ChangeLog => {
  const changes: Change[] = [];
  const digest = createHash('sha256');
  let changeCount = 0;

  const propose = (subject: Subject, proposal: Proposal): Decision => {
    const { field, invoiceNumber = null, item = null, from = null, to = null } = proposal;
    const question = proposal.question ?? (subject.isRunning ? 'started' : null);
    const seen = JSON.stringify([subject.id, field, invoiceNumber, item, from, to, question]);
    digest.update(seen);
    changeCount++;
    if (!question && changeCount > MOST_CHANGES_SHOWN) return { isTaken: true, isSettled: true };

    const id = hash('sha256', seen, 'base64url').slice(0, ID_LENGTH);
    const answer = question ? (answers[id] ?? answers[question]) : true;
    const isTaken = answer ?? proposal.isTakenByDefault ?? question === 'started';
    digest.update(String(isTaken));
    changes.push({
      id,
      tripCode: subject.tripCode,
      customerName: subject.customerName ?? null,
      origin: proposal.origin ?? subject.origin,
      invoiceNumber,
      item,
      field,
      from,
      to,
      question,
      isTaken,
    });
    return { isTaken, isSettled: isTaken || (answer === false && question !== 'started') };
  };

  return {
    about: subject => proposal => propose(subject, proposal),
    finish: () => ({ changes, changeCount, changesDigest: digest.digest('base64url') }),
  };
};
