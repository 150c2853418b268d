import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { palette, tones, type Tone } from '../../../../shared/theme';

/** A cell may be cut short, so it shows all of its text on hover. */
export const stopCell = (
  text: string,
  { title = text, tone }: { title?: string; tone?: Tone } = {},
): ReactNode => (
  <Text span inherit title={title} c={tone ? tones[tone].ink : palette.secondary} fw={tone && 700}>
    {text}
  </Text>
);
