import { randomUUID } from 'node:crypto';
import { bringBackOf } from '@haulnote/contract/closing/bring-back.rule';
import { checkIn, decideReturns, getClosing } from '@haulnote/contract/closing/closing.route';
import { isLineClosed } from '@haulnote/contract/closing/closing.rule';
import { handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { listStopsToPlan } from '@haulnote/contract/planner/planner.route';
import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { getStop } from '@haulnote/contract/planning/stop.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { now, plannedStop, plannedStopWithInvoices } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async (deliveries, settings = {}) => {
  const carrier = await createCarrier(server, settings);
  const { admin, driver, companyId } = carrier;
  const trip = await carrier.addTrip({ deliveries });
  await driver.start(trip);
  const closing = closingActions(admin, trip);
  return {
    ...carrier,
    trip,
    closing,
    office: stopActions(admin),
    handBack: async stop => {
      await driver.note(stop, { outcome: 'attempted', occurrenceCode: '46' });
      await driver.call(handBackDelivery, {
        params: stop,
        body: { id: randomUUID(), tripId: stop.tripId, at: now() },
      });
    },
    /** The goods on each stop that waits to be planned. */
    waiting: async () => {
      const ids = await server.services.db
        .selectFrom('deliveries')
        .select('id')
        .where('companyId', '=', companyId)
        .where('returnedAt', 'is not', null)
        .where('returnReason', 'is distinct from', 'dropped')
        .orderBy('entry')
        .execute();
      const stops = await Promise.all(ids.map(params => admin.call(getStop, { params })));
      return stops.map(({ invoices }) =>
        invoices.map(
          ({ number, items }) => `${number}: ${items.map(item => item.quantity).join(' ')}`,
        ),
      );
    },
    /** The list's SQL and the screen's rule must agree. */
    expectCheckedIn: async isDone => {
      expect((await closing.lines()).every(isLineClosed)).toBe(isDone);
      expect(await closing.isListedAs('not_checked_in')).toBe(!isDone);
    },
  };
};

const afterRefusal = async (stop = plannedStop(1)) => {
  const day = await onTheRoad([stop]);
  const note = await day.driver.note(day.trip.deliveries[0]);
  await day.driver.end(day.trip);
  return { ...day, note };
};

test('a plain trip needs no closing', async () => {
  const { driver, trip, closing, expectCheckedIn } = await onTheRoad([plannedStop(1)]);
  await driver.deliver(trip.deliveries[0]);
  await driver.end(trip);
  expect(await closing.lines()).toEqual([]);
  await expectCheckedIn(true);
  expect(await closing.isListedAs('not_settled')).toBe(false);
});

test('the office expects what the phone lists, and checks it all in at once when the trip has ended', async () => {
  const day = await onTheRoad([1, 2, 3, 4, 5].map(plannedStop), { requiresStubs: true });
  const { driver, trip, closing, office } = day;
  const [refused, short, delivered, handedBack, dropped] = trip.deliveries;
  const items = [{ id: short.invoices[0].items[0].id, deliveredQuantity: '6' }];
  await driver.note(refused);
  await driver.deliver(short, { outcome: 'partial', occurrenceCode: '35', items });
  await driver.deliver(delivered);
  await day.handBack(handedBack);
  const neverLoaded = { id: (await office.add(trip, 6)).id, tripId: trip.id };
  await office.move([dropped, neverLoaded], 'dropped');
  await expect(closing.receiveTheRest()).rejects.toThrow('trip_not_ended');
  await driver.end(trip);

  const lines = await closing.lines();
  expect(lines.map(({ invoice, cause, kind }) => `${invoice.number} ${cause ?? kind}`)).toEqual([
    '1001 refused',
    '1002 partial',
    '1002 stub',
    '1003 stub',
    '1004 handed_back',
    '1005 taken_off',
  ]);
  expect(lines).toMatchObject(bringBackOf(await driver.call(getTrip, { params: trip })));
  await day.expectCheckedIn(false);

  await closing.receiveTheRest();
  expect((await driver.call(getTrip, { params: trip })).checkedIn).toEqual(
    lines.map(({ key }) => key),
  );
  await closing.send('1001', 'to_shipper');
  await closing.send('1002', 'out_again');
  await day.expectCheckedIn(false);
  await closing.send('1005', 'out_again');
  await day.expectCheckedIn(true);
  expect(await day.waiting()).toEqual([['1004: 10 2.5'], ['1005: 10 2.5'], ['1002: 4']]);
  expect((await day.admin.call(listStopsToPlan, { query: {} })).stops).toMatchObject([
    { invoiceNumbers: ['1004'], isRedelivery: false },
    { invoiceNumbers: ['1005'], isRedelivery: false },
    { invoiceNumbers: ['1002'], isRedelivery: true },
  ]);
  const again = await day.admin.call(getStop, { params: (await closing.line('1002')).nextStop });
  expect(again.invoices[0].id).toBe(short.invoices[0].id);
  expect((await day.deviations()).filter(({ context }) => context.counts)).toEqual([]);

  await closing.receive('1003', ['0'], 'stub');
  expect((await day.deviations()).at(-1)).toMatchObject({
    kind: 'stub_not_returned',
    deliveryId: delivered.id,
  });
  expect((await driver.call(getTrip, { params: trip })).checkedIn).toHaveLength(5);
});

test('a count that differs is a deviation, and correcting it mends the deviation and the waiting stop', async () => {
  const { closing, waiting, deviations, expectCheckedIn } = await afterRefusal();
  const open = async () =>
    (await deviations()).filter(({ kind, closedAt }) => kind === 'goods_difference' && !closedAt);

  await closing.receive('1001', ['8', '2.5']);
  await closing.send('1001', 'out_again');
  expect(await waiting()).toEqual([['1001: 8 2.5']]);
  expect(await open()).toMatchObject([
    {
      context: {
        invoiceNumber: '1001',
        counts: [{ description: 'Rice 5 kg', expected: '10', received: '8' }],
      },
    },
  ]);

  await closing.receive('1001', ['10', '2.5']);
  expect(await waiting()).toEqual([['1001: 10 2.5']]);
  expect(await open()).toEqual([]);

  await closing.receive('1001', ['0', '0']);
  expect(await waiting()).toEqual([]);
  expect(await open()).toHaveLength(1);
  expect((await closing.line('1001')).checkIns.map(({ received }) => received[0])).toEqual([
    '8',
    '10',
    '0',
  ]);
  await expect(closing.send('1001', 'out_again')).rejects.toThrow('closing_changed');
  await expectCheckedIn(true);
});

test('a decision can be changed until the goods leave again, and keeps its history', async () => {
  const day = await afterRefusal(plannedStopWithInvoices(1, 2));
  const { closing, waiting, office, trip } = day;
  await closing.receiveTheRest();
  await closing.send('1001', 'out_again');
  await closing.send('2001', 'out_again');
  expect(await waiting()).toEqual([['1001: 10 2.5', '2001: 10 2.5']]);
  await closing.send('1001', 'to_shipper');
  expect(await waiting()).toEqual([['2001: 10 2.5']]);
  await closing.send('1001', null);
  await day.expectCheckedIn(false);
  expect((await closing.line('1001')).decisions).toMatchObject(
    ['out_again', 'to_shipper', null].map(destination => ({
      destination,
      authorName: 'Olívia Ramos',
    })),
  );
  await expect(office.reopen(trip.deliveries[0], day.note, 'Wrong stop')).rejects.toThrow(
    'return_decided',
  );

  const next = await day.addTrip({ stops: 0 });
  await office.move([{ id: (await closing.line('2001')).nextStop.id, tripId: null }], {
    tripId: next.id,
  });
  await day.driver.start(next);
  expect((await closing.line('2001')).nextStop).toMatchObject({
    tripCode: next.code,
    hasLeft: true,
  });
  await expect(closing.send('2001', 'to_shipper')).rejects.toThrow('closing_changed');
});

test('a repeat sends an invoice out once, and a count made on an older view is refused', async () => {
  const { admin, trip: params, closing, waiting } = await afterRefusal();
  const lines = [{ key: (await closing.line('1001')).key, from: null }];
  const count = to => admin.attempt(checkIn, { params, body: { lines: [{ ...lines[0], to }] } });
  expect((await count(['10'])).status).toBe(409);
  const answers = await Promise.all([count(['10', '2.5']), count(['10', '2.5'])]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect((await count(['9', '2.5'])).body.code).toBe('closing_changed');

  const send = () => admin.attempt(decideReturns, { params, body: { lines, to: 'out_again' } });
  await Promise.all([send(), send()]);
  expect((await send()).status).toBe(200);
  expect(await waiting()).toEqual([['1001: 10 2.5']]);
  expect(await closing.line('1001')).toMatchObject({ checkIns: [{}], decisions: [{}] });
});

test('an invoice that is planned anew is out again, until that stop is dropped', async () => {
  const { closing, addTrip, office, expectCheckedIn } = await afterRefusal();
  await closing.receiveTheRest();
  const next = await addTrip({ stops: 1 });
  expect(await closing.line('1001')).toMatchObject({
    destination: 'out_again',
    nextStop: { tripCode: next.code },
  });
  await expectCheckedIn(true);
  // A change to the trip takes it off the list for good, so only the drop can put it back.
  await closing.advance({ id: next.driverId }, '5');
  await office.move(next.deliveries, 'dropped');
  await expectCheckedIn(false);
});

test('a cancelled trip brings back its load, less what a late note delivered', async () => {
  const day = await onTheRoad([plannedStopWithInvoices(1, 2), plannedStop(2)]);
  const { trip, closing, waiting } = day;
  await day.admin.call(cancelCompanyTrip, { params: trip, body: {} });
  await expect(day.driver.deliver(trip.deliveries[1])).rejects.toThrow('trip_cancelled');
  expect(await closing.lines()).toMatchObject(
    ['1001', '2001'].map(number => ({
      invoice: { number },
      cause: 'cancelled',
      destination: 'out_again',
    })),
  );
  await day.expectCheckedIn(false);
  await closing.receiveTheRest();
  await day.expectCheckedIn(true);

  await closing.send('1001', 'to_shipper');
  expect(await waiting()).toEqual([['2001: 10 2.5'], ['1002: 10 2.5']]);
  await closing.send('2001', 'to_shipper');
  expect(await waiting()).toEqual([['1002: 10 2.5']]);
  await closing.send('2001', 'out_again');
  await closing.send('1001', 'out_again');
  expect(await waiting()).toEqual([['2001: 10 2.5', '1001: 10 2.5'], ['1002: 10 2.5']]);
  await day.expectCheckedIn(true);
});

test('a stop that is handed back twice is decided on its second trip, and the first stays closed', async () => {
  const day = await onTheRoad([plannedStop(1)]);
  const { trip, driver, closing } = day;
  const [stop] = trip.deliveries;
  await day.handBack(stop);
  await driver.end(trip);
  await closing.receiveTheRest();

  const second = await day.addTrip({ stops: 0 });
  await day.office.move([{ id: stop.id, tripId: null }], { tripId: second.id });
  await driver.start(second);
  await day.handBack({ ...stop, tripId: second.id });
  await driver.end(second);
  await expect(closing.send('1001', 'to_shipper')).rejects.toThrow('closing_changed');
  await closingActions(day.admin, second).send('1001', 'to_shipper');
  expect(await day.waiting()).toEqual([]);
  await day.expectCheckedIn(true);
});

const causesOf = async ({ lines }) =>
  (await lines()).map(({ invoice, cause }) => `${invoice.number} ${cause}`.trim());

test('an invoice that is swapped for other goods is expected back, and a corrected number is not', async () => {
  const { trip, office, closing } = await onTheRoad([plannedStopWithInvoices(1, 4)]);
  await office.edit(trip.deliveries[0], ({ invoices: [misnumbered, , , keyless] }) => ({
    invoices: [
      { ...misnumbered, number: '1010' },
      { ...plannedStop(7).invoices[0], id: null },
      { ...keyless, number: '55', accessKey: '', totalValue: '80.00', items: [] },
    ],
  }));
  expect(await causesOf(closing)).toEqual(['2001 taken_off', '3001 taken_off', '4001 taken_off']);
});

test('a stop that is moved to a later trip is expected back, unless it changed trucks before any count', async () => {
  const day = await onTheRoad([1, 2].map(plannedStop));
  const { driver, trip, office, closing } = day;
  const next = await day.addTrip({ stops: 0 });
  await office.move(trip.deliveries, { tripId: next.id });
  await driver.end(trip);
  expect(await causesOf(closing)).toEqual(['1001 moved', '1002 moved']);
  await closing.receive('1001', ['9', '2.5']);
  await day.expectCheckedIn(false);
  expect((await day.readTrip(next)).deliveries[0].invoices[0].items[0].quantity).toBe('9');

  await driver.start(next);
  expect(await causesOf(closing)).toEqual(['1001 moved']);
  await day.expectCheckedIn(true);
});

test('a stop that was taken off and put back is in the load of a trip that is then cancelled', async () => {
  const { admin, trip, office, closing } = await onTheRoad([plannedStop(1)]);
  await office.move(trip.deliveries, 'returned');
  await office.move([{ id: trip.deliveries[0].id, tripId: null }], { tripId: trip.id });
  await admin.call(cancelCompanyTrip, { params: trip, body: {} });
  expect(await causesOf(closing)).toEqual(['1001 cancelled']);
});

test('the goods of stops without invoices come back, and go out again or back like any others', async () => {
  const day = await onTheRoad([1, 2, 3].map(n => ({ ...plannedStop(n), invoices: [] })));
  const { admin, driver, trip, closing } = day;
  const [refused, handedBack, delivered] = trip.deliveries;
  const sendAll = async to => {
    const lines = (await closing.lines()).map(({ key, destination }) => ({
      key,
      from: destination,
    }));
    await admin.call(decideReturns, { params: trip, body: { lines, to } });
  };
  await driver.note(refused);
  await day.handBack(handedBack);
  await driver.deliver(delivered);
  await driver.end(trip);
  expect(await causesOf(closing)).toEqual(['refused', 'handed_back']);
  expect(await closing.lines()).toMatchObject(
    bringBackOf(await driver.call(getTrip, { params: trip })),
  );

  await closing.receiveTheRest();
  await day.expectCheckedIn(false);
  for (const to of ['out_again', 'to_shipper', 'out_again']) {
    await sendAll(to);
    await day.expectCheckedIn(true);
    expect(await day.waiting()).toEqual(to === 'out_again' ? [[], []] : []);
  }
});

test('only a trip that ended before closings were kept is closed on paper', async () => {
  const { admin, driver, trip } = await onTheRoad([plannedStop(1)]);
  const isClosedOnPaper = async () =>
    (await admin.call(getClosing, { params: trip })).isClosedOnPaper;
  await driver.note(trip.deliveries[0]);
  expect(await isClosedOnPaper()).toBe(false);
  await driver.end(trip);
  expect(await isClosedOnPaper()).toBe(false);

  await server.services.db.deleteFrom('unclosedTrips').where('tripId', '=', trip.id).execute();
  expect(await isClosedOnPaper()).toBe(true);
});
