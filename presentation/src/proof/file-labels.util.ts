import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import type { NoteFile } from '@haulnote/contract/proof/note-files.rule';
import { withReason } from '../corrections/correction-wording.util';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { proofText } from './proof.locales';

export interface ProofWords {
  t: TranslateOf<typeof proofText>;
  format: Format;
}

export interface FileLabels {
  label: string;
  /** Who added it after the note was saved, and when. */
  addedLater?: string;
}

/** Names a note's files, the same on screen and on paper. */
export const labelFiles = <File extends NoteFile>(
  files: readonly File[],
  invoices: readonly Pick<RevisionInvoice, 'id' | 'number'>[],
  { t, format }: ProofWords,
): (File & FileLabels)[] => {
  const photos = files.filter(({ role }) => role === 'photo');
  const labelOf = (file: File): string => {
    if (file.role === 'photo') return t('photo', { number: photos.indexOf(file) + 1 });
    const numbers = invoices
      .filter(({ id }) => file.invoiceIds?.includes(id))
      .map(({ number }) => number)
      .join(', ');
    return numbers ? t('stubOf', { numbers }) : (file.name ?? t(file.role));
  };
  const originOf = ({
    authorName,
    createdAt,
    enteredByOffice,
  }: Required<NoteFile>['added']): string => {
    const values = { author: authorName, at: format.timestamp(createdAt) };
    return enteredByOffice
      ? withReason(t('officeEntry', values), enteredByOffice.reason)
      : t('addedLater', values);
  };
  return files.map(file => ({
    ...file,
    label: labelOf(file),
    addedLater: file.added && originOf(file.added),
  }));
};
