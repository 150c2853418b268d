import type { ReactNode } from 'react';
import { palette, tones, type Tone } from '../../../../shared/theme';

/** A cell may be cut short, so it shows all of its text on hover. */
export const stopCell = (
  text: string,
  { title = text, tone }: { title?: string; tone?: Tone } = {},
): ReactNode => (
  <span
    title={title}
    style={tone ? { color: tones[tone].ink, fontWeight: 700 } : { color: palette.secondary }}
  >
    {text}
  </span>
);
