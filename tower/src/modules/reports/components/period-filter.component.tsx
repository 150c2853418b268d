import {
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '@haulnote/contract/reports/period.rule';
import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { DaysFilter, type FilterProps } from '../../../shared/ui/days-filter.component';
import { reportsText } from '../reports.locales';

const PRESETS = Object.keys(PERIOD_PRESETS) as PeriodPreset[];

export const PeriodFilter = ({
  today,
  filters,
  setFilters,
}: FilterProps<Period> & { today: string }): ReactNode => {
  const t = useText(reportsText);
  const chosen = PRESETS.find(preset => {
    const { from, to } = PERIOD_PRESETS[preset](today);
    return from === filters.from && to === filters.to;
  });
  return (
    <>
      <Select
        w={160}
        aria-label={t('period')}
        placeholder={t('otherPeriod')}
        allowDeselect={false}
        data={PRESETS.map(value => ({ value, label: t(value) }))}
        value={chosen ?? null}
        onChange={preset => preset && setFilters(PERIOD_PRESETS[preset](today))}
      />
      <DaysFilter
        filters={filters}
        setFilters={changes => setFilters({ ...filters, ...changes })}
      />
    </>
  );
};
