import { acceptanceTroubleOf } from '@haulnote/contract/acceptance/acceptance-trouble.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { acceptanceTroubleText } from '@haulnote/presentation/acceptance/acceptance-trouble.locales';
import { acceptanceTones } from '@haulnote/presentation/look/state-tones';
import type { ReactNode } from 'react';
import { useNow } from '../../../shared/hooks/now.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';

const TroublePill = ({ stop }: { stop: Delivery }): ReactNode => {
  const t = useText(acceptanceTroubleText);
  const trouble = acceptanceTroubleOf(stop, useNow());
  return trouble && <Pill tone={acceptanceTones[trouble]}>{t(trouble)}</Pill>;
};

/** Only a stop that asked for acceptance watches the clock. */
export const AcceptanceMark = ({ stop }: { stop: Delivery }): ReactNode =>
  stop.notes.some(note => note.acceptancePhone) && <TroublePill stop={stop} />;
