import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { erasePerson, findPeople, getHoldings } from '@haulnote/contract/privacy/privacy.route';

export const personInput = ({ id, kind, contactKey }) => ({
  params: { id, kind },
  query: { contactKey },
});

/** What an administrator does for a person's request, over the API. */
export const privacyActions = admin => {
  const find = async q => (await admin.call(findPeople, { query: { q } })).people;
  const holdingsOf = person => admin.call(getHoldings, personInput(person));
  const tryErase = async person =>
    admin.attempt(erasePerson, { ...personInput(person), body: (await holdingsOf(person)).counts });
  const findOne = async (kind, q) => {
    const found = (await find(q)).filter(person => person.kind === kind);
    if (found.length !== 1) throw new Error(`${found.length} of kind ${kind} match ${q}`);
    return found[0];
  };
  return {
    find,
    findOne,
    holdingsOf,
    tryErase,
    erase: async (kind, q) => {
      const { status, body } = await tryErase(await findOne(kind, q));
      if (status !== 200) throw new Error(`${q} was not erased: ${body.code}`);
      return body;
    },
  };
};

/** The text and JSON columns of every table, the job queue's included. */
export const textColumnsOf = async ({ services: { pool } }) => {
  const { rows } = await pool.query(`
    select attrelid::regclass::text as table, quote_ident(attname) as column
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind in ('r', 'p') and not relispartition and attnum > 0 and not attisdropped
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
      and format_type(atttypid, null) ~ '^(text|char|json)'`);
  return rows;
};

/** Each `table.column` that has one of these details, whatever its case, accents and punctuation. */
export const columnsHolding = async (server, details) => {
  const searches = (await textColumnsOf(server)).map(
    ({ table, column }) => `select '${table}.${column}' as place where exists (
      select from ${table}, unnest($1::text[]) detail where strpos(code_key(${column}::text collate "default"), code_key(detail)) > 0)`,
  );
  const { rows } = await server.services.pool.query(searches.join(' union all '), [details]);
  return rows.map(({ place }) => place);
};

/** Every file in a company's part of the media folder. */
export const mediaFilesOf = async ({ services }, { companyId }) => {
  const entries = await readdir(join(services.settings.MEDIA_DIR, companyId), {
    recursive: true,
    withFileTypes: true,
  });
  return Promise.all(
    entries
      .filter(entry => entry.isFile())
      .map(async ({ parentPath, name }) => ({
        name,
        bytes: await readFile(join(parentPath, name)),
      })),
  );
};
