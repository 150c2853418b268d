import { CONVENTIONS, type FieldGroups } from '@haulnote/contract/imports/import.schema';
import type { EntryKind } from '@haulnote/contract/imports/register.schema';
import { Card, SimpleGrid, Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoHelpCircleOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import { Pill } from '../../../shared/ui/pill.component';
import { useCounted } from '../hooks/counted.hook';
import { hasNews, notTakenIn } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import type { ImportViewModel } from '../screens/import/import.view-model';
import { ChangesTable, type AnyReport } from './changes-table.component';
import { ColumnMapping } from './column-mapping.component';
import { FindingsTable } from './findings-table.component';
import { LeftOutColumns } from './left-out-columns.component';

interface Tab {
  name: 'errors' | 'changes' | 'trips' | `${EntryKind}s` | 'warnings' | 'columns';
  tone?: Tone;
  count: number;
  content: ReactNode;
}

interface PreviewProps<Report extends AnyReport> {
  report: Report;
  model: ImportViewModel<Report>;
  /** Follows the verdict on an import that is ready. */
  remark?: string;
  figures: [label: string, count: number][];
  /** What the files hold. */
  lists: Tab[];
  fieldGroups: FieldGroups;
}

const Verdict = ({ report, remark }: { report: AnyReport; remark?: string }): ReactNode => {
  const t = useText(importsText);
  const counted = useCounted();
  const notTaken = notTakenIn(report);
  if (report.errorCount > 0) return <Banner tone="failed">{t('mend')}</Banner>;
  if (!report.isReady) return <Banner tone="unsent">{t('settle')}</Banner>;
  if (notTaken > 0) return <Banner tone="unsent">{t('notTaken', counted(notTaken))}</Banner>;
  return (
    <Banner tone="done" icon={IoCheckmarkCircleOutline}>
      {t(hasNews(report) ? 'ready' : 'nothingNew')}
      {remark && ` ${remark}`}
      {report.warningCount > 0 && ` ${t('seeWarnings', { count: report.warningCount })}`}
    </Banner>
  );
};

const Questions = <Report extends AnyReport>({
  report,
  model,
}: Pick<PreviewProps<Report>, 'report' | 'model'>): ReactNode => {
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

export const Preview = <Report extends AnyReport>({
  report,
  model,
  remark,
  figures,
  lists,
  fieldGroups,
}: PreviewProps<Report>): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const [chosenTab, setTab] = useState<string | null>(null);
  const { files, choices } = model;
  const hasOtherFiles = files.length > 1 || report.errors[0]?.file !== files[0]?.name;
  const isOfManyFiles = files.length > 1 || /\.zip$/i.test(files[0]?.name ?? '');
  const allTabs: Tab[] = [
    {
      name: 'errors',
      tone: 'failed',
      count: report.errorCount,
      content: (
        <FindingsTable
          findings={report.errors}
          total={report.errorCount}
          onLeaveOut={hasOtherFiles ? model.leaveOut : undefined}
        />
      ),
    },
    {
      name: 'changes',
      tone: 'action',
      count: Math.max(report.changeCount, report.changes.length),
      content: (
        <ChangesTable
          report={report}
          answering={{ answers: choices.answers, onAnswer: model.answer }}
        />
      ),
    },
    ...lists,
    {
      name: 'warnings',
      tone: 'unsent',
      count: report.warningCount,
      content: (
        <FindingsTable
          findings={report.warnings}
          total={report.warningCount}
          onLeaveOut={isOfManyFiles ? model.leaveOut : undefined}
        />
      ),
    },
    {
      name: 'columns',
      count: report.layouts.flatMap(({ columns }) => columns).length,
      content: report.layouts.map(layout => (
        <ColumnMapping
          key={layout.id}
          layout={layout}
          groups={fieldGroups}
          chosen={choices.layouts[layout.id]?.columns}
          onChange={changes => model.chooseLayout(layout.id, changes)}
        />
      )),
    },
  ];
  const tabs = allTabs.filter(({ count }) => count > 0);

  return (
    <>
      <Verdict report={report} remark={remark} />
      <Questions report={report} model={model} />
      <LeftOutColumns layouts={report.layouts} onChoose={() => setTab('columns')} />
      <Card padding={0}>
        {lists.some(({ count }) => count > 0) && (
          <SimpleGrid cols={{ base: 3, md: 5 }} p="md" pb="xs">
            {figures.map(([label, figure]) => (
              <Fact key={label} label={label}>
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
            {tabs.map(({ name, tone = 'neutral', count }) => (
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
          {tabs.map(({ name, content }) => (
            <Tabs.Panel key={name} value={name}>
              {content}
            </Tabs.Panel>
          ))}
        </Tabs>
      </Card>
    </>
  );
};
