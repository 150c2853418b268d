import { awaitsDecision, receivedOf } from '@haulnote/contract/closing/closing.rule';
import { DESTINATIONS, type ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline, IoCreateOutline, IoSwapHorizontalOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { ActionMenu } from '../../../shared/ui/action-menu.component';
import { Pill } from '../../../shared/ui/pill.component';
import { closingText } from '../closing.locales';
import type { ClosingActions } from '../screens/closing/closing.view-model';

const Whereabouts = ({ line: { destination, nextStop } }: { line: ClosingLine }): ReactNode => {
  const t = useText(closingText);
  if (!destination) return <Text c="dimmed">{t('nothingCameBack')}</Text>;
  const withoutTrip = t(nextStop?.hasLeft ? 'seeStop' : 'waits');
  return (
    <>
      <Pill tone={destination === 'out_again' ? 'action' : 'neutral'}>
        {t(`send.${destination}`)}
      </Pill>
      {nextStop && (
        <Anchor component={Link} to={`/deliveries/${nextStop.id}`} size="xs">
          {nextStop.tripCode ? t('onTrip', { code: nextStop.tripCode }) : withoutTrip}
        </Anchor>
      )}
    </>
  );
};

/** Offers the one step that a returned invoice needs next: its count, then its destination. */
export const NextStep = ({
  line,
  actions,
}: {
  line: ClosingLine;
  actions: ClosingActions;
}): ReactNode => {
  const t = useText(closingText);
  const common = useText(commonText);
  const button = (label: string, run: () => void): ReactNode => (
    <Button
      key={label}
      variant="default"
      size="xs"
      px={10}
      disabled={actions.isDisabled}
      onClick={run}
    >
      {label}
    </Button>
  );
  if (!receivedOf(line))
    return (
      <Group gap={6}>
        {button(t('here'), () => actions.receiveInFull([line]))}
        {button(t('count'), () => actions.count(line))}
      </Group>
    );

  const other = line.destination === 'out_again' ? 'to_shipper' : 'out_again';
  const canChange = line.destination !== null && !line.nextStop?.hasLeft;
  return (
    <Group gap={6} wrap="nowrap" align="flex-start" justify="space-between">
      <Stack gap={4} align={awaitsDecision(line) ? 'stretch' : 'flex-start'}>
        {awaitsDecision(line) ? (
          DESTINATIONS.map(to => button(t(`send.${to}`), () => actions.decide([line], to)))
        ) : (
          <Whereabouts line={line} />
        )}
      </Stack>
      <ActionMenu
        label={common('actionsFor', { name: line.invoice.number || line.customerName })}
        actions={[
          { label: t('countAndHistory'), icon: IoCreateOutline, run: () => actions.count(line) },
          canChange && {
            label: t(`send.${other}`),
            icon: IoSwapHorizontalOutline,
            run: () => actions.decide([line], other),
          },
          canChange && {
            label: t('undo'),
            icon: IoArrowUndoOutline,
            run: () => actions.decide([line], null),
          },
        ]}
      />
    </Group>
  );
};
