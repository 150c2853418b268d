import {
  FIGURE_RULES,
  REPORT_FIGURES,
  sizeOf,
  type ReportFigure,
} from '@haulnote/contract/reports/figure.rule';
import type { ComparedSums } from '@haulnote/contract/reports/report.schema';
import { entrySetText } from '@haulnote/presentation/reports/entry-set.locales';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { Card, Group, SimpleGrid, Text } from '@mantine/core';
import { lowerFirst } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { useFigureFormat } from '../hooks/figure-format.hook';
import type { OpensFigures } from '../reports.interface';
import { reportsText } from '../reports.locales';
import { Comparison } from './comparison.component';

// The number of deliveries has a chart of its own.
const FIGURES = REPORT_FIGURES.filter(figure => figure !== 'deliveries');

export const FigureCards = ({
  total,
  onOpen,
}: OpensFigures & { total: ComparedSums }): ReactNode => {
  const t = useText(reportsText);
  const words = useText(reportText);
  const nameOfSet = useText(entrySetText);
  const { number } = useFormat();
  const write = useFigureFormat();

  const leftOutOf = (figure: ReportFigure): string => {
    const list = FIGURE_RULES[figure].leavesOut
      .filter(set => sizeOf(set, total.sums) > 0)
      .map(set => `${lowerFirst(nameOfSet(set))}\u00a0(${number(sizeOf(set, total.sums))})`)
      .join(', ');
    return list ? t('leftOutList', { list }) : t('nothingLeftOut');
  };

  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }} spacing="sm">
      {FIGURES.map(figure => (
        <Card
          key={figure}
          component="button"
          className="report-opener mantine-focus-auto"
          ta="left"
          py="xs"
          onClick={() => onOpen({ figure })}
        >
          <Group component="span" justify="space-between" wrap="nowrap" w="100%">
            <Text span fz={13} fw={600} c="neutral">
              {words(figure)}
            </Text>
            <IoChevronForward size={14} color={palette.muted} aria-hidden />
          </Group>
          <Group component="span" gap="0 8px" align="baseline">
            <Text span fz={22} fw={800} lh={1.3}>
              {write(figure, total.sums)}
            </Text>
            <Comparison figure={figure} {...total} />
          </Group>
          <Text span size="xs" c="dimmed">
            {leftOutOf(figure)}
          </Text>
        </Card>
      ))}
    </SimpleGrid>
  );
};
