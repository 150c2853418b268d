import { readTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';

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
      problems: problem ? { sequence: problem } : stopsRepository.reorder.check(body),
    };
  };
  const form = useApiForm({
    initial: { sequence: String(stop.sequence) },
    text: stopActionsText,
    check: ({ sequence }) => read(sequence).problems,
    send: ({ sequence }) =>
      stopsRepository.reorder.send({ params: stop, body: read(sequence).body }),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('action.position')} form={form} onClose={onClose}>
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
