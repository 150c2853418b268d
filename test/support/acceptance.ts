/** Stands for the server in links, whose port is not known until it listens. */
export const PUBLIC_URL = 'http://haulnote.example';

/** The link in a message, as an address on the test server. */
export const linkIn = ({ text }, { url }) => url + text.split(PUBLIC_URL)[1];

/** Moves a company's links a day into the past. */
export const expireLinks = async ({ services: { pool } }, { companyId }) => {
  await pool.query(
    `with links as (update acceptance_links set expires_at = expires_at - interval '24 hours' where company_id = $1)
    update delivery_notes set acceptance_expires_at = acceptance_expires_at - interval '24 hours' where company_id = $1`,
    [companyId],
  );
};

export const LONG_CARRIER_NAME =
  'São João Transportes Rodoviários, Logística Integrada e Armazéns Gerais do Médio Paraíba Ltda.';

/** At most 160 characters of GSM's basic alphabet, from that carrier, with a whole link. */
export const ONE_SEGMENT = /^(?=[ -Z_a-zé]{1,160}$)Sao Joao Transportes .*: .* http\S+\/[\w-]{22}$/;
