import { acceptanceStageOf } from '@haulnote/contract/deliveries/note.rule';
import { sql } from 'kysely';
import type { Job } from '../../core/module';
import { transact } from '../../core/transaction';
import { flagAcceptance } from './deviation.service';
import { lockNote } from './lock-note.service';

// Three days outlast a weekend's outage, and keep a company's whole history off the board.
const NEWLY_EXPIRED = sql<{ id: string; companyId: string; expiredAt: string }>`
  select id, company_id, acceptance_expires_at as expired_at from delivery_notes
  where acceptance_status = 'pending' and flag is null
    and acceptance_expires_at between now() - interval '3 days' and now()
    and not exists (select from deviations where subject_id = delivery_notes.id and kind = 'acceptance_expired')`;

export const flagExpiredLinksJob: Job = {
  name: 'flag_expired_acceptance_links',
  cron: '* * * * *',
  run: async services => {
    const { rows } = await NEWLY_EXPIRED.execute(services.db);
    for (const { id, companyId, expiredAt } of rows)
      await transact(services, { companyId }, async tx => {
        const note = await lockNote(tx, id);
        // A resend may have held the lock first.
        if (acceptanceStageOf(note, Date.now()) === 'expired')
          await flagAcceptance(tx, note, 'expired', expiredAt);
      });
  },
};
