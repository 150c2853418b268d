import { defineText } from '@haulnote/presentation/text/translate';
import { Group, Text, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { SetFilters } from '../hooks/url-filters.hook';
import { useText } from '../i18n/text.hook';
import { palette } from '../theme';

const filterText = defineText('daysFilter', {
  en: { from: 'From', to: 'To' },
  pt: { from: 'De', to: 'Até' },
  es: { from: 'Desde', to: 'Hasta' },
});

export interface Days {
  from?: string;
  to?: string;
}

export interface FilterProps<Filters = Days> {
  filters: Filters;
  setFilters: SetFilters<Filters>;
}

// A half-typed year is no valid filter, so the field keeps its own value while it has the focus.
const DayFilter = ({
  end,
  filters,
  setFilters,
}: FilterProps & { end: 'from' | 'to' }): ReactNode => {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextInput
      type="date"
      styles={{ input: { color: (typed ?? filters[end]) ? undefined : palette.muted } }}
      aria-label={useText(filterText)(end)}
      value={typed ?? filters[end] ?? ''}
      onChange={({ target: { value } }) => {
        setTyped(value);
        setFilters({ [end]: value });
      }}
      onBlur={() => setTyped(null)}
    />
  );
};

export const DaysFilter = (props: FilterProps): ReactNode => (
  <Group gap={6} wrap="nowrap" w={{ base: '100%', xs: 'auto' }}>
    <DayFilter end="from" {...props} />
    <Text c="dimmed" aria-hidden>
      –
    </Text>
    <DayFilter end="to" {...props} />
  </Group>
);
