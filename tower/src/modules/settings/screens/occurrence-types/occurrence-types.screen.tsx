import type { CompanyOccurrenceType } from '@haulnote/contract/company/company.schema';
import { OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoWarningOutline } from 'react-icons/io5';
import { useText } from '../../../../shared/i18n/text.hook';
import { ActivePill, EditButton } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { OccurrenceTypeDialog } from '../../components/occurrence-type-dialog.component';
import { settingsText } from '../../settings.locales';
import { useOccurrenceTypesViewModel } from './occurrence-types.view-model';

export const OccurrenceTypesScreen = (): ReactNode => {
  const t = useText(settingsText);
  const term = useText(termText);
  const { filters, setFilters, page, dialog, openDialog } = useOccurrenceTypesViewModel();

  const columns: Column<CompanyOccurrenceType>[] = [
    { title: t('code'), width: 110, render: type => type.code },
    { title: t('label'), render: type => <Text fw={600}>{type.label}</Text> },
    {
      title: t('photo'),
      render: type =>
        type.requiresPhoto ? (
          <Text fw={600}>{t('required')}</Text>
        ) : (
          <Text c="dimmed">{t('optional')}</Text>
        ),
    },
    { title: t('group'), render: type => term(`occurrenceGroup.${type.group}`) },
    {
      title: t('outcomes'),
      render: ({ outcomes }) =>
        outcomes.length === OUTCOMES.length
          ? t('everyOutcome')
          : outcomes.map(outcome => term(`status.${outcome}`)).join(', '),
    },
    { title: t('status'), render: type => <ActivePill isActive={type.active} /> },
    {
      align: 'right',
      render: type => <EditButton name={type.label} onClick={() => openDialog(type)} />,
    },
  ];

  return (
    <>
      <Group justify="space-between">
        <SearchBox label={t('searchTypes')} value={filters.q} onChange={q => setFilters({ q })} />
        <AddButton onClick={() => openDialog(null)}>{t('addType')}</AddButton>
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoWarningOutline, title: t('addType'), hint: t('typesHint') }}
      />
      {dialog && <OccurrenceTypeDialog {...dialog} />}
    </>
  );
};
