import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { lateNoteOf, needsVisit } from '@haulnote/contract/deliveries/delivery.rule';
import { getDeviation } from '@haulnote/contract/deviations/deviation.route';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { getErpTrip } from '@haulnote/contract/erp/erp.route';
import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import {
  editStop,
  exportStops,
  getStop,
  listStops,
  makeNoteStand,
  moveStops,
  reopenStop,
} from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { search } from '@haulnote/contract/search/search.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { drawSignature } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { noteBody, plannedStop } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const REASON = 'The customer confirmed it by phone';

/** Davi has delivered 7 of the first stop's 10 boxes with no signal. Bia is on another trip. */
const whileOffline = async () => {
  const carrier = await createCarrier(server);
  const { admin, driver } = carrier;
  const trip = await carrier.addTrip();
  const [stop] = trip.deliveries;
  const bia = await carrier.addDriver({ name: 'Bia Lopes' });
  const otherTrip = await carrier.addTrip({ driverId: bia.id, deliveries: [plannedStop(9)] });
  await driver.start(trip);
  const note = noteBody(stop, {
    tripId: trip.id,
    seenEditedAt: null,
    outcome: 'partial',
    receiverName: 'Ana Conceição',
    items: [{ id: stop.invoices[0].items[0].id, deliveredQuantity: '7' }],
  });
  const read = () => admin.call(getStop, { params: stop });
  return {
    ...carrier,
    trip,
    stop,
    bia,
    otherTrip,
    note,
    read,
    sync: (body = note) => driver.attempt(createNote, { body }),
    move: async (to, seen = {}) =>
      admin.attempt(moveStops, {
        body: { stops: [{ id: stop.id, tripId: (await read()).tripId, ...seen }], to },
      }),
    makeStand: (noteId = note.id) =>
      admin.attempt(makeNoteStand, { params: stop, body: { noteId, reason: REASON } }),
    listed: async query =>
      (await admin.call(listStops, { query })).rows.find(({ id }) => id === stop.id),
  };
};

const TAKINGS = [
  [
    'the trip is cancelled',
    'after_cancellation',
    ({ admin, trip }) => admin.call(cancelCompanyTrip, { params: trip, body: {} }),
  ],
  [
    'the trip is reassigned',
    'after_reassignment',
    ({ changeTrip, trip, bia }) => changeTrip(trip, { driverId: bia.id }),
  ],
  ['the stop is taken off', 'after_removal', ({ move }) => move('returned')],
  ['the stop is dropped', 'after_removal', ({ move }) => move('dropped')],
  [
    'the stop goes to another trip',
    'after_removal',
    ({ move, otherTrip }) => move({ tripId: otherTrip.id }),
  ],
  [
    'the trip finishes without the stop',
    'after_removal',
    async ({ move, driver, trip }) => {
      await move('returned');
      await driver.note(trip.deliveries[1]);
      await driver.end(trip);
    },
  ],
];

test.each(TAKINGS)(
  'when %s, a late note shows with its stop, can be made to stand, and reopened',
  async (_, flag, take) => {
    const road = await whileOffline();
    const { admin, trip, stop, note, read, listed } = road;
    await take(road);
    await road.sync();

    const summary = {
      status: 'pending',
      lateNoteId: note.id,
      lateOutcome: 'partial',
      receiverName: 'Ana Conceição',
    };
    expect(await listed({})).toMatchObject(summary);
    expect((await admin.call(search, { query: { q: '1001' } })).stops).toMatchObject([summary]);
    const csv = await (await admin.fetch(exportStops, { query: { format: 'csv' } })).text();
    expect(csv).toMatch(/1001.*Late note · Partial.*Ana Conceição/);

    expect(await Promise.all([road.makeStand(), road.makeStand()])).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
    expect(await read()).toMatchObject({
      status: 'partial',
      tripId: trip.id,
      returnReason: null,
      invoices: [
        { outcome: 'partial', items: [{ deliveredQuantity: '7' }, { deliveredQuantity: '2.5' }] },
      ],
      notes: [
        {
          flag: null,
          madeToStand: { authorName: 'Olívia Ramos', reason: REASON, formerFlag: flag },
        },
      ],
    });
    expect(await listed({ status: 'partial' })).toMatchObject({
      lateNoteId: null,
      driverName: 'Davi Moreira',
    });
    expect(await listed({ status: 'returned' })).toBeUndefined();
    expect((await road.deviations()).filter(({ kind }) => kind === flag)).toMatchObject([
      { closedBy: admin.id, closingComment: REASON },
    ]);
    expect(
      (await road.auditOf(stop)).filter(({ action }) => action === 'stop.made_to_stand'),
    ).toHaveLength(1);

    await admin.call(reopenStop, { params: stop, body: { noteId: note.id } });
    expect(await listed({})).toMatchObject({
      status: 'pending',
      lateNoteId: null,
      receiverName: null,
    });
    expect(await road.makeStand()).toMatchObject({ status: 409, body: { code: 'stop_changed' } });
  },
);

test('a stop is planned only by someone who saw its late note, which its next driver and the ERP get too', async () => {
  const { admin, bia, otherTrip, stop, note, move, sync, read } = await whileOffline();
  await move('returned');
  await sync();
  const to = { tripId: otherTrip.id };
  expect(await move(to)).toMatchObject({ status: 409, body: { code: 'late_note_unseen' } });
  expect(await read()).toMatchObject({ tripId: null });

  expect(await move(to, { lateNoteId: note.id })).toMatchObject({ status: 200 });
  await bia.start(otherTrip);
  await bia.note(otherTrip.deliveries[0]);
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'ERP' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  for (const { deliveries } of [
    await bia.call(getTrip, { params: otherTrip }),
    await erp.call(getErpTrip, { params: otherTrip }),
  ]) {
    expect(lateNoteOf(deliveries.find(({ id }) => id === stop.id))).toMatchObject({
      id: note.id,
      items: note.items,
    });
    expect(deliveries.find(needsVisit)).toBeUndefined();
  }
});

test.each(['before', 'after', 'together with'])(
  'one note stands when the new driver’s own comes %s the decision',
  async order => {
    const { bia, otherTrip, stop, note, move, sync, read, makeStand } = await whileOffline();
    await move({ tripId: otherTrip.id });
    await bia.start(otherTrip);
    await sync();

    const own = noteBody(stop);
    const record = () => bia.call(createNote, { body: own });
    if (order === 'before') await record();
    if (order === 'after') await makeStand();
    const [decision, receipt] = await Promise.all([makeStand(), record()]);

    const hasOfficeWon = order === 'together with' ? decision.status === 200 : order === 'after';
    const { notes, status } = await read();
    expect(notes).toHaveLength(2);
    expect([
      decision.body.code,
      receipt.flag,
      status,
      notes.filter(({ flag }) => !flag).map(({ id }) => id),
    ]).toEqual(
      hasOfficeWon
        ? [undefined, 'after_removal', 'partial', [note.id]]
        : ['stop_resolved', null, 'refused', [own.id]],
    );
  },
);

test('a late note’s deviation names what was signed, and what the office added stays to be planned', async () => {
  const { admin, trip, stop, sync, read, makeStand, deviations } = await whileOffline();
  await admin.call(cancelCompanyTrip, { params: trip, body: {} });
  const { customer, invoices } = planOfStop(stop);
  const to = {
    customer: plannedStop(7).customer,
    invoices: [...invoices, ...plannedStop(7).invoices],
  };
  await admin.call(editStop, { params: stop, body: { from: { customer, invoices }, to } });
  await sync();

  const late = (await deviations()).find(({ kind }) => kind === 'after_cancellation');
  expect(await admin.call(getDeviation, { params: late })).toMatchObject({
    customerName: 'Customer 1',
    delivery: { notes: [{ revision: { invoices: [{ number: '1001' }] } }] },
  });

  await makeStand();
  expect(await read()).toMatchObject({
    customer: { name: 'Customer 1' },
    invoices: [{ number: '1001' }],
  });
  const { rows } = await admin.call(listStops, { query: { status: 'returned' } });
  expect(rows.flatMap(({ invoiceNumbers }) => invoiceNumbers).sort()).toEqual(['1002', '1007']);
});

test('a late attempt neither holds up a move nor can be made to stand', async () => {
  const { otherTrip, note, move, sync, makeStand } = await whileOffline();
  await move('returned');
  await sync({ ...note, outcome: 'attempted', occurrenceCode: '21', items: [] });

  expect(await makeStand()).toMatchObject({ status: 409, body: { code: 'stop_changed' } });
  expect(await move({ tripId: otherTrip.id })).toMatchObject({ status: 200 });
});

test.each(TAKINGS)('when %s, a wrong late note can be set aside', async (_, __, take) => {
  const road = await whileOffline();
  const { admin, stop, note, read, listed } = road;
  await take(road);
  await road.sync();
  const { tripId, returnReason } = await read();
  await admin.call(reopenStop, { params: stop, body: { noteId: note.id, reason: 'Wrong shop' } });

  expect(await read()).toMatchObject({
    status: 'pending',
    tripId,
    returnReason,
    notes: [{ flag: 'reopened' }],
  });
  expect(await listed({})).toMatchObject({ lateNoteId: null, receiverName: null });
  expect(await road.deviations()).toContainEqual(
    expect.objectContaining({ subjectId: note.id, closingComment: 'Wrong shop' }),
  );
  await road.makeStand();
  await road.sync();
  expect(await read()).toMatchObject({ status: 'pending', notes: [{ flag: 'reopened' }] });
});

test('a driver who never heard that a late note was set aside can still end the trip', async () => {
  const { admin, move, otherTrip: trip, stop, note, bia, sync, read } = await whileOffline();
  await move({ tripId: trip.id });
  await sync();
  await bia.start(trip);
  await bia.note(trip.deliveries[0]);
  await admin.call(reopenStop, { params: stop, body: { noteId: note.id, reason: 'Wrong shop' } });
  expect((await bia.call(getTrip, { params: trip })).notices.at(-1)).toMatchObject({
    kind: 'reopened',
    reason: 'Wrong shop',
  });
  await bia.end(trip, { knownDeliveryIds: [trip.deliveries[0].id, stop.id] });
  expect(await read()).toMatchObject({ tripId: null, returnReason: 'reopened' });
});

test('a stop that was dropped and typed anew is not delivered twice once its note stands', async () => {
  const { admin, otherTrip, move, sync, note, makeStand, driver } = await whileOffline();
  await move('dropped');
  const retyped = await stopActions(admin).add(otherTrip, 1);
  const signatureKey = await driver.upload(await drawSignature(1));
  await sync({ ...note, outcome: 'delivered', occurrenceCode: null, items: [], signatureKey });
  await makeStand();
  expect(await admin.call(getStop, { params: retyped })).toMatchObject({ returnReason: 'dropped' });
});
