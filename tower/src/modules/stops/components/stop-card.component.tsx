import { isLocated } from '@haulnote/contract/core/place.util';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Whereabouts } from '@haulnote/contract/planning/stop.schema';
import { Anchor, Box, Card, Center, Divider, Group, Text, Title } from '@mantine/core';
import { Fragment, memo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { palette, statusTones } from '../../../shared/theme';
import { bringIntoView } from '../../../shared/ui/bring-into-view.util';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { NoteProof } from '../../proof';
import { stopActionsText } from '../stop-actions.locales';
import { InvoiceLines } from './invoice-lines.component';
import { StopMenu, type StopMenuProps } from './stop-menu.component';
import { WhereaboutsLink } from './whereabouts.component';

interface StopCardProps extends StopMenuProps {
  /** The trip whose page shows the card. */
  tripId?: string;
  /** Where the stop is, if it has left that trip. */
  departure?: Whereabouts;
  isChosen?: boolean;
}

const CHOSEN = { outline: `2px solid ${palette.focus}`, scrollMargin: 72 };

export const StopCard = memo(
  ({ tripId, departure, isChosen, ...menu }: StopCardProps): ReactNode => {
    const t = useText(stopActionsText);
    const { stop } = menu;
    const { customer } = stop;
    const stage = stageOf(stop);
    const isOnTrip = stop.tripId === tripId;
    return (
      <Card
        component="article"
        ref={isChosen ? bringIntoView : undefined}
        aria-label={customer.name}
        aria-current={isChosen}
        style={{ overflowWrap: 'anywhere', ...(isChosen && CHOSEN) }}
      >
        <Group wrap="nowrap" align="flex-start" gap="sm">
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
          <Box flex={1} miw="40%">
            <Group gap="xs" style={{ rowGap: 0 }}>
              <Title order={2}>{customer.name}</Title>
              {isOnTrip && <StatusPill status={stage} />}
              {departure && <Pill tone="neutral">{t('left')}</Pill>}
              {departure && <WhereaboutsLink stop={departure} />}
              {!isLocated(stop) && <Pill tone="neutral">{t('noPin')}</Pill>}
            </Group>
            <Text c={palette.secondary}>{stop.addressText}</Text>
            <Text size="xs" c="dimmed">
              {[customer.taxId, customer.phone, customer.email].filter(Boolean).join(' · ')}
            </Text>
          </Box>
          <Group gap="xs" justify="flex-end">
            <Slot name="deliveryActions" delivery={stop} />
          </Group>
          {!departure && <StopMenu {...menu} />}
        </Group>
        {stop.invoices.map(invoice => (
          <InvoiceLines key={invoice.id} invoice={invoice} isPartial={stage === 'partial'} />
        ))}
        {stop.notes.map(note => (
          <Fragment key={note.id}>
            <Divider
              my="sm"
              labelPosition="left"
              label={
                note.tripId !== tripId && (
                  <Anchor component={Link} to={`/trips/${note.tripId}?stop=${stop.id}`} size="xs">
                    {t('otherTrip')}
                  </Anchor>
                )
              }
            />
            <NoteProof note={note} />
          </Fragment>
        ))}
      </Card>
    );
  },
);
