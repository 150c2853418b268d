import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { createVehicle, updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import type { VehicleRecord } from '@haulnote/contract/vehicles/vehicle.schema';
import type { ReactNode } from 'react';
import { CheckField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useRecordForm, type RecordDialogProps } from '../../../shared/records/record-form.hook';
import { vehiclesText } from '../vehicles.locales';

export const VehicleDialog = ({ record, onClose }: RecordDialogProps<VehicleRecord>): ReactNode => {
  const t = useText(vehiclesText);
  const language = useLanguage();
  const capacityKg = toTypedNumber(String(record?.capacityKg ?? ''), language);
  const form = useRecordForm({
    record,
    onClose,
    text: vehiclesText,
    route: record ? updateVehicle : createVehicle,
    initial: { plate: '', model: '', active: true, ...record, capacityKg },
    read: values => {
      const { value, problem } = readTypedNumber(values.capacityKg, language, 2);
      return {
        fields: { capacityKg: Number(value) },
        problems: problem ? { capacityKg: problem } : undefined,
      };
    },
  });
  return (
    <FormDialog title={t(record ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField form={form} name="plate" label={t('plate')} autoComplete="off" data-autofocus />
      <TextField form={form} name="model" label={t('model')} />
      <TextField form={form} name="capacityKg" label={t('capacityKg')} inputMode="decimal" />
      {record && (
        <CheckField form={form} name="active" label={t('active')} description={t('activeHint')} />
      )}
    </FormDialog>
  );
};
