import { ChangeQuestion, type FieldChange } from '@haulnote/contract/imports/change.schema';
import type {
  ImportChoices,
  ImportField,
  ImportReport,
} from '@haulnote/contract/imports/import.schema';
import type { RegisterReport } from '@haulnote/contract/imports/register.schema';
import { columnText } from '@haulnote/presentation/imports/column.locales';
import { Group, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { changesText } from '../changes.locales';
import { useValueFormat } from '../hooks/value-format.hook';
import { ShortTable } from './short-table.component';

const OUTCOME_WIDTH = 300;

export type AnyReport = ImportReport | RegisterReport;

type Change = AnyReport['changes'][number];

interface Answering {
  answers: ImportChoices['answers'];
  /** The key is a change's id, or a question for all that ask it. */
  onAnswer(key: string, isTaken: boolean): void;
}

interface AnswerProps {
  question: ChangeQuestion;
  label: string;
  isTaken: boolean | undefined;
  onChange(isTaken: boolean): void;
}

const Answer = ({ question, label, isTaken, onChange }: AnswerProps): ReactNode => {
  const t = useText(changesText);
  return (
    <FilterChips
      label={label}
      options={[
        { value: 'false', label: t(`${question}.no`) },
        { value: 'true', label: t(`${question}.yes`) },
      ]}
      value={isTaken?.toString()}
      onChange={value => onChange(value === 'true')}
    />
  );
};

const OldAndNew = ({
  change: { field, from, to, question },
}: {
  change: FieldChange;
}): ReactNode => {
  const t = useText(changesText);
  const formatValue = useValueFormat();
  const show = (value: string | null): string =>
    value === null ? t(field === 'tripCode' ? 'toPlan' : 'empty') : formatValue(field, value);
  return (
    <div style={{ overflowWrap: 'anywhere' }}>
      {question === 'missing' || question === 'redelivery' ? (
        field === 'stop' && <Text>{from}</Text>
      ) : (
        <Text>
          {show(from)} <span aria-hidden>→</span>
          <VisuallyHidden>{t('becomes')}</VisuallyHidden> <b>{show(to)}</b>
        </Text>
      )}
      {question && (
        <Text size="xs" fw={600} c={tones.unsent.ink}>
          {t(question)}
        </Text>
      )}
    </div>
  );
};

const AnswersForAll = ({
  report,
  answers,
  onAnswer,
}: Answering & { report: AnyReport }): ReactNode => {
  const t = useText(changesText);
  const format = useFormat();
  return ChangeQuestion.options.map(question => {
    const count = report.questionCounts[question] ?? 0;
    const label = `${t('allOfKind', { shown: format.number(count) })}: ${t(question)}`;
    return (
      count > 1 && (
        <Group key={question} justify="flex-end" wrap="nowrap" gap={0} pt="xs">
          <Text fw={600}>{label}</Text>
          <Group w={OUTCOME_WIDTH} px="md" flex="none">
            <Answer
              question={question}
              label={label}
              isTaken={answers[question]}
              onChange={isTaken => onAnswer(question, isTaken)}
            />
          </Group>
        </Group>
      )
    );
  });
};

/** Each change as old → new: to be decided with `answering`, and without it as it turned out. */
export const ChangesTable = ({
  report,
  answering,
}: {
  report: AnyReport;
  answering?: Answering;
}): ReactNode => {
  const t = useText(changesText);
  const columnName = useText(columnText);

  const nameOf = (change: Change): string => {
    const { field } = change;
    if ('item' in change && change.item) return change.item;
    const isWhole = field === 'stop' || field === 'invoice' || field === 'sequence';
    return isWhole ? t(field) : columnName(field as ImportField);
  };

  const placeOf = (change: Change): { name: string | null; detail: string | null } => {
    if ('name' in change) return change;
    const { customerName, tripCode } = change;
    return { name: customerName ?? tripCode, detail: customerName && (tripCode ?? t('toPlan')) };
  };

  const outcome = (change: Change): ReactNode => {
    const { id, question, isTaken } = change;
    if (!answering) {
      if (!isTaken && question === 'resembles') return <Pill tone="done">{t('addedAsNew')}</Pill>;
      if (!isTaken) return <Pill tone="unsent">{t('unchanged')}</Pill>;
      if (question === 'redelivery') return <Pill tone="done">{t('sentAgain')}</Pill>;
      return <Pill tone="done">{t(question === 'missing' ? 'removed' : 'changed')}</Pill>;
    }
    if (!question) return <Pill tone="action">{t('willChange')}</Pill>;
    // These two stay open until they are answered, so neither answer looks chosen.
    const byDefault = question === 'conflict' || question === 'missing' ? undefined : isTaken;
    return (
      <Answer
        question={question}
        label={`${placeOf(change).name}: ${nameOf(change)}`}
        isTaken={answering.answers[id] ?? answering.answers[question] ?? byDefault}
        onChange={answer => answering.onAnswer(id, answer)}
      />
    );
  };

  const columns: Column<Change>[] = [
    {
      title: t('trips' in report ? 'where' : 'entry'),
      width: 280,
      render: change => (
        <TwoLines fw={600} detail={placeOf(change).detail}>
          {placeOf(change).name}
        </TwoLines>
      ),
    },
    {
      title: t('what'),
      width: 150,
      render: change => (
        <TwoLines
          detail={
            'invoiceNumber' in change &&
            change.invoiceNumber &&
            t('invoiceNumber', { number: change.invoiceNumber })
          }
        >
          {nameOf(change)}
        </TwoLines>
      ),
    },
    { title: t('change'), render: change => <OldAndNew change={change} /> },
    { title: t('outcome'), width: answering ? OUTCOME_WIDTH : 180, render: outcome },
  ];
  return (
    <>
      {answering && <AnswersForAll report={report} {...answering} />}
      <ShortTable<Change>
        rows={report.changes}
        idOf={({ id }) => id}
        columns={columns}
        total={report.changeCount}
      />
    </>
  );
};
