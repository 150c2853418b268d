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

const selectLearningSite = ({ db }: CompanyTransaction, id: string) =>
  db
    .selectFrom('sites')
    .select(['lat', 'lng'])
    .where('id', '=', id)
    .where(eb => eb('pinSource', 'is', null).or('pinSource', '=', 'learned'));

/** The pin that a site's standing notes agree on, if it is news. One from an operator or a file is left alone. */
export const findPinToLearn = async (
  tx: CompanyTransaction,
  id: string,
): Promise<Place | undefined> => {
  const site = await selectLearningSite(tx, id).executeTakeFirst();
  if (!site) return undefined;
  const { lat, lng } = agreedSpotOf(await loadSignings(tx, id)) ?? NOWHERE;
  return lat === site.lat && lng === site.lng ? undefined : { lat, lng };
};

/** It locks the site, which a plan does after its invoices. So write the stop's invoices first. */
export const learnSitePin = async (
  tx: CompanyTransaction,
  id: string,
  pin: Place,
): Promise<void> => {
  // A driver's note never waits for an import that holds the site. The next note catches up.
  if (!(await selectLearningSite(tx, id).forNoKeyUpdate().skipLocked().executeTakeFirst())) return;
  await tx.db
    .updateTable('sites')
    .set({ ...pin, pinSource: pin.lat === null ? null : 'learned' })
    .where('id', '=', id)
    .execute();
  tx.record({ type: 'site.pin_learned', subjectId: id });
};
