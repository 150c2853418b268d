import { DRIVING_RULES, type Company } from '@haulnote/contract/auth/auth.schema';
import { COUNTRIES, CURRENCIES } from '@haulnote/contract/company/company.schema';
import { LANGUAGES } from '@haulnote/contract/core/language';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { Divider, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { CheckField, SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useRowForm } from '../../../shared/lists/row-form.hook';
import { companyRepository } from '../company.repository';
import {
  CHOSEN_SETTINGS,
  YES_NO_SETTINGS,
  useSettingNames,
  type ChosenSetting,
} from '../hooks/setting-names.hook';
import { settingsText } from '../settings.locales';

export const CompanyDialog = ({ row, onClose }: { row: Company; onClose(): void }): ReactNode => {
  const t = useText(settingsText);
  const language = useLanguage();
  const format = useFormat();
  const names = useSettingNames();
  const form = useRowForm({
    row,
    onClose,
    text: settingsText,
    write: companyRepository.edit,
    initial: { ...row, expenseLimit: toTypedNumber(row.expenseLimit, language) },
    read: ({ expenseLimit }) => {
      const { value, problem } = readTypedNumber(expenseLimit, language, 2);
      return {
        fields: { expenseLimit: value },
        problems: problem ? { expenseLimit: problem } : undefined,
      };
    },
  });
  const [currency, typedLimit] = form.watch(['currency', 'expenseLimit']);
  const limit = readTypedNumber(typedLimit, language, 2).value;
  const stored = { ...row, ...form.stored };
  const choices: Record<ChosenSetting, readonly string[]> = {
    country: COUNTRIES,
    timeZone: useLiveQuery(companyRepository.timeZones, {}).data ?? [row.timeZone],
    language: LANGUAGES,
    drivingRules: DRIVING_RULES,
    currency: CURRENCIES,
  };

  return (
    <FormDialog title={t('editCompany')} size={720} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm">
        {CHOSEN_SETTINGS.map(setting => (
          <SelectField
            key={setting}
            form={form}
            name={setting}
            label={t(setting)}
            description={t(`hint.${setting}`)}
            searchable
            data={choices[setting]
              .map(value => ({ value, label: names[setting](value) }))
              .sort((a, b) => a.label.localeCompare(b.label))}
          />
        ))}
        <TextField
          form={form}
          name="expenseLimit"
          label={`${t('expenseLimit')} (${currency})`}
          description={limit && t('hint.expenseLimit', { limit: format.money(limit, currency) })}
          inputMode="decimal"
        />
      </SimpleGrid>
      <Divider my={4} />
      <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm">
        {YES_NO_SETTINGS.map(setting => (
          <CheckField
            key={setting}
            form={form}
            name={setting}
            label={t(setting)}
            description={t(`hint.${setting}`)}
          />
        ))}
      </SimpleGrid>
      <FieldConflicts
        form={form}
        words={{
          ...Object.fromEntries(
            CHOSEN_SETTINGS.map(setting => [
              setting,
              [t(setting), names[setting](stored[setting])],
            ]),
          ),
          expenseLimit: [t('expenseLimit'), format.money(stored.expenseLimit)],
        }}
      />
    </FormDialog>
  );
};
