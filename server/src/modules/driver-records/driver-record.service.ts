import { isLocated, type Place } from '@haulnote/contract/core/place.util';
import type { Route } from '@haulnote/contract/core/route';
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
import type { RecordSubject } from '../../core/events/event-types';
import type { Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { writeOnce, type Answer } from '../../shared/write-once.service';
import { raiseDeviation, type NewDeviation } from '../deviations';
import type { LockedDriverTrip } from './lock-driver-trip.service';

export interface DriverTransaction extends Transaction {
  phoneTime: string | undefined;
}

/** A driver's record, as the checks that all kinds share see it. */
export interface DriverRecord {
  id: string;
  subject: RecordSubject;
  trip: LockedDriverTrip;
  at: string;
  flag: NoteFlag | null;
  /** Left out for the kinds that need no location. */
  place?: Place;
  deliveryId?: string;
  context?: object;
}

/** The handler of a route by which a driver records something under a client id. */
export const driverRecordHandler =
  <Params, Body extends { id: string }>(
    store: (tx: DriverTransaction, body: Body, params: Params) => Promise<Answer<Receipt>>,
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
    const route = request.routeOptions.config.contract as Route;
    const sent = { id: body.id, route, targetId: (params as { id?: string }).id, body };
    return writeOnce(
      services,
      actor,
      sent,
      tx => store({ ...tx, phoneTime }, body, params),
      answerOf({ id: body.id, flag: null }),
    );
  };

export const flagRecord = (
  tx: Transaction,
  record: Omit<DriverRecord, 'subject'> & { subject: DeviationSubject },
  kind: DeviationKind,
  figure?: NewDeviation['figure'],
): Promise<void> =>
  raiseDeviation(tx, {
    kind,
    figure,
    tripId: record.trip.id,
    driverId: tx.actor.id,
    deliveryId: record.deliveryId,
    subject: record.subject,
    subjectId: record.id,
    occurredAt: record.at,
    context: record.context,
  });

// The phone discards the item on this code, which is safe only because the record commits first.
export const answerOf = (receipt: Receipt): Answer<Receipt> =>
  receipt.flag === 'after_cancellation'
    ? { refusal: { code: 'trip_cancelled' } }
    : { reply: receipt };

/** Raises the flags that any record can earn, records its event, and gives the phone's answer. */
export const acknowledgeRecord = async (
  tx: DriverTransaction,
  record: DriverRecord,
): Promise<Answer<Receipt>> => {
  const { id, subject, trip, flag, place, at, deliveryId } = record;
  const clockError = clockErrorMinutes({
    recordedAt: at,
    receivedAt: new Date().toISOString(),
    tripCreatedAt: trip.createdAt,
    phoneTime: tx.phoneTime,
  });
  if (flag && flag !== 'reopened') await flagRecord(tx, record, flag);
  if (clockError !== null) await flagRecord(tx, record, 'wrong_clock', clockError);
  if (place && !isLocated(place)) await flagRecord(tx, record, 'no_location');
  tx.record({
    type: `${subject}.recorded`,
    subjectId: id,
    tripId: trip.id,
    stopIds: deliveryId ? [deliveryId] : [],
    after: { flag },
  });
  return answerOf({ id, flag });
};
