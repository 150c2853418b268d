import { VEHICLE_STATES, type CompanyVehicle } from '@haulnote/contract/vehicles/vehicle.schema';
import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { ImportLink } from '../../../../shared/lists/import-link.component';
import { ActivePill, EditButton, StatusChips } from '../../../../shared/lists/row-parts.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { VehicleDialog } from '../../components/vehicle-dialog.component';
import { vehiclesText } from '../../vehicles.locales';
import { useVehiclesViewModel } from './vehicles.view-model';

export const VehiclesScreen = (): ReactNode => {
  const t = useText(vehiclesText);
  const format = useFormat();
  const { filters, setFilters, page, dialog, openDialog } = useVehiclesViewModel();

  const columns: Column<CompanyVehicle>[] = [
    { title: t('plate'), render: vehicle => <Text fw={600}>{vehicle.plate}</Text> },
    { title: t('model'), render: vehicle => vehicle.model },
    { title: t('status'), render: vehicle => <ActivePill isActive={vehicle.active} /> },
    {
      title: t('capacityKg'),
      align: 'right',
      render: vehicle => format.number(vehicle.capacityKg),
    },
    {
      title: t('lastOdometer'),
      align: 'right',
      render: ({ lastOdometer }) =>
        lastOdometer === null ? '—' : `${format.number(lastOdometer)} km`,
    },
    {
      render: vehicle => (
        <Group justify="flex-end" wrap="nowrap">
          <Anchor component={Link} to={`/trips?vehicleId=${vehicle.id}`}>
            {t('trips')}
          </Anchor>
          <EditButton name={vehicle.plate} onClick={() => openDialog(vehicle)} />
        </Group>
      ),
    },
  ];

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <ImportLink to="/vehicles/import" />
          <AddButton onClick={() => openDialog(null)}>{t('add')}</AddButton>
        </>
      }
    >
      <Group gap="sm">
        <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
        <StatusChips
          states={VEHICLE_STATES}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{
          icon: IoBusOutline,
          title: t('empty'),
          hint: t('emptyHint'),
          children: <ImportLink to="/vehicles/import" isInEmptyList />,
        }}
      />
      {dialog && <VehicleDialog {...dialog} />}
    </Page>
  );
};
