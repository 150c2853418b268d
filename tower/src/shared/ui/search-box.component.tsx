import { LIMITS } from '@haulnote/contract/core/limits';
import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

const TYPING_PAUSE_MS = 200;

export const SearchBox = ({
  label,
  value = '',
  onChange,
}: {
  label: string;
  value?: string;
  onChange(value: string): void;
}): ReactNode => {
  const [typed, setTyped] = useState<string | null>(null);
  const report = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      w={300}
      aria-label={label}
      placeholder={label}
      maxLength={LIMITS.shortText}
      leftSection={<IoSearchOutline aria-hidden />}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value.trim());
      }}
      onBlur={() => {
        report.flush();
        setTyped(null);
      }}
    />
  );
};
