import { useNetwork } from '@mantine/hooks';
import { useSyncExternalStore, type ReactNode } from 'react';
import { socket } from '../core/live.client';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { Pill } from '../shared/ui/pill.component';

const subscribe = (onChange: () => void): (() => void) => {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => socket.off('connect', onChange).off('disconnect', onChange);
};

export const LiveIndicator = (): ReactNode => {
  const t = useText(commonText);
  const { online } = useNetwork();
  const isLive = useSyncExternalStore(subscribe, () => socket.connected) && online;
  return (
    <div role="status">
      <Pill tone={isLive ? 'done' : 'unsent'}>{t(isLive ? 'live' : 'reconnecting')}</Pill>
    </div>
  );
};
