import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { FilterChips } from '../ui/filter-chips.component';
import { Pill } from '../ui/pill.component';
import { rowText } from './row.locales';

export const EditButton = ({ name, onClick }: { name: string; onClick(): void }): ReactNode => (
  <Button
    variant="default"
    size="xs"
    aria-label={useText(rowText)('editNamed', { name })}
    onClick={onClick}
  >
    {useText(commonText)('edit')}
  </Button>
);

export const ActivePill = ({ isActive }: { isActive: boolean }): ReactNode => (
  <Pill tone={isActive ? 'done' : 'neutral'}>
    {useText(rowText)(isActive ? 'active' : 'inactive')}
  </Pill>
);

interface StatusChipsProps<State> {
  states: readonly State[];
  value: State | undefined;
  onChange(state: State | ''): void;
}

export const StatusChips = <State extends 'active' | 'inactive' | 'unsent'>({
  states,
  ...props
}: StatusChipsProps<State>): ReactNode => {
  const t = useText(rowText);
  const common = useText(commonText);
  const options = states.map(value => ({ value, label: t(value) }));
  return (
    <FilterChips<State>
      label={t('status')}
      options={[{ value: '', label: common('all') }, ...options]}
      {...props}
    />
  );
};
