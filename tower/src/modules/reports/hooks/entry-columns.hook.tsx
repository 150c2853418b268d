import type { EntrySetRule, ReportFigure } from '@haulnote/contract/reports/figure.rule';
import type { ReportEntry } from '@haulnote/contract/reports/report.schema';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { Anchor, Group } from '@mantine/core';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { reportsText } from '../reports.locales';
import { useFigureFormat } from './figure-format.hook';

export const useEntryColumns = (lists: EntrySetRule['lists']): Column<ReportEntry>[] => {
  const t = useText(reportsText);
  const words = useText(reportText);
  const { dateTime, number, money } = useFormat();
  const write = useFigureFormat();
  const figureColumn = (figure: ReportFigure): Column<ReportEntry> => ({
    title: words(figure),
    align: 'right',
    render: ({ sums }) => write(figure, sums),
  });

  const visits: Column<ReportEntry>[] = [
    {
      title: words('customer'),
      render: ({ visit }) => (
        <Anchor
          component={Link}
          to={`/deliveries/${visit?.deliveryId}`}
          display="block"
          maw={220}
          truncate
        >
          {visit?.customerName}
        </Anchor>
      ),
    },
    {
      title: t('result'),
      render: ({ visit }) =>
        visit && (
          <TwoLines detail={visit.occurrenceLabel}>
            <Group gap={4} wrap="nowrap">
              <StatusPill status={visit.outcome} />
              {visit.isOnTime === false && <Pill tone="unsent">{t('late')}</Pill>}
            </Group>
          </TwoLines>
        ),
    },
    figureColumn('timeAtStop'),
    {
      ...figureColumn('returnedValue'),
      render: ({ sums }) => sums.returns > 0 && write('returnedValue', sums),
    },
  ];
  const trips: Column<ReportEntry>[] = [
    { title: words('vehicle'), render: ({ plate }) => plate },
    {
      ...figureColumn('distance'),
      render: ({ sums }) => (sums.metres ? write('distance', sums) : '—'),
    },
    {
      title: words('litres'),
      align: 'right',
      render: ({ sums }) => (sums.millilitres ? number(sums.millilitres / 1000, 2) : '—'),
    },
    {
      title: words('cost'),
      align: 'right',
      render: ({ sums }) => (sums.costCents ? money(String(sums.costCents / 100)) : '—'),
    },
    { title: t('delivered'), align: 'right', render: ({ sums }) => sums.costedDeliveries || '—' },
  ];

  return [
    { title: t('when'), render: ({ at }) => dateTime(at) },
    {
      title: t('trip'),
      render: ({ tripId, tripCode }) => (
        <Anchor component={Link} to={`/trips/${tripId}`}>
          {tripCode}
        </Anchor>
      ),
    },
    { title: words('driver'), render: ({ driverName }) => driverName ?? '—' },
    ...{ visits, trips }[lists],
  ];
};
