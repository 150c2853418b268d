import type { CompanyOccurrenceType } from '@haulnote/contract/company/company.schema';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { CheckField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { occurrenceTypesRepository } from '../occurrence-types.repository';
import { settingsText } from '../settings.locales';

export const OccurrenceTypeDialog = ({
  row,
  onClose,
}: RowDialogProps<CompanyOccurrenceType>): ReactNode => {
  const t = useText(settingsText);
  const form = useRowForm({
    row,
    onClose,
    text: settingsText,
    write: row ? occurrenceTypesRepository.edit : occurrenceTypesRepository.create,
    initial: { code: '', label: '', requiresPhoto: false, active: true, ...row },
  });
  return (
    <FormDialog title={t(row ? 'editType' : 'addType')} form={form} onClose={onClose}>
      <TextField form={form} name="label" label={t('label')} autoComplete="off" data-autofocus />
      <TextField
        form={form}
        name="code"
        label={t('code')}
        description={t('codeHint')}
        autoComplete="off"
        disabled={row !== null}
      />
      <CheckField form={form} name="requiresPhoto" label={t('requiresPhoto')} />
      {row && (
        <CheckField form={form} name="active" label={t('active')} description={t('activeHint')} />
      )}
      <FieldConflicts form={form} />
    </FormDialog>
  );
};
