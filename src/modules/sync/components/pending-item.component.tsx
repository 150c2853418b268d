import { describeProblem } from '@haulnote/presentation/text/problem.locales';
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
import { usePostponedStart } from '../hooks/postponed-start.hook';
import { syncText } from '../sync.locales';
import { OutboxItemRow } from './outbox-item.component';

interface PendingItemProps {
  item: OutboxItem;
  onRetry(): void;
  onCorrect?(): void;
  onDiscard(): void;
}

type CauseKey = Extract<keyof typeof syncText.en, `cause.${string}`>;

const causeOf = ({ state, lastError }: OutboxItem): CauseKey => {
  if (state !== 'rejected') return 'cause.passing';
  const key = `cause.${lastError?.code}`;
  return key in syncText.en ? (key as CauseKey) : 'cause.refused';
};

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
  const problems = new Set(
    Object.values(item.lastError?.fields ?? {}).map(problem => `${describeProblem(problem)}.`),
  );

  return (
    <Card>
      <OutboxItemRow item={item}>
        <Pill label={t(stage)} tone={stage === 'failed' ? 'failed' : 'unsent'} />
      </OutboxItemRow>
      {isPostponed(item) && postponed && <Text>{postponed.advice}</Text>}
      {hasFailed && (
        <>
          <Text colour={tones.failed.ink}>
            {[t(causeOf(item), { count: item.attempts }), ...problems].join(' ')}
          </Text>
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
            {!item.isUnconfirmed && (
              <Button
                variant="outline"
                tone="failed"
                label={t('discard')}
                style={styles.remedy}
                onPress={onDiscard}
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ remedy: { flexGrow: 1 } });
