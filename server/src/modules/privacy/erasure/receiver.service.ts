import { sql } from 'kysely';
import { isAnyOf } from '../../../core/database/database';
import { isEntryOf, mark, markKeys, runAll, type Erasure } from './erasure';

/** Takes whoever received off the person's notes, and ends their acceptance links. */
export const eraseReceivers = (erasure: Erasure): Promise<void> => {
  const { noteIds, stopIds } = erasure.scope;
  const ofNotes = isAnyOf('noteId', noteIds);
  const names = sql`select code_key(receiver_name) from delivery_notes where ${isAnyOf('id', noteIds)}`;
  return runAll(
    erasure,
    // Release 1.0.0 filled these.
    sql`update customers set last_receiver_name = null, last_receiver_doc = null
      where id in (select customer_id from deliveries where ${isAnyOf('id', stopIds)})
        and code_key(last_receiver_name) in (${names})`,
    sql`update audited_events set ${markKeys(erasure, 'changes', ['receiver'])}
      where ${isEntryOf(erasure, stopIds)} and code_key(changes #>> '{receiver,to}') in (${names})`,
    sql`delete from acceptance_links where request_id in (select id from acceptance_requests where ${ofNotes})`,
    sql`delete from acceptance_requests where ${ofNotes}`,
    sql`update attachments set ${mark(erasure, 'name')} where ${ofNotes}`,
    // Nobody is left to answer, so nobody should be told to send the link again.
    sql`update delivery_notes
      set acceptance_status = 'none', acceptance_phone = null, acceptance_message = null, acceptance_expires_at = null
      where ${isAnyOf('id', noteIds)} and acceptance_status = 'pending'`,
    sql`update delivery_notes set erased_at = now(),
        ${mark(erasure, 'receiverName')}, receiver_doc = null, ${mark(erasure, 'acceptancePhone')}
      where ${isAnyOf('id', noteIds)}`,
  );
};
