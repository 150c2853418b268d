import {
  MOST_RECEIVING_PERIODS,
  type ReceivingPeriod,
} from '@haulnote/contract/customers/site.schema';
import { WEEK, weekdayName } from '@haulnote/presentation/planning/receiving-hours.util';
import { ActionIcon, Checkbox, Group, Input, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { IoTrashOutline } from 'react-icons/io5';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { AddButton } from '../../../shared/ui/add-button.component';
import { customersText } from '../customers.locales';
import type { SiteForm } from '../site-values.rule';

const NEW_PERIOD: ReceivingPeriod = { days: [1, 2, 3, 4, 5], from: '08:00', to: '17:00' };

const DaysField = ({ form, index }: { form: SiteForm; index: number }): ReactNode => {
  const language = useLanguage();
  const { value, onChange, error } = useField({ form, name: `receivingHours.${index}.days` });
  return (
    <Checkbox.Group
      value={(value as unknown[]).map(String)}
      error={error}
      onChange={days => onChange(days.map(Number).sort())}
    >
      <Group gap="sm" h={36} mr="sm">
        {WEEK.map(day => (
          <Checkbox
            key={day}
            value={String(day)}
            label={weekdayName(day, language)}
            styles={{ label: { paddingLeft: 6 } }}
          />
        ))}
      </Group>
    </Checkbox.Group>
  );
};

export const ReceivingHoursFields = ({ form }: { form: SiteForm }): ReactNode => {
  const t = useText(customersText);
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'receivingHours',
  });
  return (
    <Stack gap={6} role="group" aria-label={t('receivingHours')}>
      {fields.length > 0 && <Input.Wrapper label={t('receivingHours')} labelElement="div" />}
      {fields.map(({ id }, index) => (
        <Group key={id} gap="xs" align="flex-start">
          <DaysField form={form} index={index} />
          <TextField
            form={form}
            name={`receivingHours.${index}.from`}
            aria-label={t('opens')}
            type="time"
          />
          <TextField
            form={form}
            name={`receivingHours.${index}.to`}
            aria-label={t('closes')}
            type="time"
          />
          <ActionIcon
            variant="subtle"
            color="neutral"
            size="input-sm"
            aria-label={t('removeHours')}
            onClick={() => remove(index)}
          >
            <IoTrashOutline size={18} aria-hidden />
          </ActionIcon>
        </Group>
      ))}
      <AddButton
        variant="default"
        size="xs"
        disabled={fields.length >= MOST_RECEIVING_PERIODS}
        onClick={() => append(NEW_PERIOD)}
      >
        {t('addHours')}
      </AddButton>
    </Stack>
  );
};
