import { displacedNoteOf } from '@haulnote/contract/corrections/correction.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { NoteDetail } from '../../stops';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import { CorrectionDialog } from './correction-dialog.component';

export const ReplaceDialog = ({
  stop,
  onClose,
}: {
  stop: Delivery;
  onClose(): void;
}): ReactNode => {
  const note = displacedNoteOf(stop);
  const form = useApiForm({
    initial: { noteId: note?.id ?? '', reason: '' },
    text: correctionsText,
    check: correctionsRepository.replaceNote.check,
    send: body => correctionsRepository.replaceNote.send({ params: stop, body }),
    onDone: onClose,
  });
  return (
    <CorrectionDialog
      action="replace"
      subject={stop.customer.name}
      form={form}
      isWide
      onClose={onClose}
    >
      {note && <NoteDetail stop={stop} note={note} />}
    </CorrectionDialog>
  );
};
