import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FailureKind } from '../../../../core/failure';
import { useWorkspace } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { isFailed } from '../../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../../store/outbox/outbox.interface';
import { dependantsOf, kindOf } from '../../../../store/outbox/outbox.rule';
import { selectPendingItems } from '../../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../../store/store.hook';
import { saveErrorOf } from '../../../../sync/outbox.service';
import { selectLastSyncAt } from '../../../catalog';
import { useListedDrafts, type ListedDraft } from '../../hooks/listed-drafts.hook';

interface SyncStatusViewModel {
  /** Failed ones first, since only they need the driver. */
  items: OutboxItem[];
  drafts: ListedDraft[];
  lastSyncAt: string | null;
  failure: FailureKind | null;
  isRetrying: boolean;
  /** The item that the driver is being asked about, then everything that would go with it. */
  discarding: OutboxItem[];
  retry(id?: string): Promise<void>;
  /** Undefined for an item that has no form, or that the server may hold. */
  correctorOf(item: OutboxItem): (() => void) | undefined;
  askDiscard(id: string | null): void;
  discard(): void;
}

export const useSyncStatusViewModel = (): SyncStatusViewModel => {
  const common = useText(commonText);
  const navigation = useNavigation();
  const { sync, outbox } = useWorkspace();
  const items = useAppSelector(selectPendingItems);
  const [isRetrying, setIsRetrying] = useState(false);
  const [discardId, askDiscard] = useState<string | null>(null);
  const discarded = items.find(({ id }) => id === discardId);

  const correctorOf: SyncStatusViewModel['correctorOf'] = item => {
    const form = item.state === 'rejected' ? kindOf(item).correction?.(item) : undefined;
    return form && (() => navigation.dispatch(CommonActions.navigate(form.name, form.params)));
  };

  return {
    items: [...items.filter(isFailed), ...items.filter(item => !isFailed(item))],
    drafts: useListedDrafts(),
    lastSyncAt: useAppSelector(selectLastSyncAt),
    failure: useAppSelector(state => state.status.refreshFailure),
    isRetrying,
    discarding: discarded ? [discarded, ...dependantsOf(items, discarded)] : [],
    retry: async id => {
      setIsRetrying(true);
      await sync.retry(id);
      setIsRetrying(false);
    },
    correctorOf,
    askDiscard,
    discard: () => {
      askDiscard(null);
      if (discardId)
        outbox
          .discard(discardId)
          .catch(error => showToast(common(`save.${saveErrorOf(error)}`), 'failed'));
    },
  };
};
