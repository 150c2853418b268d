import { randomBytes } from 'node:crypto';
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
import { acceptanceText } from './acceptance.locales';
import { gatewayOf } from './gateway/gateway.service';
import { SendFailure } from './gateway/sender.interface';
import { lockNote } from './lock-note.service';

const LINK_HOURS = 24;

// 128 bits, in 22 characters, leave an SMS room for the carrier's name.
const TOKEN_BYTES = 16;

// Longer than any try at sending, so a claim this old belongs to a process that died.
const ABANDONED_BEFORE = sql<string>`now() - interval '2 minutes'`;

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
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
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
  const text = translator(acceptanceText, language)('message', {
    carrier: name,
    hours: LINK_HOURS,
    link: new URL(urlOf(showAcceptancePage, { params: { token } }), gateway.publicUrl).href,
  });
  await gateway.send({ id, phone, text });
  return { acceptanceMessage: 'sent', acceptanceExpiresAt: expiresAt };
};

/** Tells the note how its message fared, unless a resend has replaced the request meanwhile. */
const settle = (services: Services, claim: Claim, sending: Sending): Promise<void> =>
  transact(services, claim, async tx => {
    const note = await lockNote(tx, claim.noteId);
    const { numUpdatedRows: stillStands } = await whileWaiting(tx.db, claim.id)
      .set({ state: 'settled' })
      .executeTakeFirstOrThrow();
    if (stillStands) await note.change(sending);
  });

export const sendLinkJob: Job<{ id: string }> = {
  name: 'send_acceptance_link',
  // About a minute and a half in all, so that the driver hears of a failure while still at the stop.
  maxAttempts: 5,
  run: async (services, { id }, { isLastAttempt }) => {
    const claim = await whileWaiting(services.db, id)
      .set({ claimedAt: NOW })
      .where(eb => eb('claimedAt', 'is', null).or('claimedAt', '<', ABANDONED_BEFORE))
      .returning(['id', 'companyId', 'noteId', 'phone'])
      .executeTakeFirst();
    if (!claim) return;

    const sending = await sendLink(services, claim).catch(async (error): Promise<Sending> => {
      if (!isLastAttempt && !(error instanceof SendFailure && error.isFinal)) {
        await whileWaiting(services.db, id).set({ claimedAt: null }).execute();
        throw error;
      }
      services.log.warn({ err: error, requestId: id }, 'acceptance message not sent');
      return { acceptanceMessage: 'failed' };
    });
    await settle(services, claim, sending);
  },
};

/** The job runner waits four hours before it frees the jobs of a process that was killed. */
export const rescueLinksJob: Job = {
  name: 'rescue_acceptance_links',
  cron: '* * * * *',
  run: async ({ db }) => {
    const stranded = await db
      .selectFrom('acceptanceRequests')
      .select('id')
      .where('state', '=', 'waiting')
      .where('requestedAt', '<', ABANDONED_BEFORE)
      .execute();
    for (const request of stranded) await queueJob(db, sendLinkJob, request);
  },
};
