import { IMPORT_FIELD_GROUPS, type ImportReport } from '@haulnote/contract/imports/import.schema';
import type { ReactNode } from 'react';
import { useText } from '../../../../shared/i18n/text.hook';
import { SHEET_ENDINGS } from '../../components/file-drop.component';
import { ImportFlow } from '../../components/import-flow.component';
import { ImportResult } from '../../components/import-result.component';
import { Preview } from '../../components/preview.component';
import { TripsTable } from '../../components/trips-table.component';
import { useCounted } from '../../hooks/counted.hook';
import { importsText } from '../../imports.locales';
import { useTripImportViewModel } from './import.view-model';

export const ImportScreen = (): ReactNode => {
  const t = useText(importsText);
  const counted = useCounted();
  const model = useTripImportViewModel();

  const renderPreview = (report: ImportReport): ReactNode => (
    <Preview
      report={report}
      model={model}
      remark={report.waitingCount > 0 ? t('willWait', counted(report.waitingCount)) : undefined}
      fieldGroups={IMPORT_FIELD_GROUPS}
      figures={[
        [t('added'), report.added],
        [t('updated'), report.updated],
        [t('kept'), report.kept],
        [t('invoices'), report.invoiceCount],
        [t('unpinned'), report.unpinnedCount],
      ]}
      lists={[
        {
          name: 'trips',
          count: report.tripCount,
          content: (
            <TripsTable report={report} choices={model.choices.trips} onChoose={model.chooseTrip} />
          ),
        },
      ]}
    />
  );

  const renderResult = (report: ImportReport): ReactNode => {
    const { added, waitingCount } = report;
    return (
      <ImportResult
        report={report}
        addedText={t('done', counted(added))}
        hints={[
          waitingCount > 0 && t('waitingHint', counted(waitingCount)),
          added > waitingCount && t('doneHint'),
        ]}
        next={
          waitingCount > 0
            ? { to: '/plan', label: t('planThem') }
            : { to: '/trips', label: t('seeTrips') }
        }
        onMore={() => model.chooseFiles([])}
      />
    );
  };

  return (
    <ImportFlow
      title={t('title')}
      wanted={{ title: t('drop'), hint: t('dropHint'), endings: `${SHEET_ENDINGS},.xml,.zip` }}
      model={model}
      describeAdded={({ added }) => t('commit', counted(added))}
      renderPreview={renderPreview}
      renderResult={renderResult}
    />
  );
};
