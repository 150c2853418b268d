import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';

interface FilterSelectProps<Value extends string> extends Pick<SelectProps, 'size' | 'w'> {
  label: string;
  /** Stands for no filter, as in "All kinds". */
  placeholder: string;
  values: readonly Value[];
  nameOf(value: Value): string;
  value: Value | undefined;
  onChange(value: Value | null): void;
}

export const FilterSelect = <Value extends string>({
  label,
  placeholder,
  values,
  nameOf,
  value,
  onChange,
  ...look
}: FilterSelectProps<Value>): ReactNode => (
  <Select<string>
    clearable
    w={260}
    maxDropdownHeight={480}
    aria-label={label}
    placeholder={placeholder}
    clearButtonProps={{ 'aria-label': useText(commonText)('clear') }}
    data={values.map(option => ({ value: option, label: nameOf(option) }))}
    value={value ?? null}
    onChange={chosen => onChange(chosen as Value | null)}
    {...look}
  />
);
