import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { statusTones } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';

export const StatusPill = ({ status }: { status: keyof typeof statusTones }): ReactNode => (
  <Pill label={useText(termText)(`status.${status}`)} tone={statusTones[status]} />
);
