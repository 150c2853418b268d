import type { ReceiverAnswer } from '@haulnote/contract/acceptance/acceptance.route';
import { sql } from 'kysely';
import { digest } from '../../core/access/secrets';
import type { Database } from '../../core/database/database';

export interface Link {
  companyId: string;
  requestId: string;
  noteId: string;
  deliveryId: string;
  expiresAt: string;
  hasExpired: boolean;
  answeredAt: string | null;
  /** `withdrawn`: the Tower has set the note aside. */
  standing: 'open' | ReceiverAnswer | 'expired' | 'replaced' | 'withdrawn';
}

export const findLink = async (db: Database, token: string): Promise<Link | undefined> => {
  const row = await db
    .selectFrom('acceptanceLinks')
    .innerJoin('acceptanceRequests', 'acceptanceRequests.id', 'requestId')
    .innerJoin('deliveryNotes', 'deliveryNotes.id', 'noteId')
    .select([
      'acceptanceLinks.companyId',
      'requestId',
      'noteId',
      'deliveryId',
      'expiresAt',
      sql<boolean>`expires_at <= now()`.as('hasExpired'),
      'acceptedAt as answeredAt',
      'state',
      'flag',
      'acceptanceStatus',
    ])
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!row) return undefined;

  const { state, flag, acceptanceStatus, ...link } = row;
  const standing = (): Link['standing'] => {
    if (state === 'replaced') return state;
    if (acceptanceStatus === 'accepted' || acceptanceStatus === 'declined') return acceptanceStatus;
    if (flag) return 'withdrawn';
    return link.hasExpired ? 'expired' : 'open';
  };
  return { ...link, standing: standing() };
};
