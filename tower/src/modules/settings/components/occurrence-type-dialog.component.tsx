import type { CompanyOccurrenceType } from '@haulnote/contract/company/company.schema';
import { OCCURRENCE_GROUPS, OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Checkbox, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import {
  CheckField,
  SelectField,
  TextField,
  useField,
} from '../../../shared/forms/fields.component';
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
  const term = useText(termText);
  const form = useRowForm({
    row,
    onClose,
    text: settingsText,
    write: row ? occurrenceTypesRepository.edit : occurrenceTypesRepository.create,
    initial: {
      code: '',
      label: '',
      requiresPhoto: false,
      group: 'other',
      outcomes: [...OUTCOMES],
      active: true,
      ...row,
    },
  });
  const outcomes = useField({ form, name: 'outcomes' });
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
      <SelectField
        form={form}
        name="group"
        label={t('group')}
        data={OCCURRENCE_GROUPS.map(value => ({ value, label: term(`occurrenceGroup.${value}`) }))}
      />
      <Checkbox.Group
        {...outcomes}
        value={outcomes.value as string[]}
        label={t('outcomes')}
        mb="xs"
      >
        <SimpleGrid cols={2} verticalSpacing="xs" my={4}>
          {OUTCOMES.map(outcome => (
            <Checkbox key={outcome} value={outcome} label={term(`status.${outcome}`)} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      <CheckField form={form} name="requiresPhoto" label={t('requiresPhoto')} />
      {row && (
        <CheckField form={form} name="active" label={t('active')} description={t('activeHint')} />
      )}
      <FieldConflicts
        form={form}
        words={{
          group: [t('group'), term(`occurrenceGroup.${form.stored.group ?? 'other'}`)],
          outcomes: [
            t('outcomes'),
            form.stored.outcomes?.map(outcome => term(`status.${outcome}`)).join(', '),
          ],
        }}
      />
    </FormDialog>
  );
};
