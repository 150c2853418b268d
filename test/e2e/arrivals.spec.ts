import { updateSite } from '@haulnote/contract/customers/site.route';
import { getDeliveryProof } from '@haulnote/contract/proof/proof.route';
import { createCarrier } from '../support/carrier';
import { openPdf } from '../support/pdf';
import { minutesFromNow, zoneAtNoon } from '../support/points';
import { plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { onTheRoad, recordSigned } from './support/on-the-road';
import { openStop, stopRow } from './support/trip-page';

test('A driver goes to a stop with a window next and marks the arrival, and the Tower follows', async ({
  server,
  newPhone,
  newTower,
}) => {
  // A window across midnight shows its dates, and takes another line.
  const timeZone = zoneAtNoon();
  const carrier = await createCarrier(server, { timeZone });
  const phone = await newPhone({ timezoneId: timeZone });
  const tower = await newTower(carrier.admin);
  const urgent = {
    ...plannedStop(4),
    window: { from: minutesFromNow(-60), to: minutesFromNow(20) },
    instructions: 'Dock 4, by the side street. Ask for Marta at the gate and wear boots.',
  };
  urgent.invoices[0].remark = 'Order 7731. Keep the cheese cold.';
  const trip = await onTheRoad(carrier, phone, {
    deliveries: [...[1, 2, 3].map(plannedStop), urgent],
  });
  const [first, second] = trip.deliveries;
  const receivingHours = [{ days: [0, 1, 2, 3, 4, 5, 6], from: '00:00', to: '23:59' }];
  await carrier.admin.call(updateSite, {
    params: { id: second.siteId },
    body: { from: { receivingHours: [] }, to: { receivingHours } },
  });
  await carrier.driver.deliver(first, { arrivedAt: minutesFromNow(-160.2) });
  const proof = await openPdf(await carrier.admin.fetch(getDeliveryProof, { params: first }));
  expect(proof.text).toMatch(/Arrival, marked by the driver.*Departure.*2 h 40 min/);

  const card = phone.text('Next stop').locator('../..');
  await expect(card).toContainText('Receives 00:00–23:59');
  await tower.visit(`/trips/${trip.id}`);
  await expect(await openStop(tower, 'Customer 1')).toContainText('Time at the stop2 h 40 min');
  await expect(stopRow(tower, 'Customer 4')).toContainText('After its window');
  await inspectPage(tower, 'trip-expected');

  await phone.set({ isOffline: true });
  await phone.button('Arrived').click();
  await phone.button(/^Since/).click();
  await inspectPhoneScreen(phone, 'arrival-take-back');
  await phone.button('Take it back').click();
  await phone.button(/^4 Customer 4/).click();
  await inspectPhoneScreen(phone, 'stop-choose');
  await phone.button('Go here next').click();
  await expect(card).toContainText(/Customer 4.*Receives.*Dock 4.*Keep the cheese cold/);
  await phone.restart();
  await phone.openTrip(trip);
  await expect(card).toContainText('Customer 4');
  await inspectPhoneScreen(phone, 'next-stop-briefing');

  await phone.button('Arrived').click();
  await phone.set({ isOffline: false });
  await expect(await openStop(tower, 'Customer 4')).toContainText(
    /Arrival, marked by the driver.*so far/,
  );
  await expect(stopRow(tower, 'Customer 4')).toContainText('At the stop');
  await expect(await openStop(tower, 'Customer 2')).toContainText('Expected');
  await inspectPhoneScreen(phone, 'next-stop-arrived');
  await expect(phone.text('Customer 4').nth(1)).toBeInViewport({ ratio: 1 });

  await recordSigned(phone);
  await expect(card).toContainText('Customer 2');
  await recordSigned(phone);
  await expect(await openStop(tower, 'Customer 4')).toContainText(
    /Arrival, marked by the driver.*Departure/,
  );
  await expect(await openStop(tower, 'Customer 2')).toContainText(
    /Arrival, inferred from.*Departure/,
  );
});
