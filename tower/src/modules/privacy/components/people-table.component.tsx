import type { Person } from '@haulnote/contract/privacy/privacy.schema';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { RowsTable, type Column } from '../../../shared/ui/paged-table.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { peopleText } from '../people.locales';
import { ExportButton } from './export-button.component';

interface PeopleTableProps {
  people: readonly Person[];
  onErase(person: Person): void;
}

export const PeopleTable = ({ people, onErase }: PeopleTableProps): ReactNode => {
  const t = useText(peopleText);
  const written = useIdentifiers();
  const formatPhone = usePhoneFormat();
  const columns: Column<{ id: string; person: Person }>[] = [
    {
      title: t('person'),
      render: ({ person: { name, kind } }) => (
        <TwoLines fw={700} detail={name && t(`kind.${kind}`)}>
          {name ?? t(`kind.${kind}`)}
        </TwoLines>
      ),
    },
    {
      title: t('document'),
      render: ({ person: { document, kind } }) =>
        (document && kind === 'customer' ? written.taxId(document) : document) ?? '—',
    },
    {
      title: t('contact'),
      render: ({ person: { phone, email } }) => (
        <TwoLines detail={phone && email}>{phone ? formatPhone(phone) : email}</TwoLines>
      ),
    },
    {
      title: t('place'),
      render: ({ person: { site } }) => (
        <TwoLines detail={site && written.address(site.addressText)}>{site?.name}</TwoLines>
      ),
    },
    {
      align: 'right',
      render: ({ person }) => (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
          <ExportButton person={person} size="xs" />
          <Button
            variant="light"
            color="failed"
            size="xs"
            flex="none"
            onClick={() => onErase(person)}
          >
            {t('erase')}
          </Button>
        </Group>
      ),
    },
  ];
  const rows = people.map(person => ({
    id: [person.kind, person.id, person.contactKey].join(),
    person,
  }));
  return <RowsTable rows={rows} columns={columns} />;
};
