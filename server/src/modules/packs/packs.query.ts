import type { Page } from '@haulnote/contract/core/page.schema';
import type { Pack, PackFilter } from '@haulnote/contract/packs/pack.schema';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';

// A failure stays in the list for a day, so that whoever asked for the pack learns of it.
const IS_LISTED = sql<SqlBool>`(size_bytes is not null or exists (
  select from background_tasks where id = task_id and state <> 'cancelled'
    and (state <> 'failed' or ended_at > now() - interval '1 day')))`;

export const selectPacks = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'packs', Pack> =>
  db
    .selectFrom('packs')
    .select(['id', 'taskId', 'fromDay as from', 'toDay as to', 'authorName', 'createdAt'])
    .select(['invoiceCount', 'sizeBytes', 'misfits', 'removedAt'])
    .select(
      sql<
        Pack['shipper']
      >`(select json_build_object('name', name, 'taxId', tax_id) from shippers where id = shipper_id)`.as(
        'shipper',
      ),
    )
    .where('companyId', '=', companyId);

export const pagePacks = (
  db: Database,
  companyId: string,
  { invoiceId, after }: PackFilter,
): Promise<Page<Pack>> => {
  let packs = selectPacks(db, companyId).where(IS_LISTED);
  if (invoiceId)
    packs = packs.where(
      'id',
      'in',
      db.selectFrom('packInvoices').select('packId').where('invoiceId', '=', invoiceId),
    );
  return paginate(packs, { by: ['createdAt', 'id'], direction: 'desc', after });
};
