import { Box, Card, Group, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IconDisc } from '../../../shared/ui/empty-state.component';

export const SettingCard = ({
  icon,
  title,
  state,
  children,
}: PropsWithChildren<{ icon: IconType; title: string; state: string }>): ReactNode => (
  <Card padding="md">
    <Group gap="sm">
      <IconDisc icon={icon} size={44} />
      <Box flex="1 1 160px">
        <Title order={2}>{title}</Title>
        <Text c="dimmed">{state}</Text>
      </Box>
      <Group gap="xs">{children}</Group>
    </Group>
  </Card>
);
