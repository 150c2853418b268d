import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { SimpleGrid } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { DriverSelect } from '../../accounts';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import {
  blankResults,
  checkNoteValues,
  readNoteValues,
  type NoteValues,
} from '../note-values.rule';
import { CorrectionDialog } from './correction-dialog.component';
import { ResultFields } from './result-fields.component';

/** Records a delivery in its driver's place. */
export const NoteDialog = ({ stop, onClose }: { stop: Delivery; onClose(): void }): ReactNode => {
  const t = useText(correctionsText);
  const locale = { language: useLanguage(), timeZone: useSession().company.timeZone };
  // The time starts blank: the present one would go on the proof unnoticed.
  const [initial] = useState<NoteValues>(() => ({
    id: uuid(),
    driverId: null,
    createdAt: '',
    receiverName: '',
    receiverDoc: '',
    reason: '',
    results: blankResults(stop, locale.language),
  }));
  const form = useApiForm({
    initial,
    text: correctionsText,
    check: values => checkNoteValues(stop, values, locale),
    send: values =>
      correctionsRepository.recordDelivery.send({
        params: stop,
        body: readNoteValues(stop, values, locale),
      }),
    onDone: onClose,
  });
  const driver = useField({ form, name: 'driverId' });
  return (
    <CorrectionDialog
      action="note"
      subject={stop.customer.name}
      form={form}
      isWide
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="xs">
        <TextField
          form={form}
          name="createdAt"
          type="datetime-local"
          label={t('when')}
          data-autofocus
        />
        <DriverSelect
          {...driver}
          value={driver.value as string | null}
          label={t('driver')}
          placeholder={t('tripsDriver')}
          clearable
          withInactive
        />
        <TextField form={form} name="receiverName" label={t('receiverName')} />
        <TextField form={form} name="receiverDoc" label={t('receiverDoc')} />
      </SimpleGrid>
      {initial.results.map((_, index) => (
        <ResultFields key={index} form={form} index={index} invoice={stop.invoices[index]} />
      ))}
    </CorrectionDialog>
  );
};
