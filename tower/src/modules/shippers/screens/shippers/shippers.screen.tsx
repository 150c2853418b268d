import type { CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusinessOutline } from 'react-icons/io5';
import { useIdentifiers, useText } from '../../../../shared/i18n/text.hook';
import { EditButton } from '../../../../shared/lists/row-parts.component';
import { useSession } from '../../../../shared/session.context';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { ShipperDialog } from '../../components/shipper-dialog.component';
import { shippersText } from '../../shippers.locales';
import { useShippersViewModel } from './shippers.view-model';

export const ShippersScreen = (): ReactNode => {
  const t = useText(shippersText);
  const written = useIdentifiers();
  const { company } = useSession();
  const { filters, setFilters, page, dialog, openDialog } = useShippersViewModel();

  const columns: Column<CompanyShipper>[] = [
    {
      title: t('name'),
      render: ({ name }) =>
        name ? <Text fw={600}>{name}</Text> : <Text c="dimmed">{t('unnamed')}</Text>,
    },
    { title: t('taxId'), render: ({ taxId }) => written.taxId(taxId) || '—' },
    {
      title: t('stub'),
      render: ({ requiresStubs }) =>
        requiresStubs || company.requiresStubs ? (
          <Text fw={600}>{t('required')}</Text>
        ) : (
          <Text c="dimmed">{t('optional')}</Text>
        ),
    },
    {
      align: 'right',
      render: shipper => (
        <EditButton
          name={shipper.name || written.taxId(shipper.taxId)}
          onClick={() => openDialog(shipper)}
        />
      ),
    },
  ];

  return (
    <Page
      title={t('title')}
      actions={<AddButton onClick={() => openDialog(null)}>{t('add')}</AddButton>}
    >
      <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoBusinessOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {dialog && <ShipperDialog {...dialog} />}
    </Page>
  );
};
