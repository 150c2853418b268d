import type { CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { VehicleSelect, vehiclesRepository } from '../../vehicles';
import { accountsText } from '../accounts.locales';
import { driversRepository } from '../drivers.repository';

export const DriverDialog = ({ row, onClose }: RowDialogProps<CompanyDriver>): ReactNode => {
  const t = useText(accountsText);
  const form = useRowForm({
    row,
    onClose,
    text: accountsText,
    write: row ? driversRepository.edit : driversRepository.create,
    initial: {
      name: '',
      email: '',
      licenceNumber: '',
      mobile: '',
      defaultVehicleId: null,
      ...row,
    },
  });
  const theirVehicleId =
    form.conflicts.includes('defaultVehicleId') && form.stored.defaultVehicleId;
  const { data: theirVehicle } = useLiveQuery(
    vehiclesRepository.one,
    { params: { id: theirVehicleId || '' } },
    { enabled: Boolean(theirVehicleId) },
  );

  return (
    <FormDialog title={t(row ? 'editDriver' : 'addDriver')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField
        form={form}
        name="email"
        label={t('email')}
        description={t('driverEmailHint')}
        type="email"
        autoComplete="off"
      />
      <TextField form={form} name="licenceNumber" label={t('licenceNumber')} autoComplete="off" />
      <TextField
        form={form}
        name="mobile"
        label={t('mobile')}
        description={t('mobileHint')}
        type="tel"
        autoComplete="off"
      />
      <VehicleSelect
        {...useField({ form, name: 'defaultVehicleId' })}
        value={form.watch('defaultVehicleId')}
        label={t('vehicle')}
        description={t('vehicleHint')}
        clearable
      />
      <FieldConflicts
        form={form}
        words={{ defaultVehicleId: [t('vehicle'), theirVehicle?.plate] }}
      />
    </FormDialog>
  );
};
