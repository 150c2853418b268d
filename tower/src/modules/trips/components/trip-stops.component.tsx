import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLocationOutline, IoSearchOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { pathOfStop, stopActionsFor, StopCard, StopRows, useStopActions } from '../../stops';
import { useTripColumns } from '../hooks/trip-columns.hook';
import type { TripStopList } from '../hooks/trip-stops.hook';
import { useTripView } from '../hooks/trip-view.hook';
import { isPendingRow, type TripStopRow } from '../trip-rows.rule';
import { tripsText } from '../trips.locales';

interface TripStopsProps {
  trip: Trip;
  list: TripStopList;
  focusList(): void;
}

/** The rows, and below them the stop that is open. */
export const TripStops = ({ trip, list, focusList }: TripStopsProps): ReactNode => {
  const t = useText(tripsText);
  const common = useText(commonText);
  const navigate = useNavigate();
  const { stopId, openStop } = useTripView();
  const columns = useTripColumns(trip);
  const actions = useStopActions(trip.deliveries, trip);
  const opened = list.allRows.find(({ id }) => id === stopId);

  const toggle = ({ id, stop, departure }: TripStopRow): void => {
    if (departure && !stop) navigate(pathOfStop(departure));
    else openStop(id === stopId ? null : id);
  };
  const close = (): void => {
    openStop(null);
    focusList();
  };

  return (
    <>
      {list.rows.length > 0 ? (
        <StopRows
          label={t('stops')}
          stops={list.rows}
          columns={columns}
          nameOf={({ name }) => name}
          selection={list.selection}
          isMovable={isPendingRow}
          openId={stopId ?? null}
          onOpen={toggle}
          onReorder={list.reorder}
        />
      ) : (
        <Center flex={1}>
          {list.allRows.length > 0 ? (
            <EmptyState
              icon={IoSearchOutline}
              title={common('noMatch')}
              hint={common('noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={IoLocationOutline}
              title={t('noStops')}
              hint={isOpen(trip) ? t('noStopsHint') : ''}
            />
          )}
        </Center>
      )}
      {opened?.stop && (
        <div key={opened.id} className="trip-open-stop">
          <StopCard
            stop={opened.stop}
            tripId={trip.id}
            departure={opened.departure}
            actions={stopActionsFor(opened.stop, trip)}
            onAction={actions.start}
            onClose={close}
          />
        </div>
      )}
      {actions.dialog}
    </>
  );
};
