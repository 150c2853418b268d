import { metresBetween, NOWHERE } from '@haulnote/contract/core/place.util';
import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { editStop, reopenStop } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { DEPOT, plannerOf, stopWeighing } from '../../../../../test/support/planner';
import { noteBody } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const DOOR = { lat: -22.93, lng: -42.8 };
const KERB = { lat: -22.9302, lng: -42.8001 };
const FAR_AWAY = { lat: -22.88, lng: -42.7 };

const stopIn = (n, addressParts, pin = NOWHERE) => stopWeighing(n, 10, { ...pin, addressParts });

test('a stop with no pin is placed by its postal code, district or town, and goes out with no pin', async () => {
  const carrier = await createCarrier(server);
  const planner = plannerOf(server, carrier);
  const marica = { city: 'Maricá', state: 'RJ' };
  const ids = await planner.addStops([
    stopIn(1, { ...marica, district: 'Jacaroá', postalCode: '24902-705' }, DOOR),
    stopIn(2, { ...marica, postalCode: '24902705' }),
    stopIn(3, { ...marica, district: 'JACAROA', postalCode: '24902999' }),
    stopIn(4, { city: 'Niterói', state: 'RJ', district: 'Jacaroá' }),
    stopIn(5, { municipalityCode: '3303302' }),
    stopIn(6, { city: 'Bom Jesus', state: 'RS' }),
    stopIn(7, { city: 'Bom Jesus' }),
    stopIn(8, null),
  ]);
  const places = (await planner.stops()).map(({ place }) => place);
  expect(places).toMatchObject([
    ...['pin', 'postal_code', 'district'].map(precision => ({ ...DOOR, precision })),
    ...Array(3).fill({ precision: 'town' }),
    null,
    null,
  ]);
  expect(metresBetween(places[3], { lat: -22.89, lng: -43.11 })).toBeLessThan(3000);
  expect(places[4]).toEqual(places[3]);
  expect(metresBetween(places[5], { lat: -28.67, lng: -50.43 })).toBeLessThan(3000);

  await planner.move([ids[3]], carrier.vehicle);
  const [trip] = (await planner.release(await planner.readRelease())).body.trips;
  const [stop] = (await carrier.readTrip(trip)).deliveries;
  expect(stop).toMatchObject(NOWHERE);
  await carrier.driver.start(trip);
  await carrier.driver.call(createNote, { body: noteBody(stop, FAR_AWAY) });
  expect(await carrier.deviations()).toMatchObject([{ kind: 'refused' }]);
});

const siteWithNoPin = async () => {
  const carrier = await createCarrier(server);
  const planner = plannerOf(server, carrier);
  let visits = 0;
  const nextStop = () => ({ ...stopIn(1, null), invoices: stopWeighing(++visits, 10).invoices });
  const [waitingId] = await planner.addStops([nextStop()]);
  const signAt = async place => {
    const trip = await carrier.addTrip({ deliveries: [nextStop()] });
    const [stop] = trip.deliveries;
    const items = [{ id: stop.invoices[0].items[0].id, deliveredQuantity: '7' }];
    const note = noteBody(stop, { ...place, outcome: 'partial', receiverName: 'Ana', items });
    await carrier.driver.start(trip);
    await carrier.driver.call(createNote, { body: note });
    await carrier.changeTrip(trip, { status: 'finished' });
    return note;
  };
  return { ...carrier, waitingId, signAt, place: async () => (await planner.stops())[0].place };
};

test('a site learns its pin from notes that agree, whatever was saved far away or at the depot', async () => {
  const { admin, signAt, place } = await siteWithNoPin();
  await admin.call(savePlanSettings, { body: { depot: DEPOT } });
  for (const spot of [FAR_AWAY, DEPOT, DEPOT, DOOR]) {
    await signAt(spot);
    expect(await place()).toBeNull();
  }
  const note = await signAt(KERB);
  expect(metresBetween(await place(), DOOR)).toBeLessThan(30);
  await admin.call(reopenStop, { params: { id: note.deliveryId }, body: { noteId: note.id } });
  expect(await place()).toBeNull();
});

test('notes never replace an operator’s pin', async () => {
  const { admin, waitingId, signAt, addTrip } = await siteWithNoPin();
  await admin.call(editStop, {
    params: { id: waitingId },
    body: { from: { pin: null }, to: { pin: FAR_AWAY } },
  });
  for (const spot of [DOOR, KERB]) await signAt(spot);
  const next = await addTrip({ deliveries: [{ ...stopIn(1, null), invoices: [] }] });
  expect(next.deliveries[0]).toMatchObject(FAR_AWAY);
});
