import { FIGURE_RULES, valueOf, type ReportFigure } from '@haulnote/contract/reports/figure.rule';
import type { ComparedSums } from '@haulnote/contract/reports/report.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCaretDown, IoCaretUp } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { useFigureFormat } from '../hooks/figure-format.hook';
import { reportsText } from '../reports.locales';

interface ComparisonProps extends ComparedSums {
  figure: ReportFigure;
  /** Without a word before it, for a table's cell. */
  isBare?: boolean;
}

/** The previous period's figure, with an arrow where a change is for better or worse. */
export const Comparison = ({ figure, sums, previous, isBare }: ComparisonProps): ReactNode => {
  const t = useText(reportsText);
  const write = useFigureFormat();
  const [now, before] = [valueOf(figure, sums), valueOf(figure, previous)];
  if (before === null || Object.values(previous).every(sum => sum === 0)) return null;

  const { better } = FIGURE_RULES[figure];
  const change = (now ?? before) - before;
  const isBetter = change > 0 === (better === 'higher');
  const value = write(figure, previous);
  const Arrow = change > 0 ? IoCaretUp : IoCaretDown;
  return (
    <Text span display="block" size="xs" c="dimmed">
      {better && change !== 0 && (
        <Arrow
          role="img"
          aria-label={t(isBetter ? 'better' : 'worse')}
          color={tones[isBetter ? 'done' : 'failed'].solid}
          style={{ verticalAlign: -2, marginRight: 2 }}
        />
      )}
      {isBare ? value : t('before', { value })}
    </Text>
  );
};
