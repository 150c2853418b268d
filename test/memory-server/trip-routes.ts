import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { correctStart } from '@haulnote/contract/corrections/start-correction.route';
import {
  addToNote,
  createNote,
  handBackDelivery,
  listOccurrenceTypes,
  requestAcceptance,
} from '@haulnote/contract/deliveries/delivery.route';
import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
import { checkExpense } from '@haulnote/contract/expenses/expense.rule';
import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { getMedia, uploadMedia } from '@haulnote/contract/media/media.route';
import { listFormerTrips } from '@haulnote/contract/settlement/former-trip.route';
import { moneyOfDriver } from '@haulnote/contract/settlement/settlement.rule';
import { endTrip, startTrip } from '@haulnote/contract/trips/trip.route';
import { checkEndOdometer } from '@haulnote/contract/trips/trip.rule';
import { ApiError, notFound, refuseProblems } from '../../server/src/core/http/api-error';
import { handle } from '../../server/src/core/module';
import { storeNote } from './memory-notes';
import { readingRoutes } from './reading-routes';

const UNREVIEWED = { reviewStatus: 'pending', reviewComment: null, originalAmount: null };

/** Runs a write once for its id, and gives a repeat the first answer. */
export const once = ({ answers }, id, content, write) => {
  const fingerprint = JSON.stringify(content);
  if (!answers.has(id)) answers.set(id, { fingerprint, answer: write() });
  if (answers.get(id).fingerprint !== fingerprint) throw new ApiError('id_reused');
  return answers.get(id).answer;
};

const stopOf = (trip, deliveryId) => trip.deliveries.find(({ id }) => id === deliveryId);

const noteOf = (trip, noteId) =>
  trip.deliveries.flatMap(({ notes }) => notes).find(({ id }) => id === noteId);

export const tripRoutes = state => {
  const { trips, media, occurrenceTypes, company, changeTrip } = state;
  const tripsOf = actor =>
    [...trips.values()].filter(({ driverId }) => (driverId ?? actor.id) === actor.id);

  const postponedStarts = new Set();
  const takesBeforeStart = (route, trip) =>
    [startTrip, createLoadCheck, createProblemReport].includes(route) ||
    (route !== endTrip && postponedStarts.has(trip.id));

  const record = (route, isOnTrip, write) =>
    handle(route, ({ actor, params, body }) => {
      const flag = once(state, body.id, [actor.id, route.path, params, body], () => {
        const trip = [...trips.values()].find(candidate =>
          isOnTrip(candidate, { ...body, ...params }),
        );
        const isOffered = tripsOf(actor).includes(trip);
        if (!trip || (!isOffered && (trip.firstDriverId ?? actor.id) !== actor.id))
          throw notFound();
        const lateFlag =
          (trip.status === 'cancelled' && 'after_cancellation') ||
          (isOffered ? null : 'after_reassignment');
        if (!lateFlag && trip.status === 'available' && !takesBeforeStart(route, trip))
          throw new ApiError('trip_not_started');
        const stored = {
          ...body,
          tripId: trip.id,
          driverId: actor.id,
          receivedAt: new Date().toISOString(),
          flag: lateFlag,
        };
        write(trip, stored, params);
        changeTrip(trip, {});
        return stored.flag;
      });
      if (flag === 'after_cancellation') throw new ApiError('trip_cancelled');
      if (flag && [startTrip, endTrip].includes(route)) throw new ApiError('trip_taken');
      return { id: body.id, flag };
    });
  const isNamed = (trip, { id, tripId = id }) => trip.id === tripId;

  return [
    handle(listOccurrenceTypes, () => occurrenceTypes),
    ...readingRoutes(state, tripsOf),
    handle(listFormerTrips, ({ actor }) =>
      [...trips.values()]
        .filter(trip => !tripsOf(actor).includes(trip))
        .map(({ id, code, plannedStart, ...trip }) => ({
          id,
          code,
          plannedStart,
          ...moneyOfDriver(trip, actor.id),
        }))
        .filter(({ expenses }) => expenses.length > 0),
    ),
    handle(sendLocations, () => DONE),

    handle(uploadMedia, async ({ actor, request }) => {
      const [id, bytes] = [request.body.id.value, await request.body.file.toBuffer()];
      once(state, `media/${id}`, [actor.id, bytes.toString('base64')], () =>
        media.set(id, { actor, bytes }),
      );
      return { id, storageKey: id, sizeBytes: bytes.length };
    }),
    handle(getMedia, ({ actor, params }) => {
      if (media.get(params.storageKey)?.actor !== actor) throw notFound();
      return media.get(params.storageKey).bytes;
    }),

    record(startTrip, isNamed, (trip, { flag, driverId, at, odometer }) => {
      if (flag) return;
      if (trip.status !== 'available') throw new ApiError('trip_already_started');
      if (tripsOf({ id: driverId }).some(({ status }) => status === 'in_progress')) {
        postponedStarts.add(trip.id);
        throw new ApiError('active_trip_exists');
      }
      changeTrip(trip, { status: 'in_progress', driverId, startedAt: at, startOdometer: odometer });
    }),
    record(
      correctStart,
      isNamed,
      (trip, { flag, odometer }) => flag || changeTrip(trip, { startOdometer: odometer }),
    ),
    record(endTrip, isNamed, (trip, { flag, at, odometer }) => {
      if (flag) return;
      refuseProblems(checkEndOdometer(trip.startOdometer, odometer));
      if (!trip.deliveries.every(resolvingNoteOf)) throw new ApiError('deliveries_pending');
      changeTrip(trip, { status: 'finished', endedAt: at, endOdometer: odometer });
    }),
    record(
      createNote,
      (trip, { deliveryId }) => stopOf(trip, deliveryId),
      (trip, note) => storeNote(state, stopOf(trip, note.deliveryId), note),
    ),
    handle(addToNote, ({ actor, params, body }) =>
      once(state, body.id, [actor.id, params, body], () => {
        const trip = [...trips.values()].find(
          each => noteOf(each, params.id)?.driverId === actor.id,
        );
        if (!trip) throw notFound();
        const receipt = {
          authorId: actor.id,
          authorName: actor.name,
          receivedAt: new Date().toISOString(),
        };
        noteOf(trip, params.id).additions.push({ ...body, ...receipt });
        changeTrip(trip, {});
        return { id: body.id, flag: null };
      }),
    ),
    record(
      requestAcceptance,
      (trip, { id }) => noteOf(trip, id),
      (trip, { phone }, { id }) =>
        Object.assign(noteOf(trip, id), {
          acceptancePhone: phone,
          acceptanceStatus: 'pending',
          acceptanceMessage: 'unavailable',
        }),
    ),
    record(
      handBackDelivery,
      isNamed,
      (trip, { flag }, { id }) =>
        flag || changeTrip(trip, { deliveries: trip.deliveries.filter(stop => stop.id !== id) }),
    ),
    record(createLoadCheck, isNamed, (trip, check) => trip.loadChecks.push(check)),
    record(createProblemReport, isNamed, (trip, report) => trip.problemReports.push(report)),
    record(createStopTap, isNamed, (trip, tap) => trip.stopTaps.push(tap)),
    record(createJourneyEvent, isNamed, (trip, event) => trip.journeyEvents.push(event)),
    record(createExpense, isNamed, (trip, expense) => {
      refuseProblems(checkExpense(expense));
      trip.expenses.push({
        currency: company.currency,
        createdAt: expense.receivedAt,
        ...expense,
        ...UNREVIEWED,
      });
    }),
  ];
};
