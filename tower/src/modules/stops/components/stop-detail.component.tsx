import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { Anchor, Button, Divider, Group, Stack, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { nounText } from '../../../shared/i18n/noun.locales';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { TypedText } from '../../../shared/ui/text.component';
import type { StartStopAction } from '../hooks/stop-actions.hook';
import { useStopWords } from '../hooks/stop-words.hook';
import { stopDetailText } from '../stop-detail.locales';
import { stopActionsText } from '../stop-actions.locales';
import { InvoiceLines } from './invoice-lines.component';
import { NoteDetail } from './note-detail.component';
import { StopOutlook } from './stop-outlook.component';
import { StopTracking } from './stop-tracking.component';

const VisitFacts = ({
  stop: { id, tripId, status, reference, window, receivingHours, instructions },
}: {
  stop: Delivery;
}): ReactNode => {
  const t = useText(stopDetailText);
  const words = useStopWords();
  const noun = useText(nounText);
  const language = useLanguage();
  const isAwaited = tripId !== null && status === 'pending';
  if (!isAwaited && !reference && !window && !receivingHours && !instructions) return null;
  return (
    <Group gap="lg" align="flex-start" style={{ rowGap: 6 }}>
      {isAwaited && <StopOutlook tripId={tripId} stopId={id} />}
      {isAwaited && <StopTracking tripId={tripId} stopId={id} />}
      {reference && <Fact label={t('reference')}>{reference}</Fact>}
      {window && <Fact label={t('window')}>{words.window(window)}</Fact>}
      {!window && receivingHours && (
        <Fact label={noun('receivingHours')}>
          {describeReceivingHours(receivingHours, language)}
        </Fact>
      )}
      {instructions && (
        <Fact label={t('instructions')}>
          <TypedText>{instructions}</TypedText>
        </Fact>
      )}
    </Group>
  );
};

interface StopDetailProps {
  stop: Delivery;
  /** The trip whose page shows it. */
  tripId?: string;
  onAction: StartStopAction;
}

/** All of a stop below its name and address: what is to be delivered, and what was recorded. */
export const StopDetail = ({ stop, tripId, onAction }: StopDetailProps): ReactNode => {
  const t = useText(stopDetailText);
  const actionLabel = useText(stopActionsText);
  const decisions = (['stand', 'setAside'] as const).map(decision => (
    <Button
      key={decision}
      variant="default"
      size="xs"
      flex="none"
      onClick={() => onAction(decision, stop)}
    >
      {actionLabel(`action.${decision}`)}
    </Button>
  ));
  return (
    <Stack gap="xs" mt="xs">
      {stop.restOfId && (
        <Text>
          {t('restOf')}{' '}
          <Anchor component={Link} to={`/deliveries/${stop.restOfId}`} underline="always">
            {t('openRecorded')}
          </Anchor>
        </Text>
      )}
      <VisitFacts stop={stop} />
      <InvoiceLines invoices={stop.invoices} />
      {stop.notes.map(note => (
        <Fragment key={note.id}>
          <Divider
            labelPosition="left"
            label={
              note.tripId !== tripId && (
                <Anchor component={Link} to={`/trips/${note.tripId}?stop=${stop.id}`} size="xs">
                  {t('otherTrip')}
                </Anchor>
              )
            }
          />
          {note === lateNoteOf(stop) && (
            <Banner tone="unsent" icon={IoTimeOutline} action={decisions}>
              {t('lateNote')}
            </Banner>
          )}
          <NoteDetail stop={stop} note={note} isBelowInvoices />
        </Fragment>
      ))}
    </Stack>
  );
};
