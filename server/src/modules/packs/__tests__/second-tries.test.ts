import { bringBackOf } from '@haulnote/contract/closing/bring-back.rule';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { findErpInvoices, withdrawErpInvoice } from '@haulnote/contract/erp/erp-invoice.route';
import { totalInvoices } from '@haulnote/contract/invoices/invoice.route';
import { getPackFile, offerPack } from '@haulnote/contract/packs/pack.route';
import { listStops } from '@haulnote/contract/planning/stop.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { drawStubs } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { officeActions, REASON } from '../../../../../test/support/office-actions';
import { makePack, occurrencesIn, unzip } from '../../../../../test/support/packs';
import { openPdf } from '../../../../../test/support/pdf';
import { plannedStop, plannedStopWithInvoices } from '../../../../../test/support/records';
import { stopActions, withMoreRice } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const WHOLE = { totalValue: '1250.50', weightKg: '52.5', volumes: 11 };

const weighedStop = () => ({
  ...plannedStop(1),
  invoices: [{ ...plannedStop(1).invoices[0], ...WHOLE }],
});

const onTheRoad = async (planned = weighedStop()) => {
  const carrier = await createCarrier(server);
  const { admin, driver, addTrip, readTrip } = carrier;
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'ERP' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  const trip = await addTrip({ deliveries: [planned] });
  await driver.start(trip);
  const closing = closingActions(admin, trip);
  return {
    ...carrier,
    trip,
    stop: trip.deliveries[0],
    closing,
    find: async number => (await erp.call(findErpInvoices, { query: { number } })).invoices[0],
    withdraw: params => erp.call(withdrawErpInvoice, { params }),
    totals: async () => (await admin.call(totalInvoices)).totals,
    offered: async () => (await admin.call(offerPack)).offer.count,
    pack: async () => {
      const response = await admin.fetch(getPackFile, { params: await makePack(admin) });
      return unzip(Buffer.from(await response.arrayBuffer()));
    },
    /** Closes the first trip, and sets out on a second with what came back. */
    goOutAgain: async () => {
      await driver.end(trip);
      await closing.receiveTheRest();
      await closing.send('1001', 'out_again');
      const second = await addTrip({ stops: 0 });
      const { id } = (await closing.line('1001')).nextStop;
      await stopActions(admin).move([{ id, tripId: null }], { tripId: second.id });
      await driver.start(second);
      return readTrip(second);
    },
  };
};

const afterPartial = async () => {
  const day = await onTheRoad();
  const [{ id, items }] = day.stop.invoices;
  await day.driver.deliver(day.stop, {
    outcome: 'partial',
    occurrenceCode: '35',
    items: [{ id: items[0].id, deliveredQuantity: '6' }],
    invoices: [{ id, stubKey: await day.driver.upload(await drawStubs(['1001'])) }],
  });
  return day;
};

const textOf = async (files, number) =>
  (await openPdf(new Response(files[`PDF/${number}.pdf`]))).text;

test('an invoice delivered in two parts counts once and whole, and each pack tells what is new', async () => {
  const { admin, driver, readTrip, find, totals, pack, offered, goOutAgain } = await afterPartial();
  const second = await goOutAgain();
  const whileOutAgain = await pack();
  expect(occurrencesIn(whileOutAgain)).toEqual(['1001 35 02']);
  const index = Object.values(await unzip(whileOutAgain['index.xlsx'])).join();
  expect(index).toMatch(/Partial.*Ana Conceição/s);
  expect(index).not.toContain('Pending');
  expect(await totals()).toEqual({ count: 1, ...WHOLE });

  await stopActions(admin).edit(second.deliveries[0], ({ invoices: [invoice] }) => ({
    invoices: [{ ...invoice, remark: 'The four boxes that were short' }],
  }));
  const [again] = (await readTrip(second)).deliveries;
  expect(again.invoices).toMatchObject([{ isPart: true, items: [{ quantity: '4' }] }]);
  await driver.deliver(again);
  expect(await totals()).toEqual({ count: 1, ...WHOLE });
  const { rows } = await admin.call(listStops);
  expect(rows.map(({ totalValue }) => totalValue).sort()).toEqual(['0.00', '1250.50']);
  expect(await find('1001')).toMatchObject({
    ...WHOLE,
    state: 'delivered',
    lacksStub: false,
    stubKey: expect.any(String),
  });

  const files = await pack();
  expect(occurrencesIn(files)).toEqual(['1001 24 00']);
  expect(await textOf(files, 1001)).toMatch(/1,250\.50 52\.5 kg.*4 CX 4 CX.*10 CX 6 CX/);
  expect(await offered()).toBe(0);
});

test('an invoice whose remainder is refused and sent back stays partly delivered', async () => {
  const { admin, driver, find, pack, goOutAgain } = await afterPartial();
  const second = await goOutAgain();
  await driver.note(second.deliveries[0]);
  await driver.end(second);
  await closingActions(admin, second).receiveTheRest();
  await closingActions(admin, second).send('1001', 'to_shipper');
  expect(await find('1001')).toMatchObject({ state: 'partial', returnedAt: expect.any(String) });
  expect(occurrencesIn(await pack())).toEqual(['1001 35 02', '1001 03 02', '1001 25 02']);
});

test('an invoice that grew while it was being delivered is worth both its stops', async () => {
  const { admin, driver, stop, totals } = await onTheRoad();
  const grown = { totalValue: '5000.00', weightKg: '252.5', volumes: 51 };
  await stopActions(admin).edit(stop, plan => ({
    invoices: [{ ...withMoreRice(plan).invoices[0], ...grown }],
  }));
  await driver.deliver(stop, { seenEditedAt: null });
  expect(await totals()).toEqual({ count: 1, ...grown });
});

test('an invoice that its shipper sends again after a return is told of in order', async () => {
  const { driver, trip, stop, closing, addTrip, find, pack } = await onTheRoad();
  await driver.note(stop);
  await driver.end(trip);
  await closing.receiveTheRest();
  await closing.send('1001', 'to_shipper');
  const second = await addTrip({ deliveries: [weighedStop()] });
  await driver.start(second);
  await driver.note(second.deliveries[0], { occurrenceCode: '04' });
  expect((await find('1001')).state).toBe('refused');
  expect(occurrencesIn(await pack())).toEqual(['1001 03 01', '1001 25 01', '1001 04 01']);
});

test('withdrawing a redelivery is safe to repeat', async () => {
  const { driver, stop, find, withdraw, goOutAgain } = await onTheRoad();
  await driver.note(stop);
  await expect(withdraw(stop.invoices[0])).rejects.toThrow('invoice_resolved');
  await goOutAgain();
  await withdraw(stop.invoices[0]);
  await withdraw(stop.invoices[0]);
  expect((await find('1001')).state).toBe('refused');
});

test('an invoice withdrawn from a stop on the road comes back, and its shipper is told', async () => {
  const day = await onTheRoad(plannedStopWithInvoices(1, 2));
  const { driver, trip, stop, closing } = day;
  await day.withdraw(stop.invoices[1]);
  await driver.deliver(stop);
  await driver.end(trip);
  const lines = await closing.lines();
  expect(lines).toMatchObject([{ cause: 'taken_off', invoice: { number: '2001' } }]);
  expect(lines).toMatchObject(bringBackOf(await driver.call(getTrip, { params: trip })));
  expect(await closing.isListedAs('not_checked_in')).toBe(true);

  await closing.receiveTheRest();
  await closing.send('2001', 'out_again');
  expect((await day.find('2001')).state).toBe('pending');
  await closing.send('2001', 'to_shipper');
  expect(await closing.isListedAs('not_checked_in')).toBe(false);
  const files = await day.pack();
  expect(occurrencesIn(files)).toEqual(['1001 01 00', '2001 25 01']);
  expect(await textOf(files, 2001)).toContain('Sent back to the shipper on');
  expect(await day.offered()).toBe(0);
});

test('an invoice that an operator edits off a stop on the road is expected back, unless it was moved or misnamed', async () => {
  const { admin, driver, trip, stop } = await onTheRoad(plannedStopWithInvoices(1, 4));
  const office = stopActions(admin);
  const other = await office.add(trip, 9);
  const [, , moved] = plannedStopWithInvoices(1, 4).invoices;
  await office.edit(stop, ({ invoices }) => ({ invoices: [invoices[0], invoices[3]] }));
  await office.edit(other, ({ invoices }) => ({
    invoices: [...invoices, { ...moved, id: stop.invoices[2].id }],
  }));
  await office.edit(stop, ({ invoices: [first, misnamed] }) => ({
    invoices: [first, { ...misnamed, number: '4010', accessKey: '' }],
  }));
  expect(bringBackOf(await driver.call(getTrip, { params: trip }))).toMatchObject([
    { cause: 'taken_off', invoice: { number: '2001' } },
  ]);
});

test('a withdrawn invoice that an offline driver delivered is not expected back', async () => {
  const day = await onTheRoad(plannedStopWithInvoices(1, 2));
  await day.withdraw(day.stop.invoices[1]);
  await day.driver.deliver(day.stop, { seenEditedAt: null });
  await day.driver.end(day.trip);
  expect(await day.closing.lines()).toEqual([]);
  expect(await day.closing.isListedAs('not_checked_in')).toBe(false);
  await expect(day.withdraw(day.stop.invoices[1])).rejects.toThrow('invoice_resolved');
  expect(await day.offered()).toBe(2);
});

test('the driver’s own proof follows the office’s into the next pack, once it is made to stand', async () => {
  const { admin, driver, trip, stop, pack, offered } = await onTheRoad();
  const office = officeActions(admin.call);
  await office.record(stop);
  await office.end(trip, 12_080);
  const entered = await textOf(await pack(), 1001);
  expect(entered).toMatch(/Entered by the office/);
  expect(entered).not.toContain(REASON);

  const note = await driver.deliver(stop);
  expect(await offered()).toBe(0);
  await office.prefer(stop, note);
  const files = await pack();
  expect(occurrencesIn(files)).toEqual([]);
  const signed = await textOf(files, 1001);
  expect(signed).toContain('Ana Conceição');
  expect(signed).not.toContain('Seu Jorge');
});

test('a result that is corrected and then restored is told each time', async () => {
  const { admin, driver, stop, pack } = await onTheRoad();
  const told = [];
  for (const record of [driver.deliver, driver.note, driver.deliver]) {
    const note = await record(stop);
    told.push(...occurrencesIn(await pack()));
    await stopActions(admin).reopen(stop, note, 'Wrong result');
  }
  expect(told).toEqual(['1001 01 00', '1001 03 01', '1001 01 00']);
});
