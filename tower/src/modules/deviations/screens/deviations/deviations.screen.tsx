import { DEVIATION_KINDS, type Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { Anchor, Button, Group, Select, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline, IoFunnelOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { DriverDaysFilter } from '../../../../shared/components/driver-days-filter.component';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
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
  const { filters, setFilters, deviations, openId, open } = useDeviationsViewModel();

  const columns: Column<Deviation>[] = [
    {
      title: t('deviation'),
      width: 500,
      render: row => <DeviationButton deviation={row} onOpen={open} />,
    },
    {
      title: t('trip'),
      render: ({ tripId, tripCode }) => (
        <Anchor component={Link} to={`/trips/${tripId}`}>
          {tripCode}
        </Anchor>
      ),
    },
    { title: t('driver'), render: row => row.driverName },
    { title: t('flagged'), render: row => format.dateTime(row.raisedAt) },
    {
      title: t('status'),
      render: ({ closedAt, closedByName }) => (
        <>
          <Pill tone={closedAt ? 'done' : 'occurrence'}>{t(closedAt ? 'closed' : 'open')}</Pill>
          <Text size="xs" c="dimmed">
            {closedByName}
          </Text>
        </>
      ),
    },
  ];

  return (
    <Page title={t('title')}>
      <Group justify="space-between">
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
          <Select
            clearable
            w={240}
            aria-label={t('kind')}
            placeholder={t('allKinds')}
            data={DEVIATION_KINDS.map(value => ({ value, label: kindName(`title.${value}`) }))}
            value={filters.kind ?? null}
            onChange={kind => setFilters({ kind })}
          />
          <DriverDaysFilter filters={filters} setFilters={setFilters} />
        </Group>
      </Group>
      {filters.tripId && (
        <Banner
          tone="action"
          icon={IoFunnelOutline}
          action={
            <Button variant="default" size="xs" onClick={() => setFilters({ tripId: null })}>
              {t('allTrips')}
            </Button>
          }
        >
          {t('oneTrip')}
        </Banner>
      )}
      <PagedTable
        query={deviations}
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
