import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import type { LateNoteDecision } from '../stop-action.rule';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';
import { NoteDetail } from './note-detail.component';

const WRITES = { stand: stopsRepository.makeNoteStand, setAside: stopsRepository.reopen };

interface LateNoteDialogProps {
  stop: Delivery;
  decision: LateNoteDecision;
  onClose(): void;
}

/** Makes a stop's late note resolve it, or sets the note aside. Either takes a reason. */
export const LateNoteDialog = ({ stop, decision, onClose }: LateNoteDialogProps): ReactNode => {
  const t = useText(stopActionsText);
  const note = lateNoteOf(stop);
  const form = useApiForm({
    initial: { noteId: note?.id ?? '', reason: '' },
    text: stopActionsText,
    check: stopsRepository.makeNoteStand.check,
    send: body => WRITES[decision].send({ params: stop, body }),
    onDone: () => {
      showToast(t(`done.${decision}`));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(`action.${decision}`)}
      submitLabel={t(`action.${decision}`)}
      size={760}
      form={form}
      aside={
        <TextField
          form={form}
          name="reason"
          label={t('standReason')}
          placeholder={t('reasonHint')}
          data-autofocus
        />
      }
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{stop.customer.name}</Text>
        <Text c="dimmed">{t(`${decision}Hint`)}</Text>
      </div>
      {note && <NoteDetail stop={stop} note={note} />}
    </FormDialog>
  );
};
