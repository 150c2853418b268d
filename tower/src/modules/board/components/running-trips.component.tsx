import { BoardFilter } from '@haulnote/contract/board/board.route';
import type { BoardTrip } from '@haulnote/contract/board/board.schema';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoNavigateOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSocketEvent } from '../../../shared/hooks/socket-event.hook';
import { useUrlFilters } from '../../../shared/hooks/url-filters.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { PagedTable, type Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { SearchBox } from '../../../shared/ui/search-box.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { PhoneStatus } from '../../accounts';
import { TripLink, TripProgress } from '../../trips';
import { boardText } from '../board.locales';
import { boardRepository } from '../board.repository';
import { PositionAge } from './position-age.component';

const LONGEST_REST_MS = 1000;

/** Follows the live feed by itself, so that a moving fleet does not redraw the table. */
const LastPosition = ({ trip }: { trip: BoardTrip }): ReactNode => {
  const [heardAt, setHeardAt] = useState('');
  useSocketEvent(boardRepository.positions, moved =>
    setHeardAt(moved.find(({ tripId }) => tripId === trip.id)?.at ?? heardAt),
  );
  return <PositionAge at={heardAt > (trip.locatedAt ?? '') ? heardAt : trip.locatedAt} />;
};

export const RunningTrips = ({ fleetSize }: { fleetSize: number }): ReactNode => {
  const t = useText(boardText);
  const format = useFormat();
  const [filters, setFilters] = useUrlFilters(BoardFilter);
  const trips = useLiveQuery(
    boardRepository.trips,
    { query: filters },
    { restMs: Math.min(fleetSize, LONGEST_REST_MS) },
  );

  const columns: Column<BoardTrip>[] = [
    {
      title: t('trip'),
      render: ({ id, code, startedAt }) => (
        <TwoLines detail={startedAt && t('started', { when: format.dateTime(startedAt) })}>
          <TripLink id={id} code={code} />
        </TwoLines>
      ),
    },
    {
      title: t('driver'),
      render: ({ driverName, vehiclePlate }) => (
        <TwoLines detail={vehiclePlate}>{driverName}</TwoLines>
      ),
    },
    { title: t('progress'), width: 190, render: trip => <TripProgress trip={trip} /> },
    { title: t('lastPosition'), render: trip => <LastPosition trip={trip} /> },
    { title: t('phone'), render: ({ syncReport }) => <PhoneStatus report={syncReport} /> },
    {
      title: t('deviations'),
      render: ({ id, openDeviations: count }) =>
        count > 0 ? (
          <Link to={`/deviations?tripId=${id}`}>
            <Pill tone="occurrence">{t('open', { count })}</Pill>
          </Link>
        ) : (
          <Text c="dimmed">—</Text>
        ),
    },
  ];

  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <Title order={2}>{t('running')}</Title>
        <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
      </Group>
      <PagedTable
        query={trips}
        columns={columns}
        empty={{
          icon: IoNavigateOutline,
          title: t('empty'),
          hint: t('emptyHint'),
          children: (
            <Button component={Link} to="/trips?status=available" variant="default">
              {t('seeTrips')}
            </Button>
          ),
        }}
      />
    </Stack>
  );
};
