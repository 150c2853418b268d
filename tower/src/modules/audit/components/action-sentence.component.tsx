import type { AUDIT_VERBS } from '@haulnote/contract/audit/audit-action';
import type { CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { deviationKindText } from '../../deviations';
import { actionText } from '../action.locales';
import { RECORD_PATHS, type AuditSubject } from '../record-path.rule';

/** For a record whose label is only its trip's code. */
const useOwnName = ({
  record: { expense, deviationKind },
}: CompanyAuditEntry): string | undefined => {
  const term = useText(termText);
  const kind = useText(deviationKindText);
  const format = useFormat();
  if (!expense) return deviationKind && kind(`title.${deviationKind}`);
  const { category, amount, currency, date } = expense;
  return `${term(`category.${category}`)} · ${format.money(amount, currency)} · ${format.day(date)}`;
};

export const ActionSentence = ({ entry }: { entry: CompanyAuditEntry }): ReactNode => {
  const t = useText(actionText);
  const { timeZone } = useSession().company;
  const ownName = useOwnName(entry);
  const [subject, verb] = entry.action.split('.') as [AuditSubject, (typeof AUDIT_VERBS)[number]];
  return (
    <Text>
      {t(`verb.${verb}`, { subject: t(`subject.${subject}`) })}{' '}
      {ownName && `${entry.subjectLabel}: `}
      <Anchor
        component={Link}
        to={RECORD_PATHS[subject](entry, timeZone)}
        underline="always"
        display={ownName && 'inline-block'}
      >
        {ownName ?? entry.subjectLabel}
      </Anchor>
    </Text>
  );
};
