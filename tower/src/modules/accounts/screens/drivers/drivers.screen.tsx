import { DRIVER_STATES, type CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import { Anchor, Button, Checkbox, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { ImportLink } from '../../../../shared/lists/import-link.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { StatusChips } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { accountsText } from '../../accounts.locales';
import { AccountActions } from '../../components/account-actions.component';
import { DriverDialog } from '../../components/driver-dialog.component';
import { PhoneStatus } from '../../components/phone-status.component';
import { AccessPill } from '../../invitations/access-pill.component';
import { InvitationDialogs } from '../../invitations/invitation-dialogs.component';
import { invitationsText } from '../../invitations/invitations.locales';
import { UninvitedBanner } from '../../invitations/uninvited-banner.component';
import { useDriversViewModel } from './drivers.view-model';

export const DriversScreen = (): ReactNode => {
  const t = useText(accountsText);
  const words = useText(invitationsText);
  const {
    filters,
    setFilters,
    page,
    dialog,
    openDialog,
    isAdmin,
    accessDialog,
    setAccessDialog,
    inviting,
    invitable,
    chosen,
    choose,
  } = useDriversViewModel();

  const columns: Column<CompanyDriver>[] = [
    {
      control: (
        <Checkbox
          aria-label={words('selectAll')}
          checked={chosen.length > 0 && chosen.length === invitable.length}
          indeterminate={chosen.length > 0 && chosen.length < invitable.length}
          onChange={({ target }) => choose(target.checked ? invitable : [])}
        />
      ),
      width: 40,
      render: driver =>
        driver.active && (
          <Checkbox
            aria-label={driver.name}
            checked={chosen.includes(driver)}
            onChange={({ target }) =>
              choose(target.checked ? [...chosen, driver] : chosen.filter(one => one !== driver))
            }
          />
        ),
    },
    {
      title: t('name'),
      render: ({ name, email }) => (
        <TwoLines fw={600} detail={email || t('noEmail')}>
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
    { title: t('status'), render: driver => <AccessPill driver={driver} /> },
    {
      render: driver => (
        <Group gap={6} justify="flex-end" wrap="nowrap">
          {driver.active && (
            <Button
              variant="default"
              size="xs"
              aria-label={words('inviteNamed', { name: driver.name })}
              onClick={() => inviting.invite([driver])}
            >
              {words('invite')}
            </Button>
          )}
          {isAdmin && (
            <AccountActions
              showDialog={setAccessDialog}
              account={driver}
              onEdit={() => openDialog(driver)}
            />
          )}
        </Group>
      ),
    },
  ];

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
        {chosen.length > 0 && (
          <Button ml="auto" loading={inviting.isIssuing} onClick={() => inviting.invite(chosen)}>
            {words('inviteChosen', { count: chosen.length })}
          </Button>
        )}
      </Group>
      <UninvitedBanner {...inviting} />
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
      <InvitationDialogs {...inviting} />
      {accessDialog}
      {dialog && <DriverDialog {...dialog} />}
    </Page>
  );
};
