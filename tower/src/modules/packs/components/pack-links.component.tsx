import { Anchor, Button, Card, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlbumsOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { packsText } from '../packs.locales';
import { packsRepository } from '../packs.repository';

export const PacksButton = (): ReactNode => (
  <Button
    component={Link}
    to="/invoices/packs"
    leftSection={<IoAlbumsOutline size={18} aria-hidden />}
  >
    {useText(packsText)('title')}
  </Button>
);

/** The packs that hold an invoice. */
export const InvoicePacks = ({ invoiceId }: { invoiceId: string }): ReactNode => {
  const t = useText(packsText);
  const format = useFormat();
  const { data } = useLiveQuery(packsRepository.list, { query: { invoiceId } });
  if (!data?.rows.length) return null;
  return (
    <Card>
      <Stack gap={6}>
        <Title order={2}>{t('title')}</Title>
        {data.rows.map(({ id, createdAt, authorName, removedAt }) =>
          removedAt ? (
            <Text key={id} c="dimmed">
              {format.dateTime(createdAt)} · {t('wasRemoved')}
            </Text>
          ) : (
            <Anchor key={id} href={packsRepository.urlOf(id)} download>
              {format.dateTime(createdAt)} · {authorName}
            </Anchor>
          ),
        )}
      </Stack>
    </Card>
  );
};
