import type { InvoiceResult, InvoiceVisit } from '@haulnote/contract/invoices/invoice.schema';
import { Anchor, Card, Group, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { StatusPill } from '../../../shared/ui/pill.component';
import { NoteProof } from '../../proof';
import { InvoiceLines } from '../../stops';
import { invoicesText } from '../invoices.locales';
import { StagePill } from './invoice-marks.component';

interface EntryProps extends PropsWithChildren {
  pill: ReactNode;
  title: string;
  detail?: string;
  stopId?: string;
}

const Entry = ({ pill, title, detail, stopId, children }: EntryProps): ReactNode => {
  const t = useText(invoicesText);
  return (
    <Card role="listitem" padding="sm">
      <Stack gap="xs">
        <Group gap="xs">
          {pill}
          <Text fw={700}>{title}</Text>
          <Text c="dimmed" flex={1}>
            {detail}
          </Text>
          {stopId && (
            <Anchor component={Link} to={`/deliveries/${stopId}`}>
              {t('openStop')}
            </Anchor>
          )}
        </Group>
        {children}
      </Stack>
    </Card>
  );
};

/** The note's own outcome and occurrence may be about another invoice of the stop. */
const VisitEntry = ({ note, invoice }: InvoiceVisit): ReactNode => {
  const { occurrenceCode, occurrenceLabel } = invoice;
  const outcome = invoice.outcome ?? note.outcome;
  return (
    <Entry
      pill={!note.flag && <StatusPill status={outcome} />}
      title={[useFormat().date(note.createdAt), occurrenceCode, occurrenceLabel]
        .filter(Boolean)
        .join(' · ')}
      detail={[note.driverName, note.tripCode].filter(Boolean).join(' · ')}
      stopId={note.deliveryId}
    >
      <NoteProof
        note={{
          ...note,
          outcome,
          occurrenceLabel: null,
          invoices: note.invoices?.filter(({ id }) => id === invoice.id),
        }}
        invoices={[invoice]}
      />
      {outcome !== 'attempted' && <InvoiceLines invoices={[invoice]} />}
    </Entry>
  );
};

/** Latest first. */
export const InvoiceHistory = ({ invoice }: { invoice: InvoiceResult }): ReactNode => {
  const t = useText(invoicesText);
  const format = useFormat();
  const { state, tripCode, deliveryId, returnedAt, visits } = invoice;
  const past = [
    ...visits.map(visit => ({
      at: visit.note.createdAt,
      entry: <VisitEntry key={visit.note.id} {...visit} />,
    })),
    ...(returnedAt
      ? [
          {
            at: returnedAt,
            entry: (
              <Entry
                key="returned"
                pill={<StagePill stage="returned" />}
                title={format.date(returnedAt)}
              />
            ),
          },
        ]
      : []),
  ];
  return (
    <Stack role="list" aria-label={t('history')} gap="xs">
      {state === 'pending' && (
        <Entry
          pill={<StagePill stage={state} />}
          title={tripCode ? t('onTrip', { code: tripCode }) : t('unplanned')}
          stopId={deliveryId}
        >
          <InvoiceLines
            invoices={[invoice.isPart ? { ...invoice, weightKg: null, volumes: null } : invoice]}
          />
        </Entry>
      )}
      {state === 'withdrawn' && (
        <Entry pill={<StagePill stage={state} />} title={t('onNoStop')} stopId={deliveryId} />
      )}
      {past.sort((a, b) => Date.parse(b.at) - Date.parse(a.at)).map(({ entry }) => entry)}
    </Stack>
  );
};
