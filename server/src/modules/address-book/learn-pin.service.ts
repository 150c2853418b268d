import { metresBetween, NOWHERE, type Place, type Point } from '@haulnote/contract/core/place.util';
import { sql, type NotNull } from 'kysely';
import { compiledOnce } from '../../core/database/compiled-once';
import type { CompanyTransaction } from '../../core/transaction';

type Signing = Point & { tripId: string };

const SAME_SPOT_METRES = 200;
const RECENT_SIGNINGS = 9;

const isSameSpot = (a: Place, b: Place): boolean =>
  (metresBetween(a, b) ?? Infinity) <= SAME_SPOT_METRES;

/**
 * The most central signing, if most of the others lie around it and come from more than one trip.
 * One note alone proves nothing: its driver may have saved it far down the road.
 */
const agreedSpotOf = (signings: readonly Signing[]): Point | undefined => {
  const spreadOf = (spot: Point): number =>
    signings.reduce((sum, other) => sum + (metresBetween(spot, other) ?? 0), 0);
  return [...signings]
    .sort((a, b) => spreadOf(a) - spreadOf(b))
    .find(spot => {
      const near = signings.filter(other => isSameSpot(spot, other));
      return (
        near.length > signings.length / 2 && new Set(near.map(({ tripId }) => tripId)).size > 1
      );
    });
};

const loadLatestSignings = compiledOnce((db, { siteId }: { siteId: string }) =>
  db
    .selectFrom('deliveries')
    .innerJoin('deliveryNotes as note', 'note.deliveryId', 'deliveries.id')
    .leftJoin('planSettings', 'planSettings.companyId', 'deliveries.companyId')
    .select(['note.lat', 'note.lng', 'note.tripId', 'depotLat', 'depotLng'])
    .where('siteId', '=', siteId)
    .where('status', '<>', sql.lit('pending'))
    .where('note.flag', 'is', null)
    .where(sql<boolean>`note.outcome in ('delivered', 'partial')`)
    .where('note.lat', 'is not', null)
    .orderBy('plannedAt', 'desc')
    .limit(sql.lit(RECENT_SIGNINGS))
    .$narrowType<{ lat: NotNull; lng: NotNull }>(),
);

/** Where the site's latest deliveries were signed. Notes saved back at the depot do not count. */
const loadSignings = async ({ db }: CompanyTransaction, siteId: string): Promise<Signing[]> => {
  const notes = await loadLatestSignings(db, { siteId });
  return notes.filter(note => !isSameSpot(note, { lat: note.depotLat, lng: note.depotLng }));
};

/** Gives a site the pin that its standing notes agree on. One from an operator or a file is left alone. */
export const learnSitePin = async (tx: CompanyTransaction, id: string): Promise<void> => {
  // A driver's note never waits for an import that holds the site. The next note catches up.
  const site = await tx.db
    .selectFrom('sites')
    .select(['lat', 'lng'])
    .where('id', '=', id)
    .where(eb => eb('pinSource', 'is', null).or('pinSource', '=', 'learned'))
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!site) return;

  const spot = agreedSpotOf(await loadSignings(tx, id));
  const { lat, lng } = spot ?? NOWHERE;
  if (lat === site.lat && lng === site.lng) return;
  await tx.db
    .updateTable('sites')
    .set({ lat, lng, pinSource: spot ? 'learned' : null })
    .where('id', '=', id)
    .execute();
  tx.record({ type: 'site.pin_learned', subjectId: id });
};
