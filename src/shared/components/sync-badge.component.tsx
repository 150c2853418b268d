import type { ReactNode } from 'react';
import type { SyncState } from '../../store/outbox/outbox.interface';
import { selectSyncState } from '../../store/outbox/outbox.selector';
import { useAppSelector } from '../../store/store.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Tone } from '../theme';
import type { IconName } from '../ui/icon.component';
import { Pill } from '../ui/pill.component';

const LOOKS: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'unsent', icon: 'phone-portrait-outline' },
  uploading: { tone: 'unsent', icon: 'cloud-upload-outline' },
  synced: { tone: 'neutral', icon: 'cloud-done-outline' },
  failed: { tone: 'failed', icon: 'alert-circle-outline' },
};

export const SyncBadge = ({ recordId }: { recordId: string }): ReactNode => {
  const t = useText(commonText);
  const state = useAppSelector(root => selectSyncState(root, recordId));
  return <Pill label={t(`sync.${state}`)} {...LOOKS[state]} />;
};
