import { findProblems } from '@haulnote/contract/core/problem';
import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { reopenStop } from '@haulnote/contract/planning/stop.route';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../core/api.client';
import { useApiForm } from '../forms/api-form.hook';
import { TextField } from '../forms/fields.component';
import { FormDialog } from '../forms/form-dialog.component';
import { useText } from '../i18n/text.hook';
import { stopActionsText } from './stop-actions.locales';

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
    check: values => findProblems(reopenStop.body, values),
    send: body => callApi(reopenStop, { params: stop, body }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t('task.reopen')}
      submitLabel={t('task.reopen')}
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
