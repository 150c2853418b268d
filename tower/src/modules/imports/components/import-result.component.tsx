import { Button, Card, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertOutline, IoCheckmarkOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { useCounted } from '../hooks/counted.hook';
import { notTakenIn, takenIn } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import { ChangesTable, type AnyReport } from './changes-table.component';
import { FindingsTable } from './findings-table.component';

interface ImportResultProps {
  report: AnyReport;
  addedText: string;
  hints: (string | false)[];
  next: { to: string; label: string };
  onMore(): void;
}

/** What an import did, and what it left undone. */
export const ImportResult = ({
  report,
  addedText,
  hints,
  next,
  onMore,
}: ImportResultProps): ReactNode => {
  const t = useText(importsText);
  const counted = useCounted();
  const [taken, notTaken] = [takenIn(report), notTakenIn(report)];
  const done = [report.added > 0 && addedText, taken > 0 && t('changesMade', counted(taken))];
  return (
    <>
      <Card role="status" py={0}>
        <EmptyState
          icon={notTaken > 0 ? IoAlertOutline : IoCheckmarkOutline}
          tone={notTaken > 0 ? 'unsent' : 'done'}
          title={done.filter(Boolean).join(', ') || t('nothingChanged')}
          hint={[notTaken > 0 && t('notDone', counted(notTaken)), ...hints]
            .filter(Boolean)
            .join(' ')}
        >
          <Group gap="xs" mt="xs">
            <Button variant="default" onClick={onMore}>
              {t('importMore')}
            </Button>
            <Button component={Link} to={next.to}>
              {next.label}
            </Button>
          </Group>
        </EmptyState>
      </Card>
      {report.changeCount > 0 && (
        <Card padding={0}>
          <ChangesTable report={report} />
        </Card>
      )}
      {report.warningCount > 0 && (
        <Card padding={0}>
          <FindingsTable findings={report.warnings} total={report.warningCount} />
        </Card>
      )}
    </>
  );
};
