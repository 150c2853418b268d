import type { Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { RESOLVING_OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Box, Group, SegmentedControl, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { TwoLines } from '../../../shared/ui/text.component';
import { correctionsText } from '../corrections.locales';
import type { NoteValues } from '../note-values.rule';
import { OccurrenceSelect } from './occurrence-select.component';
import { StubPicker } from './stub-picker.component';
import './result-fields.css';

interface ResultFieldsProps {
  form: ApiForm<NoteValues>;
  index: number;
  /** Left out for a stop without invoices. */
  invoice?: Invoice;
}

/** What became of one invoice. */
export const ResultFields = ({ form, index, invoice }: ResultFieldsProps): ReactNode => {
  const t = useText(correctionsText);
  const term = useText(termText);
  const format = useFormat();
  const path = `results.${index}` as const;
  const { field: outcome } = useController({ control: form.control, name: `${path}.outcome` });
  const items = invoice?.items ?? [];
  const title = invoice ? t('invoice', { number: invoice.number }) : t('wholeStop');
  const outcomes = RESOLVING_OUTCOMES.filter(each => each !== 'partial' || items.length > 0);

  return (
    <Stack
      role="group"
      aria-label={title}
      gap="xs"
      p="xs"
      bd={`1px solid ${palette.border}`}
      bdrs="md"
    >
      <Group gap="xs">
        <Box flex="1 1 100px">
          <TwoLines fw={600} detail={invoice?.shipper?.name}>
            {title}
          </TwoLines>
        </Box>
        {invoice && outcome.value !== 'refused' && (
          <div className="result-stub">
            <StubPicker form={form} name={`${path}.stubKey`} height={36} />
          </div>
        )}
        <SegmentedControl
          aria-label={title}
          w={{ base: '100%', xs: 'auto' }}
          data={outcomes.map(value => ({ value, label: term(`status.${value}`) }))}
          value={outcome.value}
          onChange={chosen => {
            outcome.onChange(chosen);
            form.setValue(`${path}.occurrenceCode`, null);
          }}
        />
      </Group>
      {outcome.value !== 'delivered' && (
        <OccurrenceSelect form={form} name={`${path}.occurrenceCode`} outcome={outcome.value} />
      )}
      {outcome.value === 'partial' && (
        <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs">
          {items.map(({ id, description, quantity, unit }, row) => (
            <TextField
              key={id}
              form={form}
              name={`${path}.counts.${row}`}
              label={description}
              description={t('deliveredOf', { quantity: format.number(quantity), unit })}
              inputMode="decimal"
            />
          ))}
        </SimpleGrid>
      )}
    </Stack>
  );
};
