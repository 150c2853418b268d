import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui/icon.component';
import { Pill } from '../../../shared/ui/pill.component';
import type { SyncState } from '../../../store/outbox/outbox.interface';
import { selectSyncState } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';
import { syncText } from '../sync.locales';

const LOOKS: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'unsent', icon: 'phone-portrait-outline' },
  uploading: { tone: 'unsent', icon: 'cloud-upload-outline' },
  synced: { tone: 'neutral', icon: 'cloud-done-outline' },
  failed: { tone: 'failed', icon: 'alert-circle-outline' },
};

export const SyncBadge = ({ recordId }: { recordId: string }): ReactNode => {
  const t = useText(syncText);
  const state = useAppSelector(root => selectSyncState(root, recordId));
  return <Pill label={t(`sync.${state}`)} {...LOOKS[state]} />;
};
