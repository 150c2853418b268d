import { hasProblems } from '@haulnote/contract/core/problem';
import { checkInvoiceResults } from '@haulnote/contract/deliveries/invoice-result.rule';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionRow } from '../stops';

export interface SeenRevision {
  revision: RevisionRow;
  /** The one that the note names was never stored, and `revision` is the nearest. */
  isLost: boolean;
  missedEdit: boolean;
}

const currentAt = (revisions: readonly RevisionRow[], at: string | null): RevisionRow | undefined =>
  revisions.find(({ editedAt }) => (editedAt ?? '') <= (at ?? ''));

/** The one that was current when the note was made, unless its counts fit only another. */
const inferRevision = (
  revisions: readonly RevisionRow[],
  note: NewNote,
): RevisionRow | undefined => {
  const current = currentAt(revisions, note.createdAt);
  const fits = ({ invoices }: RevisionRow): boolean =>
    !hasProblems(checkInvoiceResults(invoices, note));
  return current && ([current, ...revisions].find(fits) ?? current);
};

/** Which of a stop's revisions, given newest first, a note is about. */
export const findSeenRevision = (
  revisions: readonly RevisionRow[],
  note: NewNote,
): SeenRevision => {
  const { seenEditedAt } = note;
  const seen =
    seenEditedAt === undefined
      ? inferRevision(revisions, note)
      : revisions.find(({ editedAt }) => editedAt === seenEditedAt);
  return {
    revision:
      seen ?? currentAt(revisions, seenEditedAt ?? null) ?? (revisions.at(-1) as RevisionRow),
    isLost: !seen,
    missedEdit: seen !== revisions[0],
  };
};
