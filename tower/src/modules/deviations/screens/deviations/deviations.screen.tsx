import { DEVIATION_KINDS, type Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { FilterSelect } from '../../../../shared/ui/filter-select.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { DriverDaysFilter } from '../../../accounts';
import { OneTripFilter, TripLink } from '../../../trips';
import { DeviationButton } from '../../components/deviation-button.component';
import { DeviationDialog } from '../../components/deviation-dialog.component';
import { deviationsText } from '../../deviations.locales';
import { kindText } from '../../kind.locales';
import { useDeviationsViewModel } from './deviations.view-model';

export const DeviationsScreen = (): ReactNode => {
  const t = useText(deviationsText);
  const kindName = useText(kindText);
  const common = useText(commonText);
  const format = useFormat();
  const { filters, setFilters, page, openId, open } = useDeviationsViewModel();

  const columns: Column<Deviation>[] = [
    {
      title: t('deviation'),
      width: 500,
      render: row => <DeviationButton deviation={row} onOpen={open} />,
    },
    {
      title: t('trip'),
      render: ({ tripId, tripCode }) => <TripLink id={tripId} code={tripCode} />,
    },
    { title: t('driver'), render: row => row.driverName },
    { title: t('flagged'), render: row => format.dateTime(row.raisedAt) },
    {
      title: t('status'),
      render: ({ closedAt, closedByName }) => (
        <TwoLines detail={closedByName}>
          <Pill tone={closedAt ? 'done' : 'occurrence'}>{t(closedAt ? 'closed' : 'open')}</Pill>
        </TwoLines>
      ),
    },
  ];

  return (
    <Page title={t('title')}>
      <FilterChips
        label={t('status')}
        options={[
          { value: '', label: t('openOnes') },
          { value: 'closed', label: t('closedOnes') },
          { value: 'all', label: common('all') },
        ]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      <Group gap="xs">
        <FilterSelect
          label={t('kind')}
          placeholder={t('allKinds')}
          values={DEVIATION_KINDS}
          nameOf={kind => kindName(`title.${kind}`)}
          value={filters.kind}
          onChange={kind => setFilters({ kind })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
        <OneTripFilter
          id={filters.tripId}
          rows={page.data?.rows}
          onClear={() => setFilters({ tripId: null })}
        />
      </Group>
      <PagedTable
        query={page}
        columns={columns}
        empty={{
          icon: IoCheckmarkDoneOutline,
          tone: 'done',
          title: t('empty'),
          hint: t('emptyHint'),
        }}
      />
      {openId && <DeviationDialog id={openId} onClose={() => open(null)} />}
    </Page>
  );
};
