import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';

export const TripProgress = ({
  trip: { resolvedCount, deliveryCount, departedCount = 0 },
}: {
  trip: Pick<TripSummary, 'resolvedCount' | 'deliveryCount' | 'departedCount'>;
}): ReactNode => {
  const t = useText(correctionText);
  const loadedCount = deliveryCount + departedCount;
  return (
    <div>
      <Group gap="xs" wrap="nowrap">
        <Progress
          aria-hidden
          flex={1}
          miw={48}
          radius="xl"
          color={resolvedCount === loadedCount ? 'done' : 'action'}
          value={(100 * resolvedCount) / (loadedCount || 1)}
        />
        <Text fw={600} miw={44} ta="right" flex="none">
          {resolvedCount} / {deliveryCount}
        </Text>
      </Group>
      {departedCount > 0 && (
        <Text size="xs" fw={600} c={tones.occurrence.ink}>
          {t('departed', { count: departedCount })}
        </Text>
      )}
    </div>
  );
};
