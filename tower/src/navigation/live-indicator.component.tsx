import type { ReactNode } from 'react';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { Pill } from '../shared/ui/pill.component';
import { useIsLive } from './is-live.hook';

export const LiveIndicator = (): ReactNode => {
  const t = useText(commonText);
  const isLive = useIsLive();
  return (
    <div role="status">
      <Pill tone={isLive ? 'done' : 'unsent'}>{t(isLive ? 'live' : 'reconnecting')}</Pill>
    </div>
  );
};
