import './reports.css';
import {
  isTooLong,
  LONGEST_PERIOD_YEARS,
  periodBefore,
  type Period,
} from '@haulnote/contract/reports/period.rule';
import { GROUPINGS, type Report } from '@haulnote/contract/reports/report.schema';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { Card, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCalendarOutline, IoHourglassOutline, IoStatsChartOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { EmptyState, type EmptyStateProps } from '../../../../shared/ui/empty-state.component';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { FigureCards } from '../../components/figure-cards.component';
import { FigureDialog } from '../../components/figure-dialog.component';
import { PeriodFilter } from '../../components/period-filter.component';
import { ReportTable } from '../../components/report-table.component';
import { ReturnReasons } from '../../components/return-reasons.component';
import { TrendCharts } from '../../components/trend-charts.component';
import { reportsNavText } from '../../nav.locales';
import { reportsText } from '../../reports.locales';
import { useReportsViewModel } from './reports.view-model';

const Notice = (props: EmptyStateProps): ReactNode => (
  <Card>
    <EmptyState {...props} />
  </Card>
);

export const ReportsScreen = (): ReactNode => {
  const t = useText(reportsText);
  const words = useText(reportText);
  const { day } = useFormat();
  const { today, days, filter, setFilters, reply, sortingOf, opened, open, download } =
    useReportsViewModel();
  const { by } = filter;
  const writePeriod = ({ from, to }: Period): string =>
    from === to ? day(from) : `${day(from)} – ${day(to)}`;

  const show = (report: Report | null): ReactNode => {
    if (!report)
      return <Notice icon={IoHourglassOutline} title={t('adding')} hint={t('addingHint')} />;
    if (report.rows.length === 0 && !filter.after)
      return <Notice icon={IoStatsChartOutline} title={t('empty')} hint={t('emptyHint')} />;
    return (
      <Stack
        gap="sm"
        opacity={reply.isPlaceholderData ? 0.4 : 1}
        aria-busy={reply.isPlaceholderData}
      >
        <FigureCards total={report.total} onOpen={open} />
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="sm">
          <TrendCharts report={report} />
          <ReturnReasons reasons={report.reasons} onOpen={open} />
        </SimpleGrid>
        <Group justify="space-between" gap="xs">
          <FilterChips
            label={t('groupBy')}
            options={GROUPINGS.map(value => ({ value, label: words(value) }))}
            value={by}
            onChange={chosen => setFilters({ by: chosen })}
          />
          <Text size="xs" c="dimmed">
            {t('tableHint')}
          </Text>
        </Group>
        <ReportTable report={report} by={by} sortingOf={sortingOf} onOpen={open} />
        {opened.figure && (
          <FigureDialog
            report={report}
            by={by}
            opened={{ ...opened, figure: opened.figure }}
            onOpen={open}
            onClose={() => open({})}
          />
        )}
      </Stack>
    );
  };

  return (
    <Page
      title={useText(reportsNavText)('title')}
      subtitle={t('compared', { previous: writePeriod(periodBefore(filter)) })}
      actions={
        <>
          <PeriodFilter today={today} filters={days} setFilters={setFilters} />
          <ExportMenu download={download} filters={filter} />
        </>
      }
    >
      {isTooLong(filter) ? (
        <Notice
          icon={IoCalendarOutline}
          title={t('tooLong')}
          hint={t('tooLongHint', { years: LONGEST_PERIOD_YEARS })}
        />
      ) : (
        <Loaded query={reply}>{({ report }) => show(report)}</Loaded>
      )}
    </Page>
  );
};
