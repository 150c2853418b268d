import { isLocated } from '@haulnote/contract/core/place.util';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Whereabouts } from '@haulnote/contract/planning/stop.schema';
import { Box, Card, Center, CloseButton, Group, Text, Title } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { palette, statusTones } from '../../../shared/theme';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { useStopWords } from '../hooks/stop-words.hook';
import { stopActionsText } from '../stop-actions.locales';
import { AcceptanceMark } from './acceptance-mark.component';
import { StopDetail } from './stop-detail.component';
import { StopMenu, type StopMenuProps } from './stop-menu.component';
import { WhereaboutsLink } from './whereabouts.component';
import './stop-card.css';

interface StopCardProps extends StopMenuProps {
  /** The trip whose page shows the card. */
  tripId?: string;
  /** Where the stop is, if it has left that trip. */
  departure?: Whereabouts;
  onClose?(): void;
}

export const StopCard = memo(
  ({ tripId, departure, onClose, ...menu }: StopCardProps): ReactNode => {
    const t = useText(stopActionsText);
    const common = useText(commonText);
    const written = useIdentifiers();
    const words = useStopWords();
    const { stop } = menu;
    const { customer } = stop;
    const stage = stageOf(stop);
    const isOnTrip = stop.tripId === tripId;
    return (
      <Card component="article" aria-label={customer.name} style={{ overflowWrap: 'anywhere' }}>
        <Group className="stop-card-head" wrap="nowrap" align="flex-start" gap="sm">
          {isOnTrip && (
            <Center
              miw={30}
              h={30}
              px={4}
              flex="none"
              bdrs="xl"
              fz="sm"
              fw={700}
              bg={statusTones[stage]}
              c={palette.onFill}
            >
              {stop.sequence}
            </Center>
          )}
          <Box flex={1} miw="30%">
            <Group gap="xs" mb={4} style={{ rowGap: 4 }}>
              <Title order={2}>{customer.name}</Title>
              {isOnTrip && <StatusPill status={stage} />}
              <AcceptanceMark stop={stop} />
              {departure && <Pill tone="neutral">{t('left')}</Pill>}
              {departure && <WhereaboutsLink stop={departure} />}
              {!isLocated(stop) && <Pill tone="neutral">{t('noPin')}</Pill>}
            </Group>
          </Box>
          <Group className="stop-card-buttons" gap="xs" justify="flex-end">
            <Slot name="deliveryActions" delivery={stop} />
          </Group>
          {!departure && <StopMenu {...menu} />}
          {onClose && <CloseButton size={30} aria-label={common('close')} onClick={onClose} />}
        </Group>
        <Box pl={isOnTrip ? 42 : 0}>
          <Text c={palette.secondary}>{written.address(stop.addressText)}</Text>
          <Text size="xs" c="dimmed">
            {words.contact(customer)}
          </Text>
        </Box>
        <StopDetail stop={stop} tripId={tripId} onAction={menu.onAction} />
      </Card>
    );
  },
);
