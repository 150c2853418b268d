import { randomBytes, randomUUID } from 'node:crypto';
import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import { getProfile, login, logout, refresh } from '@haulnote/contract/auth/auth.route';
import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { sendTowerMessage } from '@haulnote/contract/chat/inbox.route';
import {
  addToNote,
  createNote,
  handBackDelivery,
  listOccurrenceTypes,
  requestAcceptance,
} from '@haulnote/contract/deliveries/delivery.route';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { getMedia, uploadMedia } from '@haulnote/contract/media/media.route';
import {
  marksOfTrip,
  marksOfTripList,
  withTripChanges,
  withTripListChanges,
} from '@haulnote/contract/trips/trip-changes.rule';
import {
  endTrip,
  getOwnTripChanges,
  getTrip,
  getTripListChanges,
  listTrips,
  startTrip,
} from '@haulnote/contract/trips/trip.route';
import * as v from 'valibot';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signInDriver, uploadForm } from '../../dev/api-client';
import { createCarrier } from '../support/carrier';
import { driverActions } from '../support/driver-actions';
import {
  expenseBody,
  journeyEventBody,
  noteBody,
  now,
  plannedStopWithInvoices,
  readingBody,
  stopTapBody,
} from '../support/records';
import { connectSocket } from '../support/socket';
import { serverForSuite } from '../support/suite';
import { startMemoryServer } from './memory-server';

const realServer = await serverForSuite();

const onRealServer = async () => {
  const carrier = await createCarrier(realServer);
  const replyAsTower = (driver, body) =>
    carrier.admin.call(sendTowerMessage, { params: driver, body: { id: randomUUID(), body } });
  return { ...carrier, url: realServer.url, replyAsTower };
};

const onMemoryServer = async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const addDriver = async () => {
    const account = server.addDriver();
    const client = await signInDriver(server.url, account);
    return { ...account, ...client, ...driverActions(client) };
  };
  return { ...server, addDriver, driver: await addDriver() };
};

const refusalOf = async answer => {
  const { status, body } = await answer;
  return [status, body.fields ?? body.code];
};

describe.each([
  ['the real server', onRealServer],
  ['the in-memory server', onMemoryServer],
])('%s', (_, open) => {
  const withTrip = async () => {
    const world = await open();
    return { ...world, trip: await world.addTrip({ driverId: world.driver.id }) };
  };

  test('gives the changes that turn a copy of a trip, or of the list, into the present one', async () => {
    const { driver, trip } = await withTrip();
    const read = () => driver.call(getTrip, { params: trip });
    const [held, heldList] = [await read(), await driver.call(listTrips)];
    await driver.start(trip);
    await driver.note(trip.deliveries[1]);
    await driver.spend(trip);

    const { changes } = await driver.call(getOwnTripChanges, {
      params: trip,
      query: marksOfTrip(held),
    });
    expect(changes.stops).toMatchObject([{ at: 1 }]);
    expect(withTripChanges(held, changes)).toEqual(await read());
    const ofList = await driver.call(getTripListChanges, { query: marksOfTripList(heldList) });
    expect(withTripListChanges(heldList, ofList)).toEqual(await driver.call(listTrips));
  });

  test('refuses a wrong password, and honours a refresh token until its successor is used', async () => {
    const { driver } = await open();
    expect(
      await refusalOf(driver.attempt(login, { body: { email: driver.email, password: 'wrong' } })),
    ).toEqual([401, 'invalid_credentials']);
    const trade = ({ refreshToken }) => driver.attempt(refresh, { body: { refreshToken } });
    const second = await trade(driver);
    expect(await trade(driver)).toEqual(second);
    const third = await trade(second.body);
    expect(await refusalOf(trade(driver))).toEqual([401, 'session_expired']);
    await driver.call(logout, { body: third.body });
    expect(await refusalOf(trade(third.body))).toEqual([401, 'session_expired']);
    expect(await refusalOf(driver.attempt(listTrips))).toEqual([401, 'unauthorized']);
  });

  test('stores every write once however often it comes, and refuses its id for other content', async () => {
    const { driver, trip } = await withTrip();
    const [first, second] = trip.deliveries;
    const note = noteBody(first, {
      outcome: 'delivered',
      occurrenceCode: null,
      acceptancePhone: '+5521998765432',
    });
    const named = () => ({ id: randomUUID(), tripId: trip.id, at: now() });
    const writes = [
      [
        createLoadCheck,
        null,
        { ...named(), vehicleId: trip.vehicleId, loadedInvoiceIds: [], missingInvoiceIds: [] },
        { missingInvoiceIds: [second.invoices[0].id] },
      ],
      [
        createProblemReport,
        null,
        { ...named(), type: 'breakdown', isOver: false },
        { type: 'theft' },
      ],
      [startTrip, trip, readingBody(100), { odometer: 101 }],
      [createNote, null, note, { text: 'other' }],
      [
        requestAcceptance,
        note,
        { id: randomUUID(), phone: note.acceptancePhone },
        { phone: '+5521998765433' },
      ],
      [createNote, null, noteBody(second, { outcome: 'attempted' }), { outcome: 'refused' }],
      [
        handBackDelivery,
        second,
        { id: randomUUID(), tripId: trip.id, at: now() },
        { at: '2026-01-01T00:00:00Z' },
      ],
      [createStopTap, null, stopTapBody(trip.deliveries[0]), { type: 'next' }],
      [createJourneyEvent, null, journeyEventBody(trip), { type: 'rest' }],
      [createExpense, null, expenseBody(trip), { amount: '1.00' }],
      [endTrip, trip, readingBody(150), { odometer: 151 }],
    ];
    for (const [route, params, body, change] of [...writes, ...writes]) {
      const receipt = { id: body.id, flag: null };
      expect(
        await Promise.all([
          driver.call(route, { params, body }),
          driver.call(route, { params, body }),
        ]),
      ).toEqual([receipt, receipt]);
      expect(
        await refusalOf(driver.attempt(route, { params, body: { ...body, ...change } })),
        route.path,
      ).toEqual([409, 'id_reused']);
    }
    await driver.call(sendLocations, {
      params: trip,
      body: { points: [{ at: now(), lat: 1, lng: 2 }] },
    });

    expect(await driver.call(getTrip, { params: trip })).toMatchObject({
      status: 'finished',
      deliveries: [
        {
          status: 'delivered',
          notes: [{ acceptanceStatus: 'pending', acceptanceMessage: 'unavailable' }],
        },
      ],
      stopTaps: [{ type: 'arrived' }],
      journeyEvents: [{}],
      expenses: [{ amount: '12.50', currency: 'BRL' }],
    });
    for (const route of [getTrip, listTrips, getProfile, listOccurrenceTypes]) {
      const reply = await driver.call(route, { params: trip });
      expect(v.parse(route.reply, reply)).toEqual(reply);
    }
  });

  test('gives media back byte for byte, under its one id', async () => {
    const { driver } = await open();
    const [id, bytes] = [randomUUID(), randomBytes(5000)];
    const [storageKey, again] = await Promise.all([
      driver.upload(bytes, id),
      driver.upload(bytes, id),
    ]);
    expect(again).toBe(storageKey);
    expect(
      await refusalOf(driver.attempt(uploadMedia, { form: uploadForm(randomBytes(9), id) })),
    ).toEqual([409, 'id_reused']);
    const stored = await driver.fetch(getMedia, { params: { storageKey } });
    expect(bytes.equals(Buffer.from(await stored.arrayBuffer()))).toBe(true);
  });

  test('gives each invoice its result, and the stub that was added last', async () => {
    const { driver, addTrip } = await open();
    const deliveries = [plannedStopWithInvoices(1, 3)];
    const trip = await addTrip({
      driverId: driver.id,
      stops: 1,
      ...(open === onRealServer ? { deliveries } : { invoices: 3 }),
    });
    const [first, second, third] = trip.deliveries[0].invoices.map(({ id }) => id);
    const [stubKey, storageKey] = await Promise.all(
      [1, 2].map(() => driver.upload(randomBytes(9))),
    );
    await driver.start(trip);
    const note = await driver.note(trip.deliveries[0], {
      outcome: 'partial',
      invoices: [
        { id: first, stubKey },
        { id: second, stubKey },
        { id: third, outcome: 'refused', occurrenceCode: '08' },
      ],
    });
    const body = {
      id: randomUUID(),
      kind: 'stub',
      storageKey,
      invoiceIds: [second],
      createdAt: now(),
    };
    await Promise.all([1, 2].map(() => driver.call(addToNote, { params: note, body })));
    expect((await driver.call(getTrip, { params: trip })).deliveries).toMatchObject([
      {
        notes: [{ additions: [{ ...body, authorId: driver.id }] }],
        invoices: [
          { outcome: 'delivered', occurrenceCode: null, stubKey },
          { outcome: 'delivered', stubKey: storageKey },
          { outcome: 'refused', occurrenceLabel: 'Wrong price', stubKey: null },
        ],
      },
    ]);
  });

  test('holds trips, notes and expenses to their rules', async () => {
    const { driver, trip, addTrip } = await withTrip();
    const [stop] = trip.deliveries;
    const send = (route, body, params = trip) => refusalOf(driver.attempt(route, { params, body }));
    expect(await send(createNote, noteBody(stop))).toEqual([409, 'trip_not_started']);
    await driver.start(trip);
    const second = await addTrip({ driverId: driver.id });
    expect(await send(startTrip, readingBody(1), second)).toEqual([409, 'active_trip_exists']);
    expect(await driver.note(second.deliveries[0])).toMatchObject({ flag: null });
    expect(await send(endTrip, readingBody(2), second)).toEqual([409, 'trip_not_started']);
    expect(await send(endTrip, readingBody(11_900))).toEqual([
      400,
      { odometer: 'odometer_below_start:12000' },
    ]);
    expect(await send(endTrip, readingBody(12_100))).toEqual([409, 'deliveries_pending']);
    expect(await send(createNote, noteBody(stop, { occurrenceCode: null }))).toEqual([
      400,
      { occurrenceCode: 'occurrence_required' },
    ]);
    expect(await send(createNote, noteBody(stop, { outcome: 'delivered' }))).toEqual([
      400,
      { signatureKey: 'proof_required' },
    ]);
    expect(await send(createNote, noteBody(stop, { outcome: 'partial' }))).toEqual([
      400,
      { items: 'shortfall_required' },
    ]);
    expect(
      await send(createExpense, expenseBody(trip, { category: 'fuel', litres: '0', odometer: 1 })),
    ).toEqual([400, { litres: 'litres_required' }]);
    expect(await send(createExpense, expenseBody(trip, { amount: '100000.01' }))).toEqual([
      400,
      { amount: 'amount_out_of_range' },
    ]);
  });

  test('keeps what arrives for a cancelled trip before it refuses, and still honours earlier answers', async () => {
    const { driver, trip, changeTrip } = await withTrip();
    await driver.start(trip);
    const early = { body: expenseBody(trip) };
    const receipt = await driver.call(createExpense, early);
    await changeTrip(trip, { status: 'cancelled' });
    const late = [
      [createNote, noteBody(trip.deliveries[0])],
      [createStopTap, stopTapBody(trip.deliveries[0])],
      [createJourneyEvent, journeyEventBody(trip)],
      [createExpense, expenseBody(trip)],
    ];
    for (const [route, body] of [...late, ...late])
      expect(await refusalOf(driver.attempt(route, { body }))).toEqual([409, 'trip_cancelled']);

    expect(await driver.call(createExpense, early)).toEqual(receipt);
    const flagged = { flag: 'after_cancellation' };
    expect(await driver.call(getTrip, { params: trip })).toMatchObject({
      deliveries: [{ status: 'pending', notes: [flagged] }, {}],
      stopTaps: [flagged],
      journeyEvents: [flagged],
      expenses: [{ flag: null }, flagged],
    });
  });

  test('tells the driver who lost a vehicle’s trip, and keeps their records', async () => {
    const { driver, addDriver, addTrip } = await open();
    const [rival, trip] = [await addDriver(), await addTrip({ driverId: null })];
    await rival.start(trip);
    expect(
      await refusalOf(driver.attempt(startTrip, { params: trip, body: readingBody(1) })),
    ).toEqual([409, 'trip_taken']);
    expect(await driver.note(trip.deliveries[0])).toMatchObject({ flag: 'after_reassignment' });
    expect(await driver.call(listTrips)).toEqual([]);
  });

  test('acknowledges a repeated chat message, stores it once, and delivers the Tower’s reply', async () => {
    const { url, driver, replyAsTower } = await open();
    await expect(connectSocket(url, { token: 'stale' })).rejects.toThrow('unauthorized');
    const socket = await connectSocket(url, driver);
    const heard = name =>
      socket.heard.filter(([event]) => event === name).map(([, payload]) => payload);
    const message = { id: randomUUID(), body: 'Arrived at dock' };
    socket.emit('chat:send', message).emit('chat:send', message);
    await expect.poll(() => heard('chat:ack')).toMatchObject([{ message }, { message }]);
    await replyAsTower(driver, 'Thanks');
    await expect.poll(() => heard('chat:message')).toMatchObject([{ body: 'Thanks', seq: 2 }]);
    expect(await driver.call(listChatMessages, { query: { since: '1' } })).toMatchObject({
      messages: [{ authorRole: 'tower' }],
      hasMore: false,
    });
  });
});
