import type { CustomerSummary } from '@haulnote/contract/customers/customer.schema';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoStorefrontOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { usePhoneFormat } from '../../../../shared/i18n/phone-format.hook';
import { useIdentifiers, useText } from '../../../../shared/i18n/text.hook';
import { ImportLink } from '../../../../shared/lists/import-link.component';
import { EditButton } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { CustomerDialog } from '../../components/customer-dialog.component';
import { customersText } from '../../customers.locales';
import { useCustomersViewModel } from './customers.view-model';

export const CustomersScreen = (): ReactNode => {
  const t = useText(customersText);
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  const { filters, setFilters, page, dialog, openDialog } = useCustomersViewModel();

  const columns: Column<CustomerSummary>[] = [
    {
      title: t('name'),
      render: ({ id, name, taxId }) => (
        <TwoLines detail={written.taxId(taxId)}>
          <Anchor component={Link} to={`/customers/${id}`}>
            {name}
          </Anchor>
        </TwoLines>
      ),
    },
    {
      title: t('sites'),
      render: ({ siteCount: count, addressText }) =>
        count > 1 ? t('siteCount', { count }) : written.address(addressText ?? '—'),
    },
    {
      title: t('contact'),
      render: ({ phone, email }) => <TwoLines detail={email}>{formatPhone(phone)}</TwoLines>,
    },
    {
      render: customer => (
        <Group justify="flex-end" wrap="nowrap">
          <Anchor component={Link} to={`/deliveries?customerId=${customer.id}`}>
            {t('deliveries')}
          </Anchor>
          <EditButton name={customer.name} onClick={() => openDialog(customer)} />
        </Group>
      ),
    },
  ];

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <ImportLink to="/customers/import" />
          <AddButton onClick={() => openDialog(null)}>{t('add')}</AddButton>
        </>
      }
    >
      <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
      <PagedTable
        query={page}
        columns={columns}
        empty={{
          icon: IoStorefrontOutline,
          title: t('empty'),
          hint: t('emptyHint'),
          children: <ImportLink to="/customers/import" isInEmptyList />,
        }}
      />
      {dialog && <CustomerDialog {...dialog} />}
    </Page>
  );
};
