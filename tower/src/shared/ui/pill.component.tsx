import { termText } from '@haulnote/presentation/text/term.locales';
import { Box } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useText } from '../i18n/text.hook';
import { statusTones, tones, type Tone } from '../theme';

export const Pill = ({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode => {
  const { tint, edge, ink } = tones[tone];
  return (
    <Box
      component="span"
      display="inline-block"
      px={8}
      py={1}
      fz={12}
      fw={700}
      bg={tint}
      c={ink}
      bd={`1px solid ${edge}`}
      bdrs="xl"
      style={{ whiteSpace: 'nowrap' }}
    >
      {children}
    </Box>
  );
};

export const StatusPill = ({ status }: { status: keyof typeof statusTones }): ReactNode => (
  <Pill tone={statusTones[status]}>{useText(termText)(`status.${status}`)}</Pill>
);
