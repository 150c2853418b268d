import { invoicesOfNote, resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { ReactNode } from 'react';
import { NoteProof } from '../../proof';
import { InvoiceLines } from './invoice-lines.component';
import { UnseenChanges, UnseenEdit } from './unseen-changes.component';

interface NoteDetailProps {
  stop: Delivery;
  note: Note;
  /** The stop's invoices are in view, and they hold the counts of the note that stands. */
  isBelowInvoices?: boolean;
}

/** A note's counts by invoice, and what the office had changed meanwhile. */
export const NoteCounts = ({ stop, note, isBelowInvoices }: NoteDetailProps): ReactNode => {
  const stands = resolvingNoteOf(stop) === note;
  const showsCounts = note.outcome !== 'attempted' && !(stands && isBelowInvoices);
  return (
    <>
      {stands && note.missedEdit && <UnseenEdit stop={stop} />}
      {!stands && note.revision && !note.isRevisionLost && note.outcome !== 'attempted' && (
        <UnseenChanges seen={note.revision} newest={stop} />
      )}
      {showsCounts && <InvoiceLines invoices={invoicesOfNote(stop, note)} />}
    </>
  );
};

export const NoteDetail = (props: NoteDetailProps): ReactNode => (
  <>
    <NoteProof note={props.note} invoices={props.stop.invoices} />
    <NoteCounts {...props} />
  </>
);
