import {
  createOccurrenceType,
  updateOccurrenceType,
} from '@haulnote/contract/company/company.route';
import type { OccurrenceRecord } from '@haulnote/contract/company/company.schema';
import type { ReactNode } from 'react';
import { CheckField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRecordForm, type RecordDialogProps } from '../../../shared/records/record-form.hook';
import { settingsText } from '../settings.locales';

export const OccurrenceTypeDialog = ({
  record,
  onClose,
}: RecordDialogProps<OccurrenceRecord>): ReactNode => {
  const t = useText(settingsText);
  const form = useRecordForm({
    record,
    onClose,
    text: settingsText,
    route: record ? updateOccurrenceType : createOccurrenceType,
    initial: { code: '', label: '', requiresPhoto: false, active: true, ...record },
  });
  return (
    <FormDialog title={t(record ? 'editType' : 'addType')} form={form} onClose={onClose}>
      <TextField form={form} name="label" label={t('label')} autoComplete="off" data-autofocus />
      <TextField
        form={form}
        name="code"
        label={t('code')}
        description={t('codeHint')}
        autoComplete="off"
        disabled={record !== null}
      />
      <CheckField form={form} name="requiresPhoto" label={t('requiresPhoto')} />
      {record && (
        <CheckField form={form} name="active" label={t('active')} description={t('activeHint')} />
      )}
    </FormDialog>
  );
};
