import { CloseButton, Group, Text, TextInput } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useText } from '../../../../shared/i18n/text.hook';
import type { StopSelection } from '../../hooks/stop-selection.hook';
import { stopRowsText } from '../../stop-rows.locales';
import './list-tools.css';

export const StopFinder = ({
  typed,
  onChange,
}: {
  typed: string;
  onChange(typed: string): void;
}): ReactNode => {
  const t = useText(stopRowsText);
  return (
    <TextInput
      type="search"
      size="xs"
      flex={1}
      maw={240}
      miw={120}
      aria-label={t('find')}
      placeholder={t('find')}
      leftSection={<IoSearchOutline aria-hidden />}
      value={typed}
      onChange={({ target }) => onChange(target.value)}
    />
  );
};

interface SelectionBarProps extends PropsWithChildren {
  selection: StopSelection;
  weight: string;
  /** Takes the focus, as the bar leaves with the selection. */
  onCleared(): void;
}

export const SelectionBar = ({
  selection,
  weight,
  onCleared,
  children,
}: SelectionBarProps): ReactNode => {
  const t = useText(stopRowsText);
  const clear = (): void => {
    selection.clear();
    onCleared();
  };
  return (
    <Group className="selection-bar" gap={6} ml="auto" justify="flex-end">
      <Text size="xs" fw={700} lh={1.2} ta="right" role="status">
        <span>{t('selected', { count: selection.ids.length })} ·</span> <span>{weight}</span>
      </Text>
      {children}
      <CloseButton aria-label={t('clearSelection')} onClick={clear} />
    </Group>
  );
};
