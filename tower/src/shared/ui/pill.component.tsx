import { termText } from '@haulnote/presentation/text/term.locales';
import type { PropsWithChildren, ReactNode } from 'react';
import { useText } from '../i18n/text.hook';
import { statusTones, tones, type Tone } from '../theme';
import './pill.css';

export const Pill = ({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode => {
  const { tint, edge, ink } = tones[tone];
  return (
    <span className="pill" style={{ background: tint, borderColor: edge, color: ink }}>
      {children}
    </span>
  );
};

export const StatusPill = ({ status }: { status: keyof typeof statusTones }): ReactNode => (
  <Pill tone={statusTones[status]}>{useText(termText)(`status.${status}`)}</Pill>
);
