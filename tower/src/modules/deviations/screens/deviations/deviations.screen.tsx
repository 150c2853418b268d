import {
  DEVIATION_KINDS,
  SEVERITIES,
  type Deviation,
} from '@haulnote/contract/deviations/deviation.schema';
import { Button, Checkbox, Group } from '@mantine/core';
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
import { CloseManyDialog } from '../../components/close-many.component';
import { DeviationButton } from '../../components/deviation-button.component';
import { DeviationDialog } from '../../components/deviation-dialog.component';
import { deviationsText } from '../../deviations.locales';
import { kindText } from '../../kind.locales';
import { rankingText } from '../../ranking.locales';
import { SEVERITY_TONES } from '../../severity-tones';
import { useDeviationsViewModel } from './deviations.view-model';

export const DeviationsScreen = (): ReactNode => {
  const t = useText(deviationsText);
  const kindName = useText(kindText);
  const ranking = useText(rankingText);
  const common = useText(commonText);
  const format = useFormat();
  const { filters, setFilters, page, openId, open, closable, chosen, choose, closing, setClosing } =
    useDeviationsViewModel();

  const columns: Column<Deviation>[] = [
    {
      control: (
        <Checkbox
          aria-label={t('selectAll')}
          disabled={closable.length === 0}
          checked={chosen.length > 0 && chosen.length === closable.length}
          indeterminate={chosen.length > 0 && chosen.length < closable.length}
          onChange={({ target }) => choose(target.checked ? closable : [])}
        />
      ),
      width: 40,
      render: row =>
        !row.closedAt && (
          <Checkbox
            aria-label={t('select', { name: `${kindName(`title.${row.kind}`)}, ${row.tripCode}` })}
            checked={chosen.includes(row)}
            onChange={({ target }) =>
              choose(target.checked ? [...chosen, row] : chosen.filter(other => other !== row))
            }
          />
        ),
    },
    {
      title: t('deviation'),
      width: 460,
      render: row => <DeviationButton deviation={row} onOpen={open} />,
    },
    {
      title: ranking('severity'),
      render: ({ severity }) => (
        <Pill tone={SEVERITY_TONES[severity]}>{ranking(`severity.${severity}`)}</Pill>
      ),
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
        <TwoLines detail={closedAt && (closedByName ?? t('byItself'))}>
          {closedAt ? <Pill tone="done">{t('closed')}</Pill> : t('open')}
        </TwoLines>
      ),
    },
  ];

  return (
    <Page
      title={t('title')}
      actions={
        chosen.length > 0 && (
          <Button onClick={() => setClosing(chosen)}>
            {t('closeMany', { count: chosen.length })}
          </Button>
        )
      }
    >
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
        <FilterChips
          label={ranking('severity')}
          options={[
            { value: '', label: ranking('allSeverities') },
            ...SEVERITIES.map(value => ({ value, label: ranking(`severity.${value}`) })),
          ]}
          value={filters.severity}
          onChange={severity => setFilters({ severity })}
        />
      </Group>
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
      {closing && <CloseManyDialog deviations={closing} onClose={() => setClosing(null)} />}
    </Page>
  );
};
