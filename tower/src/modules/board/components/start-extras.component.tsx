import { Anchor, Divider, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { boardText } from '../board.locales';

const EXTRAS = [
  { name: 'fleet', to: '/drivers/import' },
  { name: 'streets', to: '/settings/maps' },
] as const;

/** What helps an administrator on the first day, though no trip waits for it. */
export const StartExtras = (): ReactNode => {
  const t = useText(boardText);
  return (
    <>
      <Divider my="md" />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xl" verticalSpacing="md">
        {EXTRAS.map(({ name, to }) => (
          <div key={name}>
            <Anchor component={Link} to={to}>
              {t(`go.${name}`)}
            </Anchor>
            <Text c="dimmed">{t(`hint.${name}`)}</Text>
          </div>
        ))}
      </SimpleGrid>
    </>
  );
};
