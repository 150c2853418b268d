import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { translator } from '@haulnote/presentation/text/translate';
import { useEffect } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { deviationsRepository } from '../deviations.repository';
import { kindText } from '../kind.locales';
import { playChime } from './chime.util';
import { claimOnce } from './claim.util';

/** Null in a browser that has no notifications. */
export const notificationPermission = (): NotificationPermission | null =>
  'Notification' in window ? Notification.permission : null;

// A browser keeps a tab mute until it has been used, so such a tab leaves the sound to another.
const sound = async (urgent: readonly Deviation[]): Promise<void> => {
  if (!navigator.userActivation.hasBeenActive) return;
  if ((await claimOnce('haulnote.sounded', urgent)).length > 0) playChime();
};

const notify = async (
  urgent: readonly Deviation[],
  onOpen: (id: string) => void,
): Promise<void> => {
  if (notificationPermission() !== 'granted') return;
  for (const { id, kind, tripCode, driverName } of await claimOnce('haulnote.notified', urgent)) {
    const notification = new Notification(translator(kindText)(`title.${kind}`), {
      body: `${tripCode} · ${driverName}`,
      tag: id,
      requireInteraction: true,
    });
    notification.onclick = () => {
      window.focus();
      onOpen(id);
      notification.close();
    };
  }
};

/** The open urgent deviations. Each sounds and notifies once in this browser, however many tabs are open. */
export const useAlarm = (onOpen: (id: string) => void): Deviation[] => {
  const urgent = useLiveQuery(deviationsRepository.list, { query: { severity: 'urgent' } }).data
    ?.rows;
  useEffect(() => {
    if (!urgent?.length) return;
    sound(urgent);
    notify(urgent, onOpen);
  }, [urgent, onOpen]);
  return urgent ?? [];
};
