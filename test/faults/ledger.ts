import { getMedia } from '@haulnote/contract/media/media.route';
import { sql } from 'kysely';

const ABSENT = 'absent';

/** Who recorded it, what it says, and its file: the form in which phone and server are compared. */
const describe = (driverId, { entity, payload, file }) => {
  if (!payload) return ABSENT;
  const { text, createdAt, note, at, amount, body, noteId } = payload;
  const content = {
    note: `${text} ${Date.parse(createdAt)}`,
    journey_event: `${note} ${Date.parse(at)}`,
    expense: amount,
    chat_message: body,
    attachment: noteId,
  }[entity];
  return [driverId, content, file?.id].filter(Boolean).join(' ');
};

const storedRecords = async (db, companyId) => {
  const { rows } = await sql`
    with records (id, company_id, driver_id, content, file) as (
      select id, company_id, driver_id, text || ' ' || (extract(epoch from created_at) * 1000)::bigint, signature_key from delivery_notes
      union all select id, company_id, driver_id, note || ' ' || (extract(epoch from at) * 1000)::bigint, null from journey_events
      union all select id, company_id, driver_id, amount::text, receipt_key from expenses
      union all select id, company_id, conversation_id, body, media_key from chat_messages
      union all select part.id, part.company_id, driver_id, note_id::text, storage_key
        from attachments part join delivery_notes on delivery_notes.id = note_id
    ), own as (select * from records where company_id = ${companyId})
    select id, concat_ws(' ', driver_id, content, file) as description, file from own
    union all select id, account_id::text, null from client_writes
      where company_id = ${companyId} and id not in (select id from own)`.execute(db);
  return rows;
};

/** Remembers what the app told the driver, and holds the server to it afterwards. */
export const createLedger = () => {
  const entries = new Map();
  const bytes = new Map();
  return {
    entries,
    bytes,

    /** Until the app confirms a change, the record may end up either way. After that, only one way. */
    track: async (driverId, items, change) => {
      const allow = earlier =>
        items.forEach(item =>
          entries.set(item.id, {
            entity: item.entity,
            allowed: [...earlier(item), describe(driverId, item)],
          }),
        );
      allow(({ id }) => entries.get(id)?.allowed ?? [ABSENT]);
      await change();
      allow(() => []);
    },

    findBreaches: async (db, { companyId, admin, deviations }) => {
      const rows = await storedRecords(db, companyId);
      const breaches = rows
        .filter(({ id }) => !entries.has(id))
        .map(({ id }) => `the server holds ${id}, which no driver recorded`);
      for (const [id, { entity, allowed }] of entries) {
        const stored =
          rows
            .filter(row => row.id === id)
            .map(row => row.description)
            .join(' and again ') || ABSENT;
        if (!allowed.includes(stored))
          breaches.push(`${entity} ${id} is "${stored}", not "${allowed.join('" or "')}"`);
      }
      for (const { file: storageKey } of rows.filter(({ file }) => file)) {
        const response = await admin.fetch(getMedia, { params: { storageKey } });
        if (!bytes.get(storageKey)?.equals(Buffer.from(await response.arrayBuffer())))
          breaches.push(`file ${storageKey} has other bytes`);
      }
      for (const { kind, deliveryId } of await deviations())
        if (kind === 'duplicate_note') breaches.push(`stop ${deliveryId} was recorded twice`);
      return breaches;
    },
  };
};
