import { sql } from 'kysely';
import { transact } from '../../server/src/core/transaction';
import { lockNote } from '../../server/src/modules/acceptance/lock-note.service';

/** Stands for the server in links, whose port is not known until it listens. */
export const PUBLIC_URL = 'http://haulnote.example';

/** The link in a message, as an address on the test server. */
export const linkIn = ({ text }, { url }) => url + text.split(PUBLIC_URL)[1];

const aDayEarlier = column => sql`${sql.ref(column)} - interval '24 hours'`;

/** Moves a company's links a day into the past. Its phones are told, since no day passes on their clocks. */
export const expireLinks = ({ services }, { companyId }) =>
  transact(services, { companyId }, async tx => {
    await tx.db
      .updateTable('acceptanceLinks')
      .set({ expiresAt: aDayEarlier('expiresAt') })
      .where('companyId', '=', companyId)
      .execute();
    const notes = tx.db.selectFrom('deliveryNotes').select('id').where('companyId', '=', companyId);
    for (const { id } of await notes.execute()) {
      const note = await lockNote(tx, id);
      await note.change({ acceptanceExpiresAt: aDayEarlier('acceptanceExpiresAt') });
    }
  });

export const LONG_CARRIER_NAME =
  'São João Transportes Rodoviários, Logística Integrada e Armazéns Gerais do Médio Paraíba Ltda.';

/** At most 160 characters of GSM's basic alphabet, from that carrier, with a whole link. */
export const ONE_SEGMENT = /^(?=[ -Z_a-zé]{1,160}$)Sao Joao Transportes .*: .* http\S+\/[\w-]{22}$/;
