import { urlOf } from '@haulnote/contract/core/route';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { showTrackingPage, type TrackingLink } from '@haulnote/contract/tracking/tracking.route';
import { sql, type Selectable } from 'kysely';
import { digest } from '../../core/access/secrets';
import type { Database } from '../../core/database/database';
import type { TrackingLinksTable } from '../../core/database/tables';
import type { Services } from '../../core/module';
import { newLinkToken } from '../messaging';
import { linkEndOf } from './tracking-stage.rule';

export type StoredLink = Selectable<TrackingLinksTable>;

const LINK_DAYS = 7;

/** The token leaves only in the result. */
export const createLink = async (
  db: Database,
  companyId: string,
  stop: Delivery,
  publicUrl: string,
): Promise<TrackingLink> => {
  const token = newLinkToken();
  const { expiresAt } = await db
    .insertInto('trackingLinks')
    .values({
      tokenHash: digest(token),
      companyId,
      deliveryId: stop.id,
      customerId: stop.customerId,
      expiresAt: sql`now() + make_interval(days => ${LINK_DAYS})`,
    })
    .returning('expiresAt')
    .executeTakeFirstOrThrow();
  return {
    url: new URL(urlOf(showTrackingPage, { params: { token } }), publicUrl).href,
    expiresAt: new Date(linkEndOf(expiresAt, stop)).toISOString(),
  };
};

export const findLink = (db: Database, token: string): Promise<StoredLink | undefined> =>
  db
    .selectFrom('trackingLinks')
    .selectAll()
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();

/** An expired link is kept for a while, so that its page can say what happened to it. */
export const sweepLinks = async ({ db }: Services): Promise<void> => {
  await db
    .deleteFrom('trackingLinks')
    .where('expiresAt', '<', sql<string>`now() - interval '30 days'`)
    .execute();
};
