import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, tones } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';
import { isFailed, isPostponed } from '../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../store/store.hook';
import { useCause } from '../hooks/cause.hook';
import { usePostponedStart } from '../hooks/postponed-start.hook';
import { syncText } from '../sync.locales';
import { OutboxItemRow } from './outbox-item.component';

interface PendingItemProps {
  item: OutboxItem;
  onRetry(): void;
  onCorrect?(): void;
  onDiscard(): void;
}

export const PendingItem = ({
  item,
  onRetry,
  onCorrect,
  onDiscard,
}: PendingItemProps): ReactNode => {
  const t = useText(syncText);
  const isSending = useAppSelector(state => state.status.sendingIds.includes(item.id));
  const postponed = usePostponedStart();
  const hasFailed = isFailed(item);
  const stages = { sending: isSending, failed: hasFailed, confirming: item.isUnconfirmed };
  const stage =
    (['sending', 'failed', 'confirming'] as const).find(name => stages[name]) ?? 'waiting';
  const cause = useCause(item);

  return (
    <Card>
      <OutboxItemRow item={item}>
        <Pill label={t(stage)} tone={stage === 'failed' ? 'failed' : 'unsent'} />
      </OutboxItemRow>
      {isPostponed(item) && postponed && <Text>{postponed.advice}</Text>}
      {cause && <Text colour={hasFailed ? tones.failed.ink : undefined}>{cause}</Text>}
      {hasFailed && (
        <View style={layout.wrap}>
          <Button variant="outline" label={t('retry')} style={styles.remedy} onPress={onRetry} />
          {onCorrect && (
            <Button
              variant="outline"
              label={t('correct')}
              style={styles.remedy}
              onPress={onCorrect}
            />
          )}
          {item.state === 'rejected' && (
            <Button
              variant="outline"
              tone="failed"
              label={t('discard')}
              style={styles.remedy}
              onPress={onDiscard}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ remedy: { flexGrow: 1 } });
