import { defineText } from '@haulnote/presentation/text/translate';
import { Group, Text, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { SetFilters } from '../hooks/url-filters.hook';
import { useText } from '../i18n/text.hook';
import { palette } from '../theme';
import { DriverSelect } from './fleet-selects.component';

const filterText = defineText('driverDaysFilter', {
  en: { driver: 'Driver', allDrivers: 'All drivers', from: 'From', to: 'To' },
  pt: { driver: 'Motorista', allDrivers: 'Todos os motoristas', from: 'De', to: 'Até' },
  es: { driver: 'Conductor', allDrivers: 'Todos los conductores', from: 'Desde', to: 'Hasta' },
});

interface Days {
  from?: string;
  to?: string;
}

interface FilterProps<Filters = Days> {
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
  <Group gap={6} wrap="nowrap">
    <DayFilter end="from" {...props} />
    <Text c="dimmed" aria-hidden>
      –
    </Text>
    <DayFilter end="to" {...props} />
  </Group>
);

export const DriverDaysFilter = (props: FilterProps<Days & { driverId?: string }>): ReactNode => {
  const t = useText(filterText);
  return (
    <>
      <DriverSelect
        clearable
        aria-label={t('driver')}
        placeholder={t('allDrivers')}
        value={props.filters.driverId}
        onChange={driverId => props.setFilters({ driverId })}
      />
      <DaysFilter {...props} />
    </>
  );
};
