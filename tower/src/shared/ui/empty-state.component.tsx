import { Center, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { tones, type Tone } from '../theme';

export const IconDisc = ({
  icon: Icon,
  tone = 'action',
  size = 36,
}: {
  icon: IconType;
  tone?: Tone;
  size?: number;
}): ReactNode => (
  <Center w={size} h={size} flex="none" bdrs="50%" bg={tones[tone].tint} c={tones[tone].ink}>
    <Icon size={size / 2} aria-hidden />
  </Center>
);

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconType;
  tone?: Tone;
  title: string;
  hint: string;
}

export const EmptyState = ({ icon, tone, title, hint, children }: EmptyStateProps): ReactNode => (
  <Stack align="center" gap="xs" py={40} px="md" ta="center">
    <IconDisc icon={icon} tone={tone} size={64} />
    <Text size="lg" fw={800}>
      {title}
    </Text>
    <Text c="dimmed" maw={420}>
      {hint}
    </Text>
    {children}
  </Stack>
);
