import { expect, test, vi } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { stopActions, withMoreRice } from '../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../test/support/suite';
import { noticesFeature } from '../notices/notices.feature';
import { selectTripNews } from '../store/notices.selector';
import { noticesSeen } from '../store/notices.slice';

const server = await serverForSuite();

const onTheRoad = async (stops: number) => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops });
  await carrier.driver.start(trip);
  const phone = await openHeadlessPhone(server.url, carrier.driver, [noticesFeature]);
  const news = () => selectTripNews(phone.state, trip.id);
  const markSeen = () =>
    phone.workspace.store.dispatch(
      noticesSeen({ tripId: trip.id, ids: news().flatMap(({ noticeIds }) => noticeIds) }),
    );
  return { ...carrier, office: stopActions(carrier.admin), trip, phone, news, markSeen };
};

test('news survives a restart without signal, and once seen does not return after a new sign-in', async () => {
  const { office, driver, trip, phone, news, markSeen } = await onTheRoad(1);
  const [stop] = trip.deliveries;
  await office.edit(stop, withMoreRice, 'The order grew');
  await phone.sync();
  phone.device.online.set(false);
  await phone.restart();
  expect(news()).toMatchObject([{ kind: 'edited', reasons: ['The order grew'] }]);

  markSeen();
  phone.device.online.set(true);
  await phone.session.signOut();
  await office.edit(stop, () => ({ instructions: 'Use the side door' }));
  await phone.signIn(driver);
  expect(news()).toMatchObject([
    { reasons: [], change: { difference: { fields: ['instructions'], changedInvoices: [] } } },
  ]);
});

test('an edit that is taken back before the driver sees it is no news', async () => {
  const { office, trip, phone, news } = await onTheRoad(1);
  for (const instructions of ['Use the side door', null])
    await office.edit(trip.deliveries[0], () => ({ instructions }));
  await phone.sync();
  expect(phone.trip(trip).notices).toHaveLength(2);
  expect(news()).toEqual([]);
});

test('behind another app, 14 moved stops are one notification, which goes once they are seen', async () => {
  const { office, trip, phone, markSeen } = await onTheRoad(15);
  const show = vi.spyOn(phone.device.notifications, 'show');
  const cancel = vi.spyOn(phone.device.notifications, 'cancel');
  phone.device.foreground.set(false);
  await office.move(trip.deliveries.slice(1), 'returned', 'Flooded road');
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(show.mock.calls).toMatchObject([
    [{ body: '14 stops taken off this trip\n“Flooded road”' }],
  ]);

  await office.add(trip, 99);
  await phone.sync();
  expect(show.mock.lastCall).toMatchObject([{ body: 'Changes to 15 stops' }]);
  cancel.mockClear();
  markSeen();
  expect(cancel.mock.calls).toEqual([[show.mock.lastCall[0].id]]);
});
