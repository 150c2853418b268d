import { findingText } from '@haulnote/presentation/imports/finding.locales';
import type { Finding } from '@haulnote/contract/imports/import.schema';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import { Button, Code, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import type { Column } from '../../../shared/ui/paged-table.component';
import { importsText } from '../imports.locales';
import { ShortTable } from './short-table.component';

const BREAKS_ANYWHERE = { overflowWrap: 'anywhere' } as const;

interface FindingsTableProps {
  findings: Finding[];
  total: number;
  /** Given when there are other files to go on with. */
  onLeaveOut?(file: string): void;
}

export const FindingsTable = ({ findings, total, onLeaveOut }: FindingsTableProps): ReactNode => {
  const t = useText(importsText);
  const columns: Column<Finding & { id: number }>[] = [
    {
      title: t('file'),
      width: 220,
      render: ({ file }) => <Text style={BREAKS_ANYWHERE}>{file}</Text>,
    },
    { title: t('row'), align: 'right', width: 70, render: ({ row }) => row ?? '—' },
    { title: t('column'), width: 170, render: ({ column }) => column ?? '—' },
    {
      title: t('finding'),
      render: ({ problem, value }) => (
        <>
          <Text fw={600}>{describeProblem(problem, findingText)}</Text>
          {value && <Code style={BREAKS_ANYWHERE}>{value}</Code>}
        </>
      ),
    },
  ];
  if (onLeaveOut) {
    columns.push({
      align: 'right',
      render: ({ id, file, problem }) =>
        findings[id - 1]?.file !== file &&
        problem !== 'too_many_bytes' && (
          <Button variant="default" size="xs" onClick={() => onLeaveOut(file)}>
            {t('leaveOut')}
          </Button>
        ),
    });
  }
  return (
    <ShortTable
      rows={findings.map((finding, id) => ({ ...finding, id }))}
      columns={columns}
      total={total}
    />
  );
};
