import type { ReceiverAnswer } from '@haulnote/contract/acceptance/acceptance.route';
import type { Services } from '../../core/module';
import { transact } from '../../core/transaction';
import { closeUnansweredFlags, flagAcceptance } from './deviation.service';
import { findLink } from './link.query';
import { lockNote } from './lock-note.service';

/** Takes the first answer through an open link, and ignores any other. */
export const recordAnswer = async (
  services: Services,
  token: string,
  answer: ReceiverAnswer,
): Promise<void> => {
  const link = await findLink(services.db, token);
  if (link?.standing !== 'open') return;

  await transact(services, link, async tx => {
    const note = await lockNote(tx, link.noteId);
    // Another answer, or a resend, may have held the lock first.
    if ((await findLink(tx.db, token))?.standing !== 'open') return;

    // An answer proves that the message arrived, whatever the gateway said, so no more tries are due.
    await tx.db
      .updateTable('acceptanceRequests')
      .set({ state: 'settled' })
      .where('id', '=', link.requestId)
      .execute();
    const acceptedAt = new Date().toISOString();
    await note.change({ acceptanceStatus: answer, acceptanceMessage: 'sent', acceptedAt });
    await closeUnansweredFlags(tx, note.id);
    if (answer === 'declined') await flagAcceptance(tx, note, 'declined', acceptedAt);
  });
};
