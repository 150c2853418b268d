import { findProblems } from '@haulnote/contract/core/problem';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { reorderStop } from '@haulnote/contract/planning/stop.route';
import { readTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../core/api.client';
import { useApiForm } from '../forms/api-form.hook';
import { TextField } from '../forms/fields.component';
import { FormDialog } from '../forms/form-dialog.component';
import { useLanguage, useText } from '../i18n/text.hook';
import { stopActionsText } from './stop-actions.locales';

export const PositionDialog = ({
  stop,
  onClose,
}: {
  stop: Delivery;
  onClose(): void;
}): ReactNode => {
  const t = useText(stopActionsText);
  const language = useLanguage();
  const read = (typed: string) => {
    const { value, problem } = readTypedNumber(typed, language, 0);
    const body = { tripId: stop.tripId ?? '', sequence: Number(value) };
    return {
      body,
      problems: problem ? { sequence: problem } : findProblems(reorderStop.body, body),
    };
  };
  const form = useApiForm({
    initial: { sequence: String(stop.sequence) },
    text: stopActionsText,
    check: ({ sequence }) => read(sequence).problems,
    send: ({ sequence }) => callApi(reorderStop, { params: stop, body: read(sequence).body }),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('task.position')} form={form} onClose={onClose}>
      <Text fw={700}>{stop.customer.name}</Text>
      <TextField
        form={form}
        name="sequence"
        label={t('position')}
        description={t('positionHint')}
        inputMode="numeric"
        data-autofocus
        onFocus={({ target }) => target.select()}
      />
    </FormDialog>
  );
};
