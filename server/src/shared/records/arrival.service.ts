import { isLocated, type Place } from '@haulnote/contract/core/place.util';
import { Instant } from '@haulnote/contract/core/value.schema';
import type {
  DeviationKind,
  DeviationSubject,
} from '@haulnote/contract/deviations/deviation.schema';
import {
  PHONE_TIME_HEADER,
  type NoteFlag,
  type Receipt,
} from '@haulnote/contract/trips/record.schema';
import { clockErrorMinutes } from '@haulnote/contract/trips/trip.rule';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Actor } from '../../core/access/actors';
import type { Services } from '../../core/module';
import type { Work } from '../../core/work';
import { raiseDeviation, type NewDeviation } from '../deviations.service';
import type { HeldTrip } from './held-trip.service';
import { writeOnce, type Answer } from './write-once.service';

export interface DriverWork extends Work {
  phoneTime: string | undefined;
}

/** A driver's record, as the checks that all kinds share see it. */
export interface Arrival {
  id: string;
  subject: DeviationSubject;
  trip: HeldTrip;
  at: string;
  flag: NoteFlag | null;
  /** Left out for the kinds that need no location. */
  place?: Place;
  deliveryId?: string;
  context?: object;
}

/** The handler of a route by which a driver records something under a client id. */
export const receiving =
  <Params, Body extends { id: string }>(
    record: (work: DriverWork, body: Body, params: Params) => Promise<Answer<Receipt>>,
  ) =>
  (
    {
      actor,
      params,
      body,
      request,
    }: { actor: Actor; params: Params; body: Body; request: FastifyRequest },
    services: Services,
  ): Promise<Receipt> => {
    const header = request.headers[PHONE_TIME_HEADER];
    const phoneTime = v.is(Instant, header) ? header : undefined;
    const content = { ...body, write: String(request.routeOptions.url), params };
    return writeOnce(services, actor, content, work =>
      record({ ...work, phoneTime }, body, params),
    );
  };

export const flagArrival = (
  work: Work,
  arrival: Arrival,
  kind: DeviationKind,
  figure?: NewDeviation['figure'],
): Promise<void> =>
  raiseDeviation(work, {
    kind,
    figure,
    tripId: arrival.trip.id,
    driverId: work.actor.id,
    deliveryId: arrival.deliveryId,
    subject: arrival.subject,
    subjectId: arrival.id,
    occurredAt: arrival.at,
    context: arrival.context,
  });

/** Raises the flags that any record can earn, and gives the phone's answer. */
export const settleArrival = async (
  work: DriverWork,
  arrival: Arrival,
): Promise<Answer<Receipt>> => {
  const { id, trip, flag, place, at } = arrival;
  const clockError = clockErrorMinutes({
    recordedAt: at,
    receivedAt: new Date().toISOString(),
    tripCreatedAt: trip.createdAt,
    phoneTime: work.phoneTime,
  });
  if (flag && flag !== 'reopened') await flagArrival(work, arrival, flag);
  if (clockError !== null) await flagArrival(work, arrival, 'wrong_clock', clockError);
  if (place && !isLocated(place)) await flagArrival(work, arrival, 'no_location');
  work.touchTrip(trip.id);
  // The phone discards the item on this code, which is safe only because the record commits first.
  return flag === 'after_cancellation'
    ? {
        refusal: {
          code: 'trip_cancelled',
          message: 'The trip was cancelled. The Control Tower has kept this record.',
        },
      }
    : { reply: { id, flag } };
};
