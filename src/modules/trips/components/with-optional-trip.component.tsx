import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useEffect, useState, type ComponentType, type FunctionComponent } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { selectTripDrafts } from '../../../store/drafts/drafts.selector';
import type { TripLabel } from '../../../store/outbox/outbox.interface';
import { selectOutboxItems } from '../../../store/outbox/outbox.selector';
import type { RootState } from '../../../store/root.reducer';
import { useAppSelector } from '../../../store/store.hook';
import { selectTrip } from '../../catalog';
import { AwaitingTrip } from './with-trip.component';

export interface OptionalTrip {
  tripLabel: TripLabel;
  /** Undefined once it has left the phone. */
  trip: Trip | undefined;
}

const labelInUnsentWork = (state: RootState, tripId: string): TripLabel | null =>
  [...selectTripDrafts(state).map(({ draft }) => draft), ...selectOutboxItems(state)].find(
    ({ trip }) => trip?.id === tripId,
  )?.trip ?? null;

/** As `withTrip`, for a form whose draft or correction must open whatever became of the trip. */
export const withOptionalTrip = <Params extends { tripId: string }>(
  Form: ComponentType<Params & OptionalTrip>,
): FunctionComponent<{ route: { params: Params } }> =>
  function TripForm({ route: { params } }) {
    const { tripId } = params;
    const { store, trips } = useWorkspace();
    const trip = useAppSelector(state => selectTrip(state, tripId));
    const [keptLabel] = useState(() => labelInUnsentWork(store.getState(), tripId));
    const [isDiskRead, setIsDiskRead] = useState(trip !== undefined);

    useEffect(() => {
      trips.recall(tripId).then(() => setIsDiskRead(true));
    }, [tripId, trips]);

    const tripLabel = trip ? { id: trip.id, code: trip.code } : keptLabel;
    if (!tripLabel) return <AwaitingTrip tripId={tripId} />;
    return isDiskRead && <Form {...params} trip={trip} tripLabel={tripLabel} />;
  };
