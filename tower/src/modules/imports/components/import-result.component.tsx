import type { ImportReport } from '@haulnote/contract/imports/import.schema';
import { Button, Card, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertOutline, IoCheckmarkOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { useCounted } from '../hooks/counted.hook';
import { notTakenIn, takenIn } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import { ChangesTable } from './changes-table.component';
import { FindingsTable } from './findings-table.component';

/** What an import did, and what it left undone. */
export const ImportResult = ({
  report,
  onMore,
}: {
  report: ImportReport;
  onMore(): void;
}): ReactNode => {
  const t = useText(importsText);
  const counted = useCounted();
  const { added, waitingCount } = report;
  const [taken, notTaken] = [takenIn(report), notTakenIn(report)];
  const done = [
    added > 0 && t('done', counted(added)),
    taken > 0 && t('changesMade', counted(taken)),
  ];
  const hints = [
    notTaken > 0 && t('notDone', counted(notTaken)),
    waitingCount > 0 && t('waitingHint', counted(waitingCount)),
    added > waitingCount && t('doneHint'),
  ];
  return (
    <>
      <Card role="status" py={0}>
        <EmptyState
          icon={notTaken > 0 ? IoAlertOutline : IoCheckmarkOutline}
          tone={notTaken > 0 ? 'unsent' : 'done'}
          title={done.filter(Boolean).join(', ') || t('nothingChanged')}
          hint={hints.filter(Boolean).join(' ')}
        >
          <Group gap="xs" mt="xs">
            <Button variant="default" onClick={onMore}>
              {t('importMore')}
            </Button>
            <Button component={Link} to={waitingCount > 0 ? '/plan' : '/trips'}>
              {t(waitingCount > 0 ? 'planThem' : 'seeTrips')}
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
