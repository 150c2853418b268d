import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useSignal } from '../../../shared/hooks/signal.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { selectFailedCount, selectPendingCount } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';
import { syncText } from '../sync.locales';

export const SyncAction = (): ReactNode => {
  const t = useText(syncText);
  const navigation = useNavigation();
  const isOnline = useSignal(useWorkspace().device.online);
  const count = useAppSelector(selectPendingCount);
  const hasFailed = useAppSelector(selectFailedCount) > 0;
  const onlineIcon = count > 0 ? 'cloud-upload-outline' : 'cloud-done-outline';
  if (useRoute().name === 'SyncStatus') return null;
  return (
    <IconButton
      icon={isOnline ? onlineIcon : 'cloud-offline-outline'}
      label={t('syncStatus', { count })}
      count={count}
      countTone={hasFailed ? 'failed' : 'unsent'}
      onPress={() => navigation.navigate('SyncStatus', undefined, { pop: true })}
    />
  );
};
