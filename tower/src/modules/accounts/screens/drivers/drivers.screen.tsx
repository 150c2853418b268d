import { DRIVER_STATES, type CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { ImportLink } from '../../../../shared/lists/import-link.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { ActivePill, StatusChips } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { accountsText } from '../../accounts.locales';
import { AccountActions } from '../../components/account-actions.component';
import { DriverDialog } from '../../components/driver-dialog.component';
import { PhoneStatus } from '../../components/phone-status.component';
import { useDriversViewModel } from './drivers.view-model';

export const DriversScreen = (): ReactNode => {
  const t = useText(accountsText);
  const { filters, setFilters, page, dialog, openDialog, isAdmin, accessDialog, setAccessDialog } =
    useDriversViewModel();

  const columns: Column<CompanyDriver>[] = [
    {
      title: t('name'),
      render: ({ name, email }) => (
        <TwoLines fw={600} detail={email}>
          {name}
        </TwoLines>
      ),
    },
    { title: t('licenceNumber'), render: driver => driver.licenceNumber },
    { title: t('vehicle'), render: driver => driver.vehiclePlate ?? '—' },
    {
      title: t('openTrips'),
      render: ({ id, openTripCount: count }) =>
        count > 0 ? (
          <Anchor component={Link} to={`/trips?driverId=${id}`}>
            {t('tripCount', { count })}
          </Anchor>
        ) : (
          '—'
        ),
    },
    { title: t('phoneStatus'), render: driver => <PhoneStatus report={driver.report} /> },
    { title: t('status'), render: driver => <ActivePill isActive={driver.active} /> },
  ];
  if (isAdmin)
    columns.push({
      render: driver => (
        <AccountActions
          showDialog={setAccessDialog}
          account={driver}
          onEdit={() => openDialog(driver)}
        />
      ),
    });

  return (
    <Page
      title={t('drivers')}
      actions={
        isAdmin && (
          <>
            <ImportLink to="/drivers/import" />
            <AddButton onClick={() => openDialog(null)}>{t('addDriver')}</AddButton>
          </>
        )
      }
    >
      <Group gap="sm">
        <SearchBox label={t('searchDrivers')} value={filters.q} onChange={q => setFilters({ q })} />
        <StatusChips
          states={DRIVER_STATES}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{
          icon: IoPeopleOutline,
          title: t('noDrivers'),
          hint: t('noDriversHint'),
          children: isAdmin && <ImportLink to="/drivers/import" isInEmptyList />,
        }}
      />
      {accessDialog}
      {dialog && <DriverDialog {...dialog} />}
    </Page>
  );
};
