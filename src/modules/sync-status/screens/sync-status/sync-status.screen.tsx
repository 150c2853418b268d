import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '../../../../shared/components/screen.component';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { Card } from '../../../../shared/ui/card.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Text } from '../../../../shared/ui/text.component';
import { DraftList } from '../../components/draft-list.component';
import { OutboxItemRow } from '../../components/outbox-item.component';
import { PendingItem } from '../../components/pending-item.component';
import { syncText } from '../../sync.locales';
import { useSyncStatusViewModel } from './sync-status.view-model';

export const SyncStatusScreen = (): ReactNode => {
  const t = useText(syncText);
  const common = useText(commonText);
  const format = useFormat();
  const model = useSyncStatusViewModel();
  const { items, drafts, lastSyncAt, failure } = model;
  const [discarded, ...dependants] = model.discarding;

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="sync-outline"
          label={t('retryNow')}
          busy={model.isRetrying}
          onPress={model.retry}
        />
      }
    >
      <FlatList
        data={items}
        tabIndex={0}
        contentContainerStyle={layout.page}
        renderItem={({ item }) => (
          <PendingItem
            item={item}
            onRetry={() => model.retry(item.id)}
            onCorrect={model.correctorOf(item)}
            onDiscard={() => model.askDiscard(item.id)}
          />
        )}
        ListHeaderComponent={
          <Card>
            <View>
              <Text variant="figure">{t('pending', { count: items.length })}</Text>
              <Text>
                {lastSyncAt ? t('lastSync', { at: format.dateTime(lastSyncAt) }) : t('neverSynced')}
              </Text>
            </View>
            {failure && (
              <Banner
                tone="unsent"
                icon="cloud-offline-outline"
                text={failure === 'offline' ? t('offline') : common(`failure.${failure}`)}
              />
            )}
          </Card>
        }
        ListFooterComponent={<DraftList drafts={drafts} />}
        ListEmptyComponent={
          drafts.length > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              tone="done"
              title={t('allSent')}
              hint={t('allSentHint')}
            />
          )
        }
      />
      {discarded && (
        <ConfirmSheet
          icon="trash-outline"
          tone="failed"
          title={t('discardTitle')}
          text={t(discarded.isUnconfirmed ? 'discardUnconfirmed' : 'discardText')}
          confirm={{ label: t('discard'), onPress: model.discard }}
          onCancel={() => model.askDiscard(null)}
        >
          <OutboxItemRow item={discarded} />
          {dependants.length > 0 && <Text variant="label">{t('discardAlso')}</Text>}
          {dependants.map(item => (
            <OutboxItemRow key={item.id} item={item} />
          ))}
        </ConfirmSheet>
      )}
    </Screen>
  );
};
