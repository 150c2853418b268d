import { BoardFilter } from '@haulnote/contract/board/board.route';
import type { BoardTrip } from '@haulnote/contract/board/board.schema';
import { Anchor, Button, Group, Stack, Text, Title, UnstyledButton } from '@mantine/core';
import { useMemo, useState, type ReactNode } from 'react';
import { IoNavigateOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSocketEvent } from '../../../shared/hooks/socket-event.hook';
import { useUrlFilters } from '../../../shared/hooks/url-filters.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { PagedTable, type Column } from '../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../shared/ui/search-box.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { PhoneStatus } from '../../accounts';
import { DeviationDialog, KindPill } from '../../deviations';
import { TripLink, TripProgress } from '../../trips';
import { boardText } from '../board.locales';
import { boardRepository } from '../board.repository';
import { fleetSize } from '../fleet-size.util';
import { PositionAge } from './position-age.component';
import { TripWhereabouts } from './trip-whereabouts.component';

// Ranking reads the whole fleet: a second for 1,000 trips, and about three for 10,000.
const restMs = (): number => Math.min(fleetSize(), Math.sqrt(1000 * fleetSize()));
const ROWS_IN_VIEW = 5;

/** Follows the live feed by itself, so that a moving fleet does not redraw the table. */
const LastPosition = ({ trip }: { trip: BoardTrip }): ReactNode => {
  const [heardAt, setHeardAt] = useState('');
  useSocketEvent(boardRepository.positions, moved =>
    setHeardAt(moved.find(({ tripId }) => tripId === trip.id)?.at ?? heardAt),
  );
  return <PositionAge at={heardAt > (trip.locatedAt ?? '') ? heardAt : trip.locatedAt} />;
};

export const RunningTrips = (): ReactNode => {
  const t = useText(boardText);
  const [filters, setFilters] = useUrlFilters(BoardFilter);
  const [openId, setOpenId] = useState<string | null>(null);
  const trips = useLiveQuery(boardRepository.trips, { query: filters }, { restMs });

  // On a return to the board every row is drawn at once, so that its scroll position can be restored.
  const [firstRows] = useState(trips.isPending ? ROWS_IN_VIEW : undefined);

  const columns = useMemo(
    (): Column<BoardTrip>[] => [
      {
        title: t('trip'),
        width: 170,
        render: ({ id, code, driverName, vehiclePlate }) => (
          <TwoLines detail={`${vehiclePlate} · ${driverName}`}>
            <TripLink id={id} code={code} />
          </TwoLines>
        ),
      },
      { title: t('now'), render: trip => <TripWhereabouts trip={trip} /> },
      { title: t('progress'), width: 130, render: trip => <TripProgress trip={trip} /> },
      { title: t('lastPosition'), render: trip => <LastPosition trip={trip} /> },
      {
        title: t('phone'),
        width: 190,
        render: ({ syncReport }) => <PhoneStatus report={syncReport} />,
      },
      {
        title: t('deviations'),
        render: ({ id, worstDeviation: worst, openDeviations: count }) =>
          worst ? (
            <TwoLines
              detail={
                <Anchor component={Link} to={`/deviations?tripId=${id}`} inherit>
                  {t('open', { count })}
                </Anchor>
              }
            >
              <UnstyledButton onClick={() => setOpenId(worst.id)}>
                <KindPill {...worst} />
              </UnstyledButton>
            </TwoLines>
          ) : (
            <Text c="dimmed">—</Text>
          ),
      },
    ],
    [t],
  );

  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <Title order={2}>{t('running')}</Title>
        <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
      </Group>
      <PagedTable
        query={trips}
        columns={columns}
        firstRows={firstRows}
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
      {openId && <DeviationDialog id={openId} onClose={() => setOpenId(null)} />}
    </Stack>
  );
};
