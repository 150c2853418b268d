import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { findProblems } from '@haulnote/contract/core/problem';
import { detailsOf } from '@haulnote/contract/planning/company-trip.rule';
import { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { serverNow } from '../../../core/server-clock';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { useEditForm } from '../../../shared/forms/edit-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { Banner } from '../../../shared/ui/banner.component';
import { UnsentWarning } from '../../accounts';
import { stopActionsText } from '../../stops';
import { tripsText } from '../trips.locales';
import { tripsRepository } from '../trips.repository';
import { readTripValues, TripFields } from './trip-fields.component';

const HOUR_MS = 3_600_000;

interface TripDialogProps {
  trip: TripSummary;
  onClose(): void;
}

export const NewTripDialog = ({ onClose }: Omit<TripDialogProps, 'trip'>): ReactNode => {
  const t = useText(tripsText);
  const navigate = useNavigate();
  const { timeZone } = useSession().company;
  const nextHour = toWallTime(serverNow() + HOUR_MS, timeZone).replace(/\d\d$/, '00');
  const form = useApiForm<TripDetails, { id: string }>({
    initial: { code: '', driverId: null, vehicleId: '', plannedStart: nextHour },
    text: tripsText,
    check: values => findProblems(TripDetails, readTripValues(values, timeZone)),
    send: values =>
      tripsRepository.create.send({
        body: { ...readTripValues(values, timeZone), deliveries: [] },
      }),
    onDone: ({ id }) => navigate(`/trips/${id}`),
  });
  return (
    <FormDialog title={t('newTrip')} submitLabel={t('create')} form={form} onClose={onClose}>
      <TripFields form={form} status="available" />
    </FormDialog>
  );
};

export const EditTripDialog = ({ trip, onClose }: TripDialogProps): ReactNode => {
  const t = useText(tripsText);
  const format = useFormat();
  const { timeZone } = useSession().company;
  const read = (values: TripDetails): TripDetails => readTripValues(values, timeZone);
  const [initial] = useState(() => ({
    ...detailsOf(trip),
    plannedStart: toWallTime(trip.plannedStart, timeZone),
  }));
  const form = useEditForm({
    initial,
    read,
    stored: detailsOf(trip),
    text: tripsText,
    check: values => findProblems(TripDetails, read(values)),
    save: body => tripsRepository.edit.send({ params: trip, body }),
    onDone: onClose,
  });
  const isChangingHands =
    useWatch({ control: form.control, name: 'driverId' }) !== initial.driverId;
  return (
    <FormDialog title={t('editTrip')} form={form} onClose={onClose}>
      <TripFields form={form} status={trip.status} />
      {isChangingHands && trip.driverId && <UnsentWarning driverId={trip.driverId} />}
      <FieldConflicts
        form={form}
        words={{
          code: [t('tripCode'), trip.code],
          driverId: [t('driver'), trip.driverName ?? t('anyDriver')],
          vehicleId: [t('vehicle'), trip.vehiclePlate],
          plannedStart: [t('plannedStart'), format.dateTime(trip.plannedStart)],
        }}
      />
    </FormDialog>
  );
};

export const CancelTripDialog = ({ trip, onClose }: TripDialogProps): ReactNode => {
  const t = useText(tripsText);
  const stopWords = useText(stopActionsText);
  const form = useApiForm({
    initial: { reason: '' },
    check: tripsRepository.cancel.check,
    send: body => tripsRepository.cancel.send({ params: trip, body }),
    onDone: onClose,
  });
  const count = trip.deliveryCount - trip.resolvedCount;
  return (
    <FormDialog
      title={t('cancelTitle', { code: trip.code })}
      submitLabel={t('confirmCancel')}
      cancelLabel={t('keepTrip')}
      tone="failed"
      form={form}
      onClose={onClose}
    >
      {trip.status === 'finished' && <Banner tone="unsent">{t('cancelFinished')}</Banner>}
      <Text>
        {t('cancelHint')} {count > 0 && t('cancelStops', { count })}
      </Text>
      {trip.driverId && <UnsentWarning driverId={trip.driverId} />}
      <TextField form={form} name="reason" label={stopWords('reason')} data-autofocus />
    </FormDialog>
  );
};
