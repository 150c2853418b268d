import type { PlanTotals } from '@haulnote/contract/planner/planner.schema';
import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { estimateText } from '../estimate.locales';
import { useEstimateWords } from '../hooks/estimate-words.hook';

interface BeforeAndAfterProps {
  before: PlanTotals;
  after: PlanTotals;
  figures: (keyof PlanTotals)[];
}

export const BeforeAndAfter = ({ figures, ...totals }: BeforeAndAfterProps): ReactNode => {
  const t = useText(estimateText);
  const { number } = useFormat();
  const { distance, duration } = useEstimateWords();
  const wordingOf = {
    tripCount: number,
    stopCount: number,
    missedWindows: number,
    metres: distance,
    seconds: duration,
  };
  const missesWindows = totals.before.missedWindows + totals.after.missedWindows > 0;
  const shown: typeof figures = missesWindows ? [...figures, 'missedWindows'] : figures;
  const isFirstPlan = totals.before.stopCount === 0;
  const moments = isFirstPlan ? (['after'] as const) : (['before', 'after'] as const);
  return (
    <Table
      w="auto"
      flex="none"
      withRowBorders={false}
      verticalSpacing={0}
      horizontalSpacing="xs"
      style={{ whiteSpace: 'nowrap' }}
    >
      <Table.Thead>
        <Table.Tr>
          {!isFirstPlan && <Table.Td />}
          {shown.map(figure => (
            <Table.Th key={figure}>{t(`figure.${figure}`)}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {moments.map(moment => (
          <Table.Tr key={moment} fw={moment === 'after' ? 800 : undefined}>
            {!isFirstPlan && <Table.Th scope="row">{t(moment)}</Table.Th>}
            {shown.map(figure => (
              <Table.Td key={figure}>
                {totals[moment].stopCount > 0 ? wordingOf[figure](totals[moment][figure]) : '—'}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
};
