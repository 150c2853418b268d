import type { Page } from '@haulnote/contract/core/page.schema';
import { COMPANY_KEY_PREFIX, type CompanyKey } from '@haulnote/contract/erp/company-key.route';
import { digest, newToken } from '../../core/access/secrets';
import { NOW, type Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';

const COLUMNS = ['id', 'name', 'role', 'ending', 'createdAt', 'lastUsedAt', 'revokedAt'] as const;

const selectKeys = (db: Database, companyId: string) =>
  db.selectFrom('companyKeys').select(COLUMNS).where('companyId', '=', companyId);

export const pageKeys = (
  db: Database,
  companyId: string,
  after?: string,
): Promise<Page<CompanyKey>> =>
  paginate(selectKeys(db, companyId), { by: ['createdAt', 'id'], direction: 'desc', after });

export const createKey = async (
  tx: Transaction,
  { name, role }: Pick<CompanyKey, 'name' | 'role'>,
): Promise<CompanyKey & { secret: string }> => {
  const secret = COMPANY_KEY_PREFIX + newToken();
  const key = await tx.db
    .insertInto('companyKeys')
    .values({
      companyId: tx.companyId,
      name,
      role,
      secretHash: digest(secret),
      ending: secret.slice(-4),
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  tx.record({ type: 'company_key.created', subjectId: key.id, subjectLabel: name });
  return { ...key, secret };
};

export const revokeKey = async (tx: Transaction, id: string): Promise<void> => {
  const { db, companyId } = tx;
  const key = await selectKeys(db, companyId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (key.revokedAt) return;
  await db.updateTable('companyKeys').set({ revokedAt: NOW }).where('id', '=', id).execute();
  tx.record({ type: 'company_key.revoked', subjectId: id, subjectLabel: key.name });
};
