import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { createCarrier } from '../../../../../test/support/carrier';
import { minutesFromNow, report, zoneAtNoon } from '../../../../../test/support/points';
import { plannedStop } from '../../../../../test/support/records';

export const minutesBetween = (from, to) =>
  Math.round((Date.parse(to) - Date.parse(from)) / 60_000);

export const windowOf = (from: number, to: number) => ({
  from: minutesFromNow(from),
  to: minutesFromNow(to),
});

/** At about noon, a trip that set out four hours ago. Its stops lie in a line, 5 km apart. */
export const onTheRoad = async (server, plans = [{}, {}, {}]) => {
  const carrier = await createCarrier(server, { timeZone: zoneAtNoon() });
  const { driver, admin } = carrier;
  const trip = await carrier.addTrip({
    deliveries: plans.map((plan, index) => ({
      ...plannedStop(index + 1),
      lat: -22.92 + 0.045 * (index + 1),
      lng: -42.82,
      ...plan,
    })),
  });
  await driver.start(trip, { at: minutesFromNow(-240) });

  return {
    ...carrier,
    trip,
    stops: trip.deliveries,
    seeAt: async ({ lat, lng }, minutes: number, fields = {}) => {
      const at = minutesFromNow(minutes);
      await report(driver, trip, { at, lat, lng, ...fields });
      return at;
    },
    situation: async () => (await admin.call(getTripSituation, { params: trip })).situation,
  };
};

export const DEPOT = { lat: -22.92, lng: -42.82 };
