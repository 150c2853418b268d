import { checkReadings } from '@haulnote/contract/corrections/office-entry.rule';
import type { OdometerEdit } from '@haulnote/contract/corrections/office-entry.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { checkTypedOdometer, readOdometer } from '@haulnote/contract/trips/typed-odometer.rule';
import { Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import { CorrectionDialog } from './correction-dialog.component';

export const OdometerDialog = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode => {
  const t = useText(correctionsText);
  const [from] = useState({
    startOdometer: trip.startOdometer ?? 0,
    endOdometer: trip.endOdometer,
  });
  const [hasEnd] = useState(trip.status === 'finished');
  const initial = {
    startOdometer: String(from.startOdometer),
    endOdometer: String(from.endOdometer ?? ''),
    reason: '',
  };
  const editOf = ({ startOdometer, endOdometer, reason }: typeof initial): OdometerEdit => ({
    from,
    to: {
      startOdometer: readOdometer(startOdometer),
      endOdometer: hasEnd ? readOdometer(endOdometer) : null,
    },
    reason,
  });
  const form = useApiForm({
    initial,
    text: correctionsText,
    check: values => ({
      ...checkReadings(editOf(values).to),
      ...correctionsRepository.correctOdometer.check(editOf(values)),
      ...checkTypedOdometer('to.startOdometer', values.startOdometer),
      ...(hasEnd && checkTypedOdometer('to.endOdometer', values.endOdometer)),
    }),
    send: values =>
      correctionsRepository.correctOdometer.send({ params: trip, body: editOf(values) }),
    onDone: onClose,
  });
  return (
    <CorrectionDialog action="odometer" subject={trip.code} form={form} onClose={onClose}>
      <Group grow align="flex-start">
        <TextField
          form={form}
          name="startOdometer"
          label={t('reading.start')}
          inputMode="numeric"
          data-autofocus
        />
        {hasEnd && (
          <TextField form={form} name="endOdometer" label={t('reading.end')} inputMode="numeric" />
        )}
      </Group>
    </CorrectionDialog>
  );
};
