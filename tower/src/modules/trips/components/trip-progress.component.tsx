import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export const TripProgress = ({
  trip: { resolvedCount, deliveryCount },
}: {
  trip: Pick<TripSummary, 'resolvedCount' | 'deliveryCount'>;
}): ReactNode => (
  <Group gap="xs" wrap="nowrap">
    <Progress
      aria-hidden
      flex={1}
      miw={48}
      radius="xl"
      color={resolvedCount === deliveryCount ? 'done' : 'action'}
      value={(100 * resolvedCount) / (deliveryCount || 1)}
    />
    <Text fw={600} miw={44} ta="right" flex="none">
      {resolvedCount} / {deliveryCount}
    </Text>
  </Group>
);
