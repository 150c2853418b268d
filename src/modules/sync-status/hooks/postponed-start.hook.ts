import { useText } from '../../../shared/i18n/text.hook';
import { isPostponed } from '../../../store/outbox/item.rule';
import { selectPendingItems } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';
import { selectServersRunningTrip } from '../../catalog';
import { syncText } from '../sync.locales';

/** Says which trip must end before a postponed start can go through. */
export const usePostponedStart = (): { advice: string; runningTripId: string } | undefined => {
  const t = useText(syncText);
  const code = useAppSelector(state => selectPendingItems(state).find(isPostponed)?.trip?.code);
  const running = useAppSelector(selectServersRunningTrip);
  if (!code || !running) return undefined;
  return { advice: t('postponed', { code, running: running.code }), runningTripId: running.id };
};
