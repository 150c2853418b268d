import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';

interface ReopenDialogProps {
  stop: Delivery;
  isTripRunning: boolean;
  onClose(): void;
}

export const ReopenDialog = ({ stop, isTripRunning, onClose }: ReopenDialogProps): ReactNode => {
  const t = useText(stopActionsText);
  const form = useApiForm({
    initial: { noteId: resolvingNoteOf(stop)?.id ?? '', reason: '' },
    text: stopActionsText,
    check: stopsRepository.reopen.check,
    send: body => stopsRepository.reopen.send({ params: stop, body }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t('action.reopen')}
      submitLabel={t('action.reopen')}
      form={form}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{stop.customer.name}</Text>
        <Text c="dimmed">{t(isTripRunning ? 'reopenRunning' : 'reopenClosed')}</Text>
      </div>
      <TextField form={form} name="reason" label={t('reason')} data-autofocus />
    </FormDialog>
  );
};
