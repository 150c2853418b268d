import { readWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import { TRIP_STEPS } from '@haulnote/contract/corrections/correction.schema';
import type { OfficeEnd } from '@haulnote/contract/corrections/office-entry.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { checkTypedOdometer, readOdometer } from '@haulnote/contract/trips/typed-odometer.rule';
import { Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { serverNow } from '../../../core/server-clock';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { Banner } from '../../../shared/ui/banner.component';
import { UnsentWarning } from '../../accounts';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import { CorrectionDialog } from './correction-dialog.component';

export const EndDialog = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode => {
  const t = useText(correctionsText);
  const format = useFormat();
  const { timeZone } = useSession().company;
  const lacksStart = !trip.startedAt;
  const [initial] = useState(() => ({
    id: uuid(),
    start: {
      at: toWallTime(trip.plannedStart, timeZone),
      odometer: String(trip.vehicle.lastOdometer ?? ''),
    },
    end: { at: toWallTime(serverNow(), timeZone), odometer: '' },
    reason: '',
  }));
  const readingOf = ({ at, odometer }: typeof initial.end): OfficeEnd['end'] => ({
    at: readWallTime(at, timeZone),
    odometer: readOdometer(odometer),
  });
  const bodyOf = (values: typeof initial): OfficeEnd => ({
    ...values,
    start: lacksStart ? readingOf(values.start) : null,
    end: readingOf(values.end),
  });
  const form = useApiForm({
    initial,
    text: correctionsText,
    check: values => ({
      ...correctionsRepository.endTrip.check(bodyOf(values)),
      ...(lacksStart && checkTypedOdometer('start.odometer', values.start.odometer)),
      ...checkTypedOdometer('end.odometer', values.end.odometer),
    }),
    send: values => correctionsRepository.endTrip.send({ params: trip, body: bodyOf(values) }),
    onDone: onClose,
  });
  const count = trip.deliveryCount - trip.resolvedCount;
  const startHint =
    trip.startOdometer !== null && t('startedWith', { km: format.number(trip.startOdometer) });
  return (
    <CorrectionDialog action="end" subject={trip.code} form={form} onClose={onClose}>
      {count > 0 && <Banner tone="occurrence">{t('pending', { count })}</Banner>}
      {trip.driverId && <UnsentWarning driverId={trip.driverId} />}
      {TRIP_STEPS.filter(step => lacksStart || step === 'end').map(step => (
        <Group key={step} grow align="flex-start">
          <TextField
            form={form}
            name={`${step}.at`}
            type="datetime-local"
            label={t(`at.${step}`)}
          />
          <TextField
            form={form}
            name={`${step}.odometer`}
            label={t(`reading.${step}`)}
            description={startHint}
            inputMode="numeric"
            data-autofocus
          />
        </Group>
      ))}
    </CorrectionDialog>
  );
};
