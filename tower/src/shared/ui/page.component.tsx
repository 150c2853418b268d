import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { PropsWithChildren, ReactNode } from 'react';

interface PageProps extends PropsWithChildren {
  title: string;
  badge?: ReactNode;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export const Page = ({ title, badge, subtitle, actions, children }: PageProps): ReactNode => {
  useDocumentTitle(`${title} · Haulnote`);
  return (
    <Stack gap="md">
      <Group className="page-head" justify="space-between" mih={36}>
        <div>
          <Group gap="sm">
            <Title order={1}>{title}</Title>
            {badge}
          </Group>
          {subtitle && <Text c="dimmed">{subtitle}</Text>}
        </div>
        <Group className="page-actions" gap="xs">
          {actions}
        </Group>
      </Group>
      {children}
    </Stack>
  );
};
