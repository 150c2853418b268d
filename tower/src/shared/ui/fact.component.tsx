import { Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

/** A labelled value. A missing one shows as a dash. */
export const Fact = ({ label, children }: PropsWithChildren<{ label: string }>): ReactNode => (
  <div>
    <Text size="xs" c="dimmed">
      {label}
    </Text>
    <Text component="div" fw={600} style={{ overflowWrap: 'anywhere' }}>
      {children || children === 0 ? children : '—'}
    </Text>
  </div>
);
