import type { CompanySite } from '@haulnote/contract/customers/site.schema';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { usePhoneFormat } from '../../../../shared/i18n/phone-format.hook';
import { useIdentifiers, useLanguage, useText } from '../../../../shared/i18n/text.hook';
import { EditButton } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { CustomerDialog } from '../../components/customer-dialog.component';
import { SiteDialog } from '../../components/site-dialog.component';
import { customersText } from '../../customers.locales';
import { useCustomerViewModel } from './customer.view-model';

export const CustomerScreen = (): ReactNode => {
  const t = useText(customersText);
  const language = useLanguage();
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  const { query, sites, dialog, openDialog } = useCustomerViewModel();

  const columns: Column<CompanySite>[] = [
    {
      title: t('site'),
      render: ({ name, addressText, pin }) => (
        <TwoLines fw={600} detail={written.address(addressText)}>
          {name} {!pin && <Pill tone="neutral">{t('noPin')}</Pill>}
        </TwoLines>
      ),
    },
    {
      title: t('contact'),
      render: ({ phone, email }) => <TwoLines detail={email}>{formatPhone(phone)}</TwoLines>,
    },
    {
      title: t('receivingHours'),
      render: ({ receivingHours, instructions }) => (
        <TwoLines detail={instructions}>
          {describeReceivingHours(receivingHours, language)}
        </TwoLines>
      ),
    },
    {
      title: t('lastReceiver'),
      render: ({ lastReceiver }) => (
        <TwoLines detail={lastReceiver?.doc}>{lastReceiver?.name}</TwoLines>
      ),
    },
    {
      align: 'right',
      render: site => <EditButton name={site.name} onClick={() => sites.openDialog(site)} />,
    },
  ];

  return (
    <Loaded query={query}>
      {customer => (
        <Page
          title={customer.name}
          subtitle={written.taxId(customer.taxId)}
          actions={
            <>
              <Button
                variant="default"
                component={Link}
                to={`/deliveries?customerId=${customer.id}`}
              >
                {t('deliveries')}
              </Button>
              <Button variant="default" onClick={() => openDialog(customer)}>
                {t('edit')}
              </Button>
              <AddButton onClick={() => sites.openDialog(null)}>{t('addSite')}</AddButton>
            </>
          }
        >
          <SearchBox
            label={t('searchSites')}
            value={sites.filters.q}
            onChange={q => sites.setFilters({ q })}
          />
          <PagedTable
            query={sites.page}
            columns={columns}
            empty={{ icon: IoLocationOutline, title: t('noSites'), hint: t('noSitesHint') }}
          />
          {dialog && <CustomerDialog {...dialog} />}
          {sites.dialog && <SiteDialog {...sites.dialog} customer={customer} />}
        </Page>
      )}
    </Loaded>
  );
};
