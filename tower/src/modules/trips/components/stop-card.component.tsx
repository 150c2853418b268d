import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Box, Card, Center, Divider, Group, Text, Title } from '@mantine/core';
import { Fragment, memo, type ReactNode } from 'react';
import { NoteProof } from '../../../shared/components/note-proof.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { palette, statusTones } from '../../../shared/theme';
import { StatusPill } from '../../../shared/ui/pill.component';
import { tripsText } from '../trips.locales';

export const StopCard = memo(({ delivery }: { delivery: Delivery }): ReactNode => {
  const t = useText(tripsText);
  const format = useFormat();
  const stage = stageOf(delivery);
  return (
    <Card component="article" aria-label={delivery.customer.name}>
      <Group wrap="nowrap" align="flex-start" gap="sm">
        <Center
          miw={30}
          h={30}
          bdrs="xl"
          fz="sm"
          fw={700}
          bg={statusTones[stage]}
          c={palette.onFill}
        >
          {delivery.sequence}
        </Center>
        <Box flex={1}>
          <Title order={2}>{delivery.customer.name}</Title>
          <Text c="dimmed">{delivery.addressText}</Text>
          {delivery.invoices.map(({ id, number, totalValue }) => (
            <Text key={id} c="dimmed">
              {t('invoice', { number })} · {format.money(totalValue)}
            </Text>
          ))}
        </Box>
        <StatusPill status={stage} />
        <Slot name="deliveryActions" delivery={delivery} />
      </Group>
      {delivery.notes.map(note => (
        <Fragment key={note.id}>
          <Divider my="sm" />
          <NoteProof note={note} />
        </Fragment>
      ))}
    </Card>
  );
});
