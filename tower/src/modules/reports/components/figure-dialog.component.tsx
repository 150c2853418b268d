import {
  ENTRY_SETS,
  FIGURE_RULES,
  sizeOf,
  type EntrySet,
  type ReportFigure,
} from '@haulnote/contract/reports/figure.rule';
import type { Grouping, Report } from '@haulnote/contract/reports/report.schema';
import { entrySetText } from '@haulnote/presentation/reports/entry-set.locales';
import { reportText } from '@haulnote/presentation/reports/report.locales';
import { nameOfRow } from '@haulnote/presentation/reports/row-name.util';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Dialog } from '../../../shared/ui/dialog.component';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import { useFigureFormat } from '../hooks/figure-format.hook';
import { methodText } from '../method.locales';
import type { OpenFigure, OpensFigures } from '../reports.interface';
import { reportsText } from '../reports.locales';
import { Comparison } from './comparison.component';
import { EntryList } from './entry-list.component';

interface FigureDialogProps extends OpensFigures {
  report: Report;
  by: Grouping;
  opened: OpenFigure & { figure: ReportFigure };
  onClose(): void;
}

/** How one figure is counted, what it leaves out, and the visits or trips behind both. */
export const FigureDialog = ({
  report,
  by,
  opened,
  onOpen,
  onClose,
}: FigureDialogProps): ReactNode => {
  const t = useText(reportsText);
  const words = useText(reportText);
  const methodOf = useText(methodText);
  const nameOfSet = useText(entrySetText);
  const { number } = useFormat();
  const write = useFigureFormat();

  const { figure } = opened;
  const { counts, leavesOut } = FIGURE_RULES[figure];
  const row = report.rows.find(({ id }) => id === opened.row);
  const reason = report.reasons.find(({ code }) => code === opened.reason);
  const { sums } = reason ?? row ?? report.total;
  const subject = row ? nameOfRow(row, by, words) : reason?.label;
  // A row has shares of trips, and so no count of them.
  const isShared = row !== undefined && ENTRY_SETS[counts[0]].lists === 'trips';
  const hasAny = (set: EntrySet): boolean => sizeOf(set, isShared ? report.total.sums : sums) > 0;
  const set = opened.set ?? [...counts, ...leavesOut].find(hasAny) ?? counts[0];

  const choices = (label: string, sets: EntrySet[]): ReactNode =>
    sets.length > 0 && (
      <Group gap="xs">
        <Text fz={13} fw={600} c="neutral">
          {label}
        </Text>
        <FilterChips
          label={label}
          value={set}
          options={sets.map(value => ({
            value,
            label: nameOfSet(value) + (isShared ? '' : ` (${number(sizeOf(value, sums))})`),
          }))}
          onChange={chosen => onOpen({ ...opened, set: chosen || undefined })}
        />
      </Group>
    );

  return (
    <Dialog
      size={1120}
      title={[words(figure), subject].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <Stack gap="sm">
        <Group gap="xs" align="baseline">
          <Text fz={26} fw={800} lh={1}>
            {write(figure, sums)}
          </Text>
          {!reason && (
            <Comparison figure={figure} sums={sums} previous={(row ?? report.total).previous} />
          )}
        </Group>
        <Text c="neutral" maw={760}>
          {methodOf(figure)} {isShared && by !== 'vehicle' && t('sharing')}
        </Text>
        <Group gap="8px 24px">
          {choices(t('counted'), counts)}
          {choices(t('leftOut'), leavesOut.filter(hasAny))}
        </Group>
        <EntryList
          key={set}
          filter={{ ...report.period, by, set, row: row?.id, reason: reason?.code }}
        />
      </Stack>
    </Dialog>
  );
};
