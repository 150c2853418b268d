import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { kindText } from '../kind.locales';
import { SEVERITY_TONES } from '../severity-tones';

export const KindPill = ({ kind, severity }: Pick<Deviation, 'kind' | 'severity'>): ReactNode => (
  <Pill tone={SEVERITY_TONES[severity]}>{useText(kindText)(`title.${kind}`)}</Pill>
);
