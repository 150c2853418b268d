import { showAcceptancePage } from '@haulnote/contract/acceptance/acceptance.route';
import { urlOf } from '@haulnote/contract/core/route';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { translator } from '@haulnote/presentation/text/translate';
import { sql } from 'kysely';
import { digest } from '../../core/access/secrets';
import { NOW, type Database } from '../../core/database/database';
import { queueJob } from '../../core/jobs';
import type { Job, Services } from '../../core/module';
import { transact } from '../../core/transaction';
import { loadCompany } from '../company';
import {
  ABANDONED_BEFORE,
  gatewayOf,
  inOneSegment,
  IS_UNCLAIMED,
  isWorthRetrying,
  newLinkToken,
} from '../messaging';
import { acceptanceText } from './acceptance.locales';
import { flagAcceptance } from './deviation.service';
import { lockNote } from './lock-note.service';

const LINK_HOURS = 24;

// A message that has not left by then is given up, so that the driver can get another proof.
const OVERDUE_BEFORE = sql<string>`now() - interval '5 minutes'`;

interface Claim {
  id: string;
  companyId: string;
  noteId: string;
  phone: string;
}

type Sending = Pick<Note, 'acceptanceMessage'> & { acceptanceExpiresAt?: string };

const whileWaiting = (db: Database, id: string) =>
  db.updateTable('acceptanceRequests').where('id', '=', id).where('state', '=', 'waiting');

const sendLink = async (services: Services, claim: Claim): Promise<Sending> => {
  const { db } = services;
  const { id, companyId, noteId, phone } = claim;
  const gateway = gatewayOf(services.environment);
  if (!gateway) return { acceptanceMessage: 'unavailable' };
  const { maySendLink } = await transact(services, claim, tx => lockNote(tx, noteId));
  if (!maySendLink) return { acceptanceMessage: 'withheld' };

  // The token is born here and leaves only in the message.
  const token = newLinkToken();
  const { expiresAt } = await db
    .insertInto('acceptanceLinks')
    .values({
      tokenHash: digest(token),
      companyId,
      requestId: id,
      expiresAt: sql`now() + make_interval(hours => ${LINK_HOURS})`,
    })
    .returning('expiresAt')
    .executeTakeFirstOrThrow();
  const { name, language } = await loadCompany(db, companyId);
  const message = translator(acceptanceText, language)('message', {
    hours: LINK_HOURS,
    link: new URL(urlOf(showAcceptancePage, { params: { token } }), gateway.publicUrl).href,
  });
  await gateway.send({ id, phone, text: inOneSegment(name, message) });
  return { acceptanceMessage: 'sent', acceptanceExpiresAt: expiresAt };
};

/** Tells the note how its message fared, unless a resend has replaced the request meanwhile. */
const settle = (services: Services, claim: Claim, sending: Sending): Promise<void> =>
  transact(services, claim, async tx => {
    const note = await lockNote(tx, claim.noteId);
    const { numUpdatedRows: stillStands } = await whileWaiting(tx.db, claim.id)
      .set({ state: 'settled' })
      .executeTakeFirstOrThrow();
    if (!stillStands) return;
    await note.change(sending);
    if (note.maySendLink && sending.acceptanceMessage !== 'sent')
      await flagAcceptance(tx, note, 'failed');
  });

export const sendLinkJob: Job<{ id: string }> = {
  name: 'send_acceptance_link',
  // About a minute and a half in all, so that the driver hears of a failure while still at the stop.
  maxAttempts: 5,
  usesGateway: true,
  run: async (services, { id }, { isLastAttempt }) => {
    const claim = await whileWaiting(services.db, id)
      .set({ claimedAt: NOW })
      .where(IS_UNCLAIMED)
      .where('requestedAt', '>=', OVERDUE_BEFORE)
      .returning(['id', 'companyId', 'noteId', 'phone'])
      .executeTakeFirst();
    if (!claim) return;

    const sending = await sendLink(services, claim).catch(async (error): Promise<Sending> => {
      if (!isLastAttempt && isWorthRetrying(error)) {
        await whileWaiting(services.db, id).set({ claimedAt: null }).execute();
        throw error;
      }
      services.log.warn({ err: error, requestId: id }, 'acceptance message not sent');
      return { acceptanceMessage: 'failed' };
    });
    await settle(services, claim, sending);
  },
};

/** Gives up overdue messages, and queues again those that a killed process had claimed. */
export const rescueLinksJob: Job = {
  name: 'rescue_acceptance_links',
  cron: '* * * * *',
  run: async services => {
    const stranded = await services.db
      .selectFrom('acceptanceRequests')
      .select(['id', 'companyId', 'noteId', 'phone'])
      .select(eb => eb('requestedAt', '<', OVERDUE_BEFORE).as('isOverdue'))
      .where('state', '=', 'waiting')
      .where('requestedAt', '<', ABANDONED_BEFORE)
      .where(IS_UNCLAIMED)
      .execute();
    for (const { isOverdue, ...request } of stranded) {
      if (isOverdue) await settle(services, request, { acceptanceMessage: 'failed' });
      else await queueJob(services.db, sendLinkJob, { id: request.id }, request.id);
    }
  },
};
