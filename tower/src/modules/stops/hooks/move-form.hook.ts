import { readWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import type { Problems } from '@haulnote/contract/core/problem';
import type { RescueTrip } from '@haulnote/contract/corrections/office-entry.schema';
import { detailsOf } from '@haulnote/contract/planning/company-trip.rule';
import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import type { StopMove } from '@haulnote/contract/planning/stop.schema';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { serverNow } from '../../../core/server-clock';
import { useApiForm, type ApiForm } from '../../../shared/forms/api-form.hook';
import { useSession } from '../../../shared/session.context';
import { moveText } from '../move.locales';
import { stopsRepository } from '../stops.repository';

const PLACES = { remove: 'returned', restore: 'returned', drop: 'dropped' } as const;

export type MoveKind = 'move' | keyof typeof PLACES;

export const DESTINATIONS = ['open', 'new'] as const;

/** The trip's details count only for a new one. */
interface MoveValues extends TripDetails {
  destination: (typeof DESTINATIONS)[number];
  tripId: string;
  reason: string;
  readNotes: string;
}

interface MoveFormOptions {
  kind: MoveKind;
  stops: StopMove['stops'];
  notesToConfirm: string;
  onDone(): void;
}

export const useMoveForm = ({
  kind,
  stops,
  notesToConfirm,
  onDone,
}: MoveFormOptions): ApiForm<MoveValues> => {
  const { timeZone } = useSession().company;
  const [{ requestId, plannedStart }] = useState(() => ({
    requestId: uuid(),
    plannedStart: toWallTime(serverNow(), timeZone),
  }));
  const newTripOf = (values: MoveValues): RescueTrip => ({
    ...detailsOf(values),
    plannedStart: readWallTime(values.plannedStart, timeZone),
    reason: values.reason,
    requestId,
    stops,
  });
  const checkDestination = (values: MoveValues): Problems => {
    if (values.destination === 'new') return stopsRepository.moveToNewTrip.check(newTripOf(values));
    return kind === 'move' && !values.tripId ? { tripId: 'required' } : {};
  };

  return useApiForm<MoveValues, unknown>({
    initial: {
      destination: 'open',
      tripId: '',
      reason: '',
      readNotes: '',
      code: '',
      driverId: null,
      vehicleId: '',
      plannedStart,
    },
    text: moveText,
    check: values => ({
      ...checkDestination(values),
      ...(notesToConfirm && values.readNotes !== notesToConfirm && { readNotes: 'unconfirmed' }),
    }),
    send: values => {
      const { destination, tripId, reason } = values;
      if (destination === 'new')
        return stopsRepository.moveToNewTrip.send({ body: newTripOf(values) });
      const to = kind === 'move' ? { tripId } : PLACES[kind];
      return stopsRepository.move.send({ body: { stops, to, reason } });
    },
    onDone,
  });
};
