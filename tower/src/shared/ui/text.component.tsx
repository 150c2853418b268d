import { Box, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

/** A table cell's value over its detail. No length of text pushes the other columns out of view. */
export const TwoLines = ({
  detail,
  fw,
  children,
}: PropsWithChildren<{ detail: ReactNode; fw?: number }>): ReactNode => (
  <Box maw={380} style={{ overflowWrap: 'break-word' }}>
    <Text component="div" fw={fw}>
      {children || '—'}
    </Text>
    <Text size="xs" c="dimmed" lineClamp={2}>
      {detail}
    </Text>
  </Box>
);

/** What someone typed, with their line breaks. */
export const TypedText = ({ children }: PropsWithChildren): ReactNode =>
  children && <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{children}</Text>;
