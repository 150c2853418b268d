import { isVersionMismatch } from '@haulnote/contract/core/version';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useSignal } from '../../../shared/hooks/signal.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { selectFailedCount, selectPendingCount } from '../../../store/outbox/outbox.selector';
import { noticeDismissed } from '../../../store/outbox/outbox.slice';
import { useAppSelector } from '../../../store/store.hook';
import { usePostponedStart } from '../hooks/postponed-start.hook';
import { syncText } from '../sync.locales';
import { StrandedDrafts } from './stranded-drafts.component';

interface StatusBannersProps {
  /** The trip on screen, if any. */
  tripId?: string;
}

const SyncNotice = ({ tripId }: StatusBannersProps): ReactNode => {
  const t = useText(syncText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const { sync, device } = useWorkspace();
  const isOnline = useSignal(device.online);
  const pending = useAppSelector(selectPendingCount);
  const failed = useAppSelector(selectFailedCount);
  const isSending = useAppSelector(state => state.status.sendingIds.length > 0);
  const failure = useAppSelector(state => state.status.refreshFailure);
  const postponed = usePostponedStart();

  if (isVersionMismatch(failure))
    return (
      <Banner tone="unsent" icon="arrow-up-circle-outline" text={common(`failure.${failure}`)} />
    );
  if (failed > 0) {
    return (
      <Banner
        tone="failed"
        text={t('failedItems', { count: failed })}
        action={{ label: common('review'), onPress: () => navigation.navigate('SyncStatus') }}
      />
    );
  }
  if (postponed) {
    const { advice, runningTripId } = postponed;
    const open = (): void =>
      navigation.dispatch(StackActions.push('TripDetail', { tripId: runningTripId }));
    return (
      <Banner
        tone="occurrence"
        text={advice}
        action={runningTripId === tripId ? undefined : { label: t('openTrip'), onPress: open }}
      />
    );
  }
  // While all goes well the app bar's count is enough; a banner that came and went would move buttons under a thumb.
  if (pending > 0 && !isSending) {
    return (
      <Banner
        tone="unsent"
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        text={t('unsent', { count: pending })}
        action={isOnline ? { label: t('retryNow'), onPress: sync.retry } : undefined}
      />
    );
  }
  return (
    !isOnline && <Banner tone="neutral" icon="cloud-offline-outline" text={t('workingOffline')} />
  );
};

/** What happened to the driver's trips, and what is still on the phone. Nothing when all is well. */
export const StatusBanners = ({ tripId }: StatusBannersProps): ReactNode => {
  const t = useText(syncText);
  const { store } = useWorkspace();
  const notices = useAppSelector(state => state.outbox.notices);
  return (
    <>
      {notices.map(notice => (
        <Banner
          key={notice.reason + notice.tripCode}
          tone="occurrence"
          text={t(`notice.${notice.reason}`, { code: notice.tripCode })}
          onDismiss={() => store.dispatch(noticeDismissed(notice))}
        />
      ))}
      <StrandedDrafts />
      <SyncNotice tripId={tripId} />
    </>
  );
};
