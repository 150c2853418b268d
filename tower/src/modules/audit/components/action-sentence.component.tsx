import type { AUDIT_SUBJECTS, AUDIT_VERBS } from '@haulnote/contract/audit/audit-action';
import type { CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { actionText } from '../action.locales';

type Subject = (typeof AUDIT_SUBJECTS)[number];

const PAGES: Partial<Record<Subject, string>> = { trip: '/trips', stop: '/deliveries' };

export const ActionSentence = ({ entry }: { entry: CompanyAuditEntry }): ReactNode => {
  const t = useText(actionText);
  const [subject, verb] = entry.action.split('.') as [Subject, (typeof AUDIT_VERBS)[number]];
  const page = PAGES[subject];
  return (
    <Text>
      {t(`verb.${verb}`, { subject: t(`subject.${subject}`) })}{' '}
      {page ? (
        <Anchor component={Link} to={`${page}/${entry.subjectId}`} underline="always">
          {entry.subjectLabel}
        </Anchor>
      ) : (
        <Text span fw={600}>
          {entry.subjectLabel}
        </Text>
      )}
    </Text>
  );
};
