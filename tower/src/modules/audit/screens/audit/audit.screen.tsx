import { AUDIT_SUBJECTS } from '@haulnote/contract/audit/audit-action';
import type { CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoReaderOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { DaysFilter } from '../../../../shared/ui/days-filter.component';
import { FilterSelect } from '../../../../shared/ui/filter-select.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { actionText } from '../../action.locales';
import { auditText } from '../../audit.locales';
import { ActionSentence } from '../../components/action-sentence.component';
import { ChangeList } from '../../components/change-list.component';
import { useAuditViewModel } from './audit.view-model';

export const AuditScreen = (): ReactNode => {
  const t = useText(auditText);
  const action = useText(actionText);
  const format = useFormat();
  const { filters, setFilters, page } = useAuditViewModel();

  const columns: Column<CompanyAuditEntry>[] = [
    {
      title: t('when'),
      width: 140,
      render: ({ at }) => <TwoLines detail={format.time(at)}>{format.date(at)}</TwoLines>,
    },
    {
      title: t('who'),
      width: 180,
      render: entry => entry.actorName || <Text c="dimmed">{t('command')}</Text>,
    },
    { title: t('what'), width: 360, render: entry => <ActionSentence entry={entry} /> },
    { title: t('details'), render: entry => <ChangeList entry={entry} /> },
  ];

  return (
    <Page title={t('title')}>
      <Group gap="xs">
        <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
        <FilterSelect
          label={t('kind')}
          placeholder={t('anyKind')}
          values={AUDIT_SUBJECTS}
          nameOf={subject => action(`kind.${subject}`)}
          value={filters.subject}
          onChange={subject => setFilters({ subject })}
        />
        <DaysFilter filters={filters} setFilters={setFilters} />
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoReaderOutline, title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
};
