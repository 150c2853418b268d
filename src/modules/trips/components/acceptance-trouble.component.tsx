import { acceptanceTroubleOf } from '@haulnote/contract/acceptance/acceptance-trouble.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { acceptanceTroubleText } from '@haulnote/presentation/acceptance/acceptance-trouble.locales';
import { acceptanceTones } from '@haulnote/presentation/look/state-tones';
import type { ReactNode } from 'react';
import { useNow } from '../../../shared/hooks/now.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Pill } from '../../../shared/ui/pill.component';
import { stopText } from '../stop.locales';

const MOST_NAMED = 3;

export const AcceptanceMark = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const t = useText(acceptanceTroubleText);
  const trouble = acceptanceTroubleOf(delivery, useNow());
  return (
    trouble && (
      <Pill tone={acceptanceTones[trouble]} icon="alert-circle-outline" label={t(trouble)} />
    )
  );
};

export const AcceptanceWarning = ({ deliveries }: { deliveries: Delivery[] }): ReactNode => {
  const t = useText(stopText);
  const ofTrouble = useText(acceptanceTroubleText);
  const now = useNow();
  const troubles = deliveries.flatMap(stop => {
    const trouble = acceptanceTroubleOf(stop, now);
    return trouble ? [`• ${stop.customer.name}: ${ofTrouble(trouble)}`] : [];
  });
  if (troubles.length === 0) return null;
  const lines = [
    t('unaccepted', { count: troubles.length }),
    ...(troubles.length > MOST_NAMED ? [] : troubles),
  ];
  return <Banner tone="occurrence" text={lines.join('\n')} />;
};
