import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { useText } from '../i18n/text.hook';
import { statusTones } from '../theme';
import { Pill } from '../ui/pill.component';

export const StatusPill = ({ status }: { status: keyof typeof statusTones }): ReactNode => (
  <Pill label={useText(termText)(`status.${status}`)} tone={statusTones[status]} />
);
