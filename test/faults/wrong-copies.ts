import { isDeepStrictEqual } from 'node:util';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { ownPartOf } from '../support/trip-copies';

/** Names each trip that the phone merged, or read back from its disk, into something that the server never had. */
export const findWrongCopies = async ({ api, store, sync, trips }) => {
  await trips.recallCurrent();
  await sync.pull();
  const wrong = [];
  for (const copy of Object.values(store.getState().trips)) {
    const fetchWhole = () => api.call(getTrip, { params: copy }).catch(() => null);
    const whole = await fetchWhole();
    if (!whole || isDeepStrictEqual(ownPartOf({ notices: [], ...copy }), ownPartOf(whole)))
      continue;
    // The outbox is still going out, so the trip may just have moved on.
    if ((await fetchWhole())?.asOf === copy.asOf)
      wrong.push(`trip ${copy.id}: the phone's copy differs from the server's`);
  }
  return wrong;
};
