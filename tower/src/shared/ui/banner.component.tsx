import { Group, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { tones, type Tone } from '../theme';

export const Banner = ({
  tone,
  icon: Icon = IoAlertCircleOutline,
  action,
  children,
}: PropsWithChildren<{ tone: Tone; icon?: IconType; action?: ReactNode }>): ReactNode => {
  const { tint, edge, ink } = tones[tone];
  return (
    <Group
      role={tone === 'failed' ? 'alert' : undefined}
      gap="xs"
      wrap="nowrap"
      px="sm"
      py={8}
      bg={tint}
      c={ink}
      bd={`1px solid ${edge}`}
      bdrs="md"
    >
      <Icon size={18} aria-hidden />
      <Text component="div" flex={1} fw={600}>
        {children}
      </Text>
      {action}
    </Group>
  );
};
