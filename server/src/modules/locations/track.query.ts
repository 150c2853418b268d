import type { ReplyOf } from '@haulnote/contract/core/route';
import type { getTripTrack } from '@haulnote/contract/locations/location.route';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';

export const loadTrack = async (
  db: Database,
  companyId: string,
  tripId: string,
): Promise<ReplyOf<typeof getTripTrack>> => {
  const [trip, points, position = null] = await Promise.all([
    db
      .selectFrom('trips')
      .select('driverId')
      .where(eb => eb.and({ companyId, id: tripId }))
      .executeTakeFirstOrThrow(notFound),
    db
      .selectFrom('locationPoints')
      .select(['driverId', 'at', 'lat', 'lng'])
      .where(eb => eb.and({ companyId, tripId }))
      .orderBy('at')
      .orderBy('phoneAt')
      .execute(),
    db
      .selectFrom('tripPositions')
      .select(['at', 'lat', 'lng'])
      .where(eb => eb.and({ companyId, tripId }))
      .executeTakeFirst(),
  ]);
  // A former driver's phone may go on reporting, and the line would zigzag between the two.
  const takeover = points.findIndex(({ driverId }) => driverId === trip.driverId);
  return {
    position,
    points: points
      .filter(
        ({ driverId }, index) => driverId === trip.driverId || takeover < 0 || index < takeover,
      )
      .map(({ driverId: _, ...point }) => point),
  };
};
