import { readWallTime } from '@haulnote/contract/core/company-time.util';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import type { ReactNode } from 'react';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { DriverSelect, driversRepository } from '../../accounts';
import { VehicleSelect } from '../../vehicles';
import { tripsText } from '../trips.locales';

// Unlike a disabled field, this stays legible.
const FIXED = { readOnly: true, variant: 'filled' };

/** The form holds the planned start as the company's clocks show it. */
export const readTripValues = (values: TripDetails, timeZone: string): TripDetails => ({
  ...values,
  plannedStart: readWallTime(values.plannedStart, timeZone),
});

export const TripFields = ({
  form,
  status,
}: {
  form: ApiForm<TripDetails>;
  status: TripStatus;
}): ReactNode => {
  const t = useText(tripsText);
  const { timeZone } = useSession().company;
  const driver = useField({ form, name: 'driverId' });
  const vehicle = useField({ form, name: 'vehicleId' });
  const isWaiting = status === 'available';

  const chooseDriver = async (id: string | null): Promise<void> => {
    driver.onChange(id);
    const chosen = id
      ? await driversRepository.one.send({ params: { id } }).catch(() => null)
      : null;
    if (chosen?.defaultVehicleId && !form.getValues('vehicleId'))
      vehicle.onChange(chosen.defaultVehicleId);
  };

  return (
    <>
      <TextField form={form} name="code" label={t('tripCode')} data-autofocus />
      <DriverSelect
        {...driver}
        label={t('driver')}
        placeholder={t('anyDriver')}
        clearable={isWaiting}
        {...(!isOpen({ status }) && FIXED)}
        onChange={chooseDriver}
      />
      <VehicleSelect
        {...vehicle}
        label={t('vehicle')}
        {...(!isWaiting && !form.formState.dirtyFields.vehicleId && FIXED)}
        description={status === 'in_progress' && t('vehicleHint')}
      />
      <TextField
        form={form}
        name="plannedStart"
        type="datetime-local"
        label={t('plannedStart')}
        description={t('inZone', { zone: timeZone.replaceAll('_', ' ') })}
      />
    </>
  );
};
