import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import type { CompanyVehicle } from '@haulnote/contract/vehicles/vehicle.schema';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { CheckField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { vehiclesText } from '../vehicles.locales';
import { vehiclesRepository } from '../vehicles.repository';

export const VehicleDialog = ({ row, onClose }: RowDialogProps<CompanyVehicle>): ReactNode => {
  const t = useText(vehiclesText);
  const language = useLanguage();
  const capacityKg = toTypedNumber(String(row?.capacityKg ?? ''), language);
  const form = useRowForm({
    row,
    onClose,
    text: vehiclesText,
    write: row ? vehiclesRepository.edit : vehiclesRepository.create,
    initial: { plate: '', model: '', trackerId: '', active: true, ...row, capacityKg },
    read: values => {
      const { value, problem } = readTypedNumber(values.capacityKg, language, 2);
      return {
        fields: { capacityKg: Number(value) },
        problems: problem ? { capacityKg: problem } : undefined,
      };
    },
  });
  return (
    <FormDialog title={t(row ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField form={form} name="plate" label={t('plate')} autoComplete="off" data-autofocus />
      <TextField form={form} name="model" label={t('model')} />
      <TextField form={form} name="capacityKg" label={t('capacityKg')} inputMode="decimal" />
      <TextField
        form={form}
        name="trackerId"
        label={t('trackerId')}
        description={t('trackerHint')}
        autoComplete="off"
      />
      {row && (
        <CheckField form={form} name="active" label={t('active')} description={t('activeHint')} />
      )}
      <FieldConflicts form={form} />
    </FormDialog>
  );
};
