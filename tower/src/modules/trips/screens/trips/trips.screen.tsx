import type { TripRow } from '@haulnote/contract/planning/company-trip.schema';
import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import { TRIP_STATUSES } from '@haulnote/contract/trips/trip.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCubeOutline } from 'react-icons/io5';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill, StatusPill } from '../../../../shared/ui/pill.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { DriverDaysFilter } from '../../../accounts';
import { VehicleSelect } from '../../../vehicles';
import { NewTripDialog } from '../../components/trip-dialogs.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { TripLink } from '../../components/trip-link.component';
import { TripProgress } from '../../components/trip-progress.component';
import { tripsText } from '../../trips.locales';
import { useUnclosedFilter } from './unclosed-filter.hook';
import { useTripsViewModel } from './trips.view-model';

export const TripsScreen = (): ReactNode => {
  const t = useText(tripsText);
  const term = useText(termText);
  const common = useText(commonText);
  const ofCorrection = useText(correctionText);
  const format = useFormat();
  const { filters, setFilters, page, isPlanning, planning, download } = useTripsViewModel();
  const statuses = TRIP_STATUSES.map(value => ({ value, label: term(`status.${value}`) }));
  const unclosed = useUnclosedFilter(filters.status);

  const columns: Column<TripRow>[] = [
    {
      title: t('code'),
      render: trip => <TripLink id={trip.id} code={trip.code} />,
    },
    { title: t('status'), render: trip => <StatusPill status={tripStageOf(trip)} /> },
    {
      title: t('driver'),
      render: trip => trip.driverName ?? <Text c="dimmed">{t('anyDriver')}</Text>,
    },
    {
      title: t('vehicle'),
      render: trip => (
        <Group gap={6}>
          {trip.vehiclePlate}
          {trip.overloadKg > 0 && (
            <Pill tone="failed">
              {t('overload', { kg: format.number(Math.ceil(trip.overloadKg)) })}
            </Pill>
          )}
        </Group>
      ),
    },
    {
      title: t('plannedStart'),
      render: trip => (
        <TwoLines detail={trip.isEndedByOffice && ofCorrection('endedByOffice')}>
          {format.dateTime(trip.plannedStart)}
        </TwoLines>
      ),
    },
    { title: t('progress'), width: 200, render: trip => <TripProgress trip={trip} /> },
  ];

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <ExportMenu download={download} filters={filters} />
          <Slot name="tripListActions" />
          <AddButton onClick={planning.open}>{t('newTrip')}</AddButton>
        </>
      }
    >
      <FilterChips
        label={t('status')}
        options={[{ value: '', label: common('all') }, ...statuses, ...unclosed.options]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      <Group gap="xs">
        <SearchBox label={t('searchHint')} value={filters.q} onChange={q => setFilters({ q })} />
        <VehicleSelect
          flex="1 1 150px"
          maw={300}
          clearable
          aria-label={t('vehicle')}
          placeholder={t('allVehicles')}
          value={filters.vehicleId}
          onChange={vehicleId => setFilters({ vehicleId })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
      </Group>
      <PagedTable
        query={page}
        columns={[...columns, ...unclosed.columns]}
        empty={{ icon: IoCubeOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {isPlanning && <NewTripDialog onClose={planning.close} />}
    </Page>
  );
};
