import { acceptanceTroubleOf } from '@haulnote/contract/acceptance/acceptance-trouble.rule';
import {
  lastAttemptOf,
  lateNoteOf,
  resolvingNoteOf,
  stageOf,
} from '@haulnote/contract/deliveries/delivery.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { loadStateOf, totalOf } from '@haulnote/contract/loading/load.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { describeRange } from '@haulnote/presentation/arrivals/time-range.util';
import { writtenWeight } from '@haulnote/presentation/loading/load-wording.util';
import { loadingText } from '@haulnote/presentation/loading/loading.locales';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { useMatches } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { serverNow } from '../../../core/server-clock';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import {
  stopActionsText,
  stopCell,
  stopsRepository,
  WhereaboutsLink,
  type StopColumn,
} from '../../stops';
import type { TripStopRow } from '../trip-rows.rule';
import { tripStopsText } from '../trip-stops.locales';

// These outlive a render, so that the list is sorted again only when its stops change.
const noteOf = ({ stop, departure }: TripStopRow): Note | undefined =>
  departure ? undefined : (resolvingNoteOf(stop) ?? lateNoteOf(stop) ?? lastAttemptOf(stop));
const positionOf = ({ position }: TripStopRow): number => position ?? Number.MAX_SAFE_INTEGER;
const nameOf = ({ name }: TripStopRow): string => name;
const addressOf = ({ stop }: TripStopRow): string => stop?.addressText ?? '';
const invoicesOf = ({ stop }: TripStopRow): string =>
  stop?.invoices.map(({ number }) => number).join(', ') ?? '';
const weightOf = ({ stop }: TripStopRow): number => (stop && totalOf([stop], 'weightKg').sum) ?? 0;
const statusOf = ({ stop, departure }: TripStopRow): string => (departure ? '' : stageOf(stop));
const recordedAtOf = (row: TripStopRow): string => noteOf(row)?.createdAt ?? '';

export const useTripColumns = (trip: Trip): StopColumn<TripStopRow>[] => {
  const t = useText(stopText);
  const loading = useText(loadingText);
  const stopWords = useText(stopActionsText);
  const arrival = useText(arrivalText);
  const listWords = useText(tripStopsText);
  const format = useFormat();
  const written = useIdentifiers();
  const isNarrow = useMatches({ base: true, sm: false }, { getInitialValueInEffect: false });
  const missing = useMemo(() => loadStateOf(trip)?.missing ?? [], [trip]);
  const { data: outlook } = useLiveQuery(stopsRepository.situation, { params: { id: trip.id } });
  const expected = new Map(outlook?.situation?.stops.map(stop => [stop.deliveryId, stop]));

  const status = ({ stop, departure }: TripStopRow): ReactNode => {
    if (departure) return <Pill tone="neutral">{stopWords('left')}</Pill>;
    const atStop = outlook?.situation?.atStop;
    if (stop.status === 'pending' && atStop?.deliveryId === stop.id)
      return <Pill tone="action">{arrival('atStop')}</Pill>;
    const stage = stageOf(stop);
    if (stage === 'pending' && missing.some(line => line.stop.id === stop.id))
      return <Pill tone="occurrence">{loading('notLoaded')}</Pill>;
    if (stage === 'pending' && expected.get(stop.id)?.lateMinutes)
      return <Pill tone="occurrence">{arrival('afterWindow')}</Pill>;
    if (acceptanceTroubleOf(stop, serverNow()))
      return <Pill tone="occurrence">{listWords('notAccepted')}</Pill>;
    return <StatusPill status={stage} />;
  };
  const weight: StopColumn<TripStopRow> = {
    title: loading('weight'),
    width: '76px',
    isNumeric: true,
    sortKey: weightOf,
    render: ({ stop, departure }) =>
      !departure && stopCell(writtenWeight(totalOf([stop], 'weightKg'), format)),
  };
  const time: StopColumn<TripStopRow> = {
    title: listWords('time'),
    width: '80px',
    isNumeric: true,
    sortKey: recordedAtOf,
    render: row => {
      const at = recordedAtOf(row);
      if (at)
        return stopCell(format.time(at), { title: `${t('recorded')}: ${format.dateTime(at)}` });
      const eta = !row.departure && expected.get(row.id)?.eta;
      if (!eta || !outlook) return null;
      const middle = (Date.parse(eta.from) + Date.parse(eta.to)) / 2;
      const label = outlook.situation?.isPaceLearned ? 'expected' : 'expectedRoughly';
      const title = `${arrival(label)}: ${describeRange(eta, format, Date.parse(outlook.at))}`;
      return stopCell(`≈ ${format.time(middle)}`, { title });
    },
  };

  const identity: StopColumn<TripStopRow>[] = [
    {
      title: '#',
      width: '32px',
      isNumeric: true,
      sortKey: positionOf,
      render: ({ position }) => position && stopCell(String(position)),
    },
    {
      title: t('customer'),
      width: '1.1fr',
      sortKey: nameOf,
      render: ({ name }) => (
        <span style={{ fontWeight: 600 }} title={name}>
          {name}
        </span>
      ),
    },
  ];
  const standing: StopColumn<TripStopRow> = {
    title: t('status'),
    width: '124px',
    sortKey: statusOf,
    render: status,
  };
  // The rest is a tap away, in the open stop.
  if (isNarrow) return [...identity, standing];

  return [
    ...identity,
    {
      title: t('address'),
      width: '1fr',
      sortKey: addressOf,
      render: ({ stop, departure }) =>
        departure ? (
          <WhereaboutsLink stop={departure} inherit />
        ) : (
          stopCell(written.address(stop.addressText))
        ),
    },
    {
      title: t('invoices'),
      width: '82px',
      sortKey: invoicesOf,
      render: row => stopCell(invoicesOf(row)),
    },
    ...(totalOf(trip.deliveries, 'weightKg').sum === null ? [] : [weight]),
    standing,
    ...(trip.startedAt ? [time] : []),
  ];
};
