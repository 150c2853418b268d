import '@mantine/charts/styles.css';
import { sizeOf, valueOf } from '@haulnote/contract/reports/figure.rule';
import { stepOf } from '@haulnote/contract/reports/period.rule';
import type { Report } from '@haulnote/contract/reports/report.schema';
import { entrySetText } from '@haulnote/presentation/reports/entry-set.locales';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { LOCALES } from '@haulnote/presentation/text/format';
import { BarChart, LineChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { reportsText } from '../reports.locales';
import { CHART_HEIGHT, ChartCard } from './chart-card.component';

const STEP_LABELS = {
  day: { day: 'numeric', month: 'numeric' },
  month: { month: 'short', year: 'numeric' },
} as const;

const CHART = {
  h: CHART_HEIGHT,
  dataKey: 'label',
  tickLine: 'none',
  textColor: palette.muted,
  gridColor: palette.border,
  withLegend: true,
  legendProps: { verticalAlign: 'bottom', height: 20 },
  xAxisProps: { minTickGap: 20 },
  styles: {
    legend: { justifyContent: 'center', padding: 0, flexWrap: 'nowrap' },
    legendItem: { padding: '2px 6px' },
    legendItemName: { fontSize: 12, whiteSpace: 'nowrap' },
  },
} as const;

export const TrendCharts = ({ report }: { report: Report }): ReactNode => {
  const t = useText(reportsText);
  const words = useText(reportText);
  const nameOfSet = useText(entrySetText);
  const { number } = useFormat();
  const step = stepOf(report.period);
  const isThisYear =
    new Date(report.period.from).getUTCFullYear() === new Date(useNow()).getFullYear();
  const labels = new Intl.DateTimeFormat(LOCALES[useLanguage()], {
    ...STEP_LABELS[step],
    ...(!isThisYear && { year: 'numeric' }),
    timeZone: 'UTC',
  });
  const previous = valueOf('onTimeInFull', report.total.previous);
  const data = report.trend.map(({ day, sums }) => ({
    label: labels.format(new Date(day)),
    inFull: sums.inFull,
    short: sums.deliveries - sums.inFull,
    attempts: sizeOf('attempts', sums),
    onTimeInFull: valueOf('onTimeInFull', sums),
    previous,
  }));
  const previousLine = {
    name: 'previous',
    label: t('previousPeriod'),
    color: palette.decorative,
    strokeDasharray: '4 4',
  };

  return (
    <>
      <ChartCard title={t(`visitsBy.${step}`)}>
        <BarChart
          {...CHART}
          data={data}
          type="stacked"
          maxBarWidth={32}
          valueFormatter={value => number(value)}
          yAxisProps={{ width: 'auto', allowDecimals: false, padding: { top: 10 } }}
          series={[
            { name: 'inFull', label: t('inFull'), color: tones.action.solid },
            { name: 'short', label: t('short'), color: tones.occurrence.solid },
            { name: 'attempts', label: nameOfSet('attempts'), color: palette.decorative },
          ]}
        />
      </ChartCard>
      <ChartCard
        title={words('onTimeInFull')}
        whyEmpty={report.total.sums.withWindow === 0 && t('noWindows')}
      >
        <LineChart
          {...CHART}
          data={data}
          curveType="linear"
          dotProps={{ r: 2 }}
          lineProps={({ name }) => (name === 'previous' ? { dot: false } : {})}
          valueFormatter={value => `${number(value)}%`}
          yAxisProps={{ width: 52, domain: [0, 100], padding: { top: 10 } }}
          series={[
            { name: 'onTimeInFull', label: t('thisPeriod'), color: tones.action.solid },
            ...(previous === null ? [] : [previousLine]),
          ]}
        />
      </ChartCard>
    </>
  );
};
