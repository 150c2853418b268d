import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Checkbox, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { useField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import { UPLOADING } from '../note-values.rule';
import { CorrectionDialog } from './correction-dialog.component';
import { StubPicker } from './stub-picker.component';

export const StubDialog = ({ stop, onClose }: { stop: Delivery; onClose(): void }): ReactNode => {
  const t = useText(correctionsText);
  const invoices = stop.invoices.filter(({ outcome }) => outcome !== 'refused');
  const [initial] = useState(() => ({
    id: uuid(),
    storageKey: '',
    invoiceIds: invoices.length === 1 ? invoices.map(({ id }) => id) : [],
    reason: '',
  }));
  const form = useApiForm({
    initial,
    text: correctionsText,
    check: values => ({
      ...correctionsRepository.attachStub.check(values),
      ...(values.invoiceIds.length === 0 && { invoiceIds: 'invoice_required' }),
      ...(!values.storageKey && { storageKey: 'picture_required' }),
      ...(values.storageKey === UPLOADING && { storageKey: 'uploading' }),
    }),
    send: body =>
      correctionsRepository.attachStub.send({
        params: { id: resolvingNoteOf(stop)?.id ?? '' },
        body,
      }),
    onDone: onClose,
  });
  const { value, error, onChange } = useField({ form, name: 'invoiceIds' });
  return (
    <CorrectionDialog action="stub" subject={stop.customer.name} form={form} onClose={onClose}>
      <StubPicker form={form} name="storageKey" height={120} />
      <Checkbox.Group
        label={t('stubsShown')}
        value={value as string[]}
        error={error}
        onChange={onChange}
      >
        <Stack gap="xs" my={6}>
          {invoices.map(({ id, number, shipper }) => (
            <Checkbox
              key={id}
              value={id}
              label={t('invoice', { number })}
              description={shipper?.name}
              styles={{ description: { marginTop: 0 } }}
            />
          ))}
        </Stack>
      </Checkbox.Group>
    </CorrectionDialog>
  );
};
