import type { CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { isErased } from '@haulnote/contract/privacy/erased.rule';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useSettingNames } from '../../settings';
import { auditText } from '../audit.locales';

const useValueWords = (): ((field: string, value: unknown) => string) => {
  const t = useText<string>(auditText);
  const term = useText<string>(termText);
  const format = useFormat();
  const language = useLanguage();
  const byField: Record<string, (value: string) => string> = {
    ...useSettingNames(),
    role: role => t(`role.${role}`),
    category: category => term(`category.${category}`),
    paidBy: payer => term(`paidBy.${payer}`),
    reviewStatus: status => term(`review.${status}`),
    journeyType: type => term(`journey.${type}`),
    journeyTime: format.dateTime,
    amount: format.money,
    expenseLimit: format.number,
    litres: format.number,
    date: format.day,
    plannedStart: format.dateTime,
    windowFrom: format.dateTime,
    windowTo: format.dateTime,
    group: group => term(`occurrenceGroup.${group}`),
    outcomes: outcomes =>
      outcomes
        .split(',')
        .map(outcome => term(`status.${outcome}`))
        .join(', '),
    receivingHours: periods => describeReceivingHours(JSON.parse(periods), language),
  };
  return (field, value) => {
    if (value === null || value === '') return t('none');
    if (isErased(value)) return String(value);
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (typeof value === 'number') return format.number(value);
    return byField[field]?.(String(value)) ?? String(value);
  };
};

export const ChangeList = ({ entry }: { entry: CompanyAuditEntry }): ReactNode => {
  const t = useText<string>(auditText);
  const wordsFor = useValueWords();
  // A new record's name is in the sentence already.
  const changes = Object.entries(entry.changes).filter(
    ([, { from, to }]) => from !== null || (to !== '' && to !== entry.subjectLabel),
  );
  return changes.map(([field, { from, to }]) => (
    <Text key={field} fz={13} style={{ overflowWrap: 'anywhere' }}>
      <Text span inherit c="dimmed">
        {t(field)}: {from !== null && `${wordsFor(field, from)} → `}
      </Text>
      {wordsFor(field, to)}
    </Text>
  ));
};
