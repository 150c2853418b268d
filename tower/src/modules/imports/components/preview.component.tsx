import { CONVENTIONS, type ImportReport } from '@haulnote/contract/imports/import.schema';
import { Card, SimpleGrid, Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoHelpCircleOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import { Pill } from '../../../shared/ui/pill.component';
import { useCounted } from '../hooks/counted.hook';
import { notTakenIn } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import type { ImportViewModel } from '../screens/import/import.view-model';
import { ChangesTable } from './changes-table.component';
import { ColumnMapping } from './column-mapping.component';
import { FindingsTable } from './findings-table.component';
import { LeftOutColumns } from './left-out-columns.component';
import { TripsTable } from './trips-table.component';

interface PreviewProps {
  report: ImportReport;
  model: ImportViewModel;
}

const Verdict = ({ report }: Pick<PreviewProps, 'report'>): ReactNode => {
  const t = useText(importsText);
  const counted = useCounted();
  const { waitingCount } = report;
  const notTaken = notTakenIn(report);
  if (report.errorCount > 0) return <Banner tone="failed">{t('mend')}</Banner>;
  if (!report.isReady) return <Banner tone="unsent">{t('settle')}</Banner>;
  if (notTaken > 0) return <Banner tone="unsent">{t('notTaken', counted(notTaken))}</Banner>;
  return (
    <Banner tone="done" icon={IoCheckmarkCircleOutline}>
      {t(report.added + report.changeCount > 0 ? 'ready' : 'nothingNew')}
      {waitingCount > 0 && ` ${t('willWait', counted(waitingCount))}`}
      {report.warningCount > 0 && ` ${t('seeWarnings', { count: report.warningCount })}`}
    </Banner>
  );
};

const Questions = ({ report, model }: PreviewProps): ReactNode => {
  const t = useText(importsText);
  return report.layouts.flatMap(layout =>
    layout.questions.map(convention => {
      const question = t(convention, { file: layout.file });
      const answers = (
        <FilterChips
          label={question}
          options={CONVENTIONS[convention].map(value => ({ value, label: t(value) }))}
          value={model.choices.layouts[layout.id]?.[convention] ?? layout[convention]}
          onChange={answer => model.chooseLayout(layout.id, { [convention]: answer })}
        />
      );
      return (
        <Banner
          key={layout.id + convention}
          tone="action"
          icon={IoHelpCircleOutline}
          action={answers}
        >
          {question}
        </Banner>
      );
    }),
  );
};

export const Preview = ({ report, model }: PreviewProps): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const [chosenTab, setTab] = useState<string | null>(null);
  const { files, choices } = model;
  const { added, updated, kept } = report;
  const figures = {
    added,
    updated,
    kept,
    invoices: report.invoiceCount,
    unpinned: report.unpinnedCount,
  };
  const tabs = (
    [
      { name: 'errors', tone: 'failed', count: report.errorCount },
      { name: 'changes', tone: 'action', count: report.changeCount },
      { name: 'trips', tone: 'neutral', count: report.tripCount },
      { name: 'warnings', tone: 'unsent', count: report.warningCount },
      {
        name: 'columns',
        tone: 'neutral',
        count: report.layouts.flatMap(({ columns }) => columns).length,
      },
    ] as const
  ).filter(({ count }) => count > 0);
  const hasOtherFiles = files.length > 1 || report.errors[0]?.file !== files[0]?.name;
  const isOfManyFiles = files.length > 1 || /\.zip$/i.test(files[0]?.name ?? '');

  return (
    <>
      <Verdict report={report} />
      <Questions report={report} model={model} />
      <LeftOutColumns layouts={report.layouts} onChoose={() => setTab('columns')} />
      <Card padding={0}>
        {report.tripCount > 0 && (
          <SimpleGrid cols={{ base: 3, md: 5 }} p="md" pb="xs">
            {Object.entries(figures).map(([name, figure]) => (
              <Fact key={name} label={t(name as keyof typeof figures)}>
                {format.number(figure)}
              </Fact>
            ))}
          </SimpleGrid>
        )}
        <Tabs
          value={(tabs.find(({ name }) => name === chosenTab) ?? tabs[0])?.name}
          onChange={setTab}
          keepMounted={false}
        >
          <Tabs.List>
            {tabs.map(({ name, tone, count }) => (
              <Tabs.Tab
                key={name}
                value={name}
                fw={600}
                rightSection={<Pill tone={tone}>{format.number(count)}</Pill>}
              >
                {t(name)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value="errors">
            <FindingsTable
              findings={report.errors}
              total={report.errorCount}
              onLeaveOut={hasOtherFiles ? model.leaveOut : undefined}
            />
          </Tabs.Panel>
          <Tabs.Panel value="changes">
            <ChangesTable
              report={report}
              answering={{ answers: choices.answers, onAnswer: model.answer }}
            />
          </Tabs.Panel>
          <Tabs.Panel value="trips">
            <TripsTable report={report} choices={choices.trips} onChoose={model.chooseTrip} />
          </Tabs.Panel>
          <Tabs.Panel value="warnings">
            <FindingsTable
              findings={report.warnings}
              total={report.warningCount}
              onLeaveOut={isOfManyFiles ? model.leaveOut : undefined}
            />
          </Tabs.Panel>
          <Tabs.Panel value="columns">
            {report.layouts.map(layout => (
              <ColumnMapping
                key={layout.id}
                layout={layout}
                chosen={choices.layouts[layout.id]?.columns}
                onChange={changes => model.chooseLayout(layout.id, changes)}
              />
            ))}
          </Tabs.Panel>
        </Tabs>
      </Card>
    </>
  );
};
