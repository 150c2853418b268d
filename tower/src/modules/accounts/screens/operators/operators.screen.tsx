import type { CompanyOperator } from '@haulnote/contract/accounts/account.schema';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { useText } from '../../../../shared/i18n/text.hook';
import { ActivePill } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { accountsText } from '../../accounts.locales';
import { AccountActions } from '../../components/account-actions.component';
import { OperatorDialog } from '../../components/operator-dialog.component';
import { useOperatorsViewModel } from './operators.view-model';

export const OperatorsScreen = (): ReactNode => {
  const t = useText(accountsText);
  const { filters, setFilters, page, dialog, openDialog, ownId, accessDialog, setAccessDialog } =
    useOperatorsViewModel();

  const columns: Column<CompanyOperator>[] = [
    {
      title: t('name'),
      render: ({ id, name }) => (
        <Group gap="xs">
          <Text fw={600}>{name}</Text>
          {id === ownId && <Pill tone="action">{t('you')}</Pill>}
        </Group>
      ),
    },
    { title: t('email'), render: operator => operator.email },
    { title: t('role'), render: operator => t(`role.${operator.role}`) },
    { title: t('status'), render: operator => <ActivePill isActive={operator.active} /> },
    {
      render: operator => (
        <AccountActions
          showDialog={setAccessDialog}
          account={operator}
          onEdit={() => openDialog(operator)}
        />
      ),
    },
  ];

  return (
    <>
      <Group justify="space-between">
        <SearchBox
          label={t('searchOperators')}
          value={filters.q}
          onChange={q => setFilters({ q })}
        />
        <AddButton onClick={() => openDialog(null)}>{t('addOperator')}</AddButton>
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoPeopleOutline, title: t('addOperator'), hint: t('roleHint.operator') }}
      />
      {accessDialog}
      {dialog && <OperatorDialog {...dialog} />}
    </>
  );
};
