import {
  type FieldGroups,
  type ImportField,
  type Layout,
  type LayoutReport,
} from '@haulnote/contract/imports/import.schema';
import { columnText } from '@haulnote/presentation/imports/column.locales';
import { NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { importsText } from '../imports.locales';

const LEFT_OUT = { backgroundColor: tones.unsent.tint, borderColor: tones.unsent.edge };

interface ColumnMappingProps {
  layout: LayoutReport;
  groups: FieldGroups;
  /** Shown ahead of the server's answer. */
  chosen: Layout['columns'];
  onChange(changes: Layout): void;
}

export const ColumnMapping = ({
  layout,
  groups,
  chosen = {},
  onChange,
}: ColumnMappingProps): ReactNode => {
  const t = useText(importsText);
  const fieldName = useText(columnText);
  const options = [
    { value: '', label: t('ignored') },
    ...Object.entries(groups).map(([group, fields]) => ({
      group: t(`fields.${group as keyof FieldGroups}`),
      items: fields.map(value => ({ value, label: fieldName(value) })),
    })),
  ];
  const columns = layout.columns.map(column =>
    Object.hasOwn(chosen, column.key) ? { ...column, field: chosen[column.key] } : column,
  );

  // A field has one column, so the one that held it gives it up.
  const choose = (key: string, field: ImportField | ''): void => {
    const holder = columns.find(column => column.field === field);
    onChange({
      columns: { ...chosen, ...(holder && { [holder.key]: null }), [key]: field || null },
    });
  };

  return (
    <Stack gap="sm" p="md">
      <Text c="dimmed">
        <Text span fw={700} c={palette.text} mr="xs">
          {layout.file}
        </Text>
        {t('columnsHint')}
      </Text>
      <SimpleGrid cols={{ base: 2, md: 4, lg: 5 }}>
        {columns.map(({ key, title, sample, field, isLeftOut }) => (
          <NativeSelect
            key={key}
            label={title}
            description={
              <Text span display="block" size="xs" truncate>
                {sample || '—'}
              </Text>
            }
            variant={field ? 'default' : 'filled'}
            styles={{ input: isLeftOut ? LEFT_OUT : undefined }}
            data={options}
            value={field ?? ''}
            onChange={({ target }) => choose(key, target.value as ImportField | '')}
          />
        ))}
      </SimpleGrid>
    </Stack>
  );
};
