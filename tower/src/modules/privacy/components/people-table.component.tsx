import type { Person } from '@haulnote/contract/privacy/privacy.schema';
import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { tones } from '../../../shared/theme';
import { RowsTable, type Column } from '../../../shared/ui/paged-table.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { peopleText } from '../people.locales';
import { ExportButton } from './export-button.component';

// A tax id or a phone number fits on one line.
const NUMBER_WIDTH = 180;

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
      width: NUMBER_WIDTH,
      render: ({ person: { document, kind } }) =>
        (document && kind === 'customer' ? written.taxId(document) : document) ?? '—',
    },
    {
      title: t('contact'),
      width: NUMBER_WIDTH,
      render: ({ person: { phone, email } }) => (
        <TwoLines detail={phone && email}>{phone ? formatPhone(phone) : email}</TwoLines>
      ),
    },
    {
      title: t('place'),
      render: ({ person: { site, isByPlace } }) => (
        <>
          <TwoLines detail={site && written.address(site.addressText)}>{site?.name}</TwoLines>
          {isByPlace && (
            <Text size="xs" fw={600} c={tones.unsent.ink}>
              {t('byPlace')}
            </Text>
          )}
        </>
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
