import type { Page } from '@haulnote/contract/core/page.schema';
import { Select, Text, type SelectProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Read } from '../../core/repository';
import { useLiveQuery } from '../hooks/live-query.hook';
import { useSettledText } from '../hooks/settled-text.hook';
import { commonText } from '../i18n/common.locales';
import { describeError } from '../i18n/describe-error.util';
import { useText } from '../i18n/text.hook';

interface SearchSelectProps<Row> extends Omit<SelectProps, 'list'> {
  list: Read<{ query: { q: string; status?: 'active' } }, Page<Row>>;
  /** A filter needs them, since their records remain. */
  withInactive?: boolean;
  one: Read<{ params: { id: string } }, Row>;
  toOption(row: Row): { value: string; label: string; hint: string };
}

/** Searches the active rows on the server, since they may be far more than a page. */
export const SearchSelect = <Row,>({
  list,
  one,
  toOption,
  withInactive,
  ...props
}: SearchSelectProps<Row>): ReactNode => {
  const common = useText(commonText);
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  const found = useLiveQuery(list, { query: { q, status: withInactive ? undefined : 'active' } });
  const matches = found.data?.rows.map(toOption) ?? [];

  // The chosen one needs its label even when it is inactive or on another page.
  const id = props.value ?? '';
  const isUnlisted = id !== '' && !matches.some(({ value }) => value === id);
  const chosen = useLiveQuery(one, { params: { id } }, { enabled: id !== '' }).data;
  const more = found.data?.next
    ? [{ value: 'more', label: common('typeForMore'), disabled: true }]
    : [];

  return (
    <Select
      searchable
      allowDeselect={false}
      data={[...matches, ...(isUnlisted && chosen ? [toOption(chosen)] : [])]}
      filter={() => [...matches, ...more]}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      nothingFoundMessage={
        found.error ? describeError(found.error) : common(found.data ? 'noMatch' : 'loading')
      }
      clearButtonProps={{ 'aria-label': common('clear') }}
      renderOption={({ option, checked }) => (
        <Text fw={checked ? 700 : 500} truncate>
          {option.label}{' '}
          <Text span size="xs" c="dimmed" ml="xs">
            {matches.find(({ value }) => value === option.value)?.hint}
          </Text>
        </Text>
      )}
      {...props}
      value={props.value || null}
    />
  );
};
