import type { DriverRecord } from '@haulnote/contract/accounts/account.schema';
import { createDriver, updateDriver } from '@haulnote/contract/accounts/driver.route';
import type { ReactNode } from 'react';
import { VehicleSelect } from '../../../shared/components/fleet-selects.component';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRecordForm, type RecordDialogProps } from '../../../shared/records/record-form.hook';
import { accountsText } from '../accounts.locales';
import { GivenPasswordField } from './given-password-field.component';

export const DriverDialog = ({ record, onClose }: RecordDialogProps<DriverRecord>): ReactNode => {
  const t = useText(accountsText);
  const form = useRecordForm({
    record,
    onClose,
    text: accountsText,
    route: record ? updateDriver : createDriver,
    initial: {
      name: '',
      email: '',
      licenceNumber: '',
      defaultVehicleId: null,
      password: '',
      ...record,
    },
  });
  return (
    <FormDialog title={t(record ? 'editDriver' : 'addDriver')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField form={form} name="email" label={t('email')} type="email" autoComplete="off" />
      <TextField form={form} name="licenceNumber" label={t('licenceNumber')} autoComplete="off" />
      <VehicleSelect
        {...useField({ form, name: 'defaultVehicleId' })}
        value={form.watch('defaultVehicleId')}
        label={t('vehicle')}
        description={t('vehicleHint')}
        clearable
      />
      {!record && <GivenPasswordField form={form} label={t('password')} />}
    </FormDialog>
  );
};
