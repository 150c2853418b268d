import { Chip, Group } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface FilterChipsProps<Value extends string> {
  label: string;
  /** The option with the empty value is the one with no filter. */
  options: readonly { value: Value | ''; label: string }[];
  value: Value | undefined;
  onChange(value: Value | ''): void;
}

export const FilterChips = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode => {
  const name = useId();
  return (
    <Group role="radiogroup" aria-label={label} gap={6}>
      {options.map(option => {
        const isChosen = option.value === (value ?? '');
        return (
          <Chip
            key={option.value}
            type="radio"
            name={name}
            variant={isChosen ? 'filled' : 'outline'}
            checked={isChosen}
            onChange={() => onChange(option.value)}
          >
            {option.label}
          </Chip>
        );
      })}
    </Group>
  );
};
