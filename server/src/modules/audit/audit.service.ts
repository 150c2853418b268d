import type { AuditAction } from '@haulnote/contract/audit/audit-action';
import type { Transaction } from '../../core/transaction';

/** Values as people would read them: a plate or a name, never an id or a secret. */
export type AuditValues = Record<string, string | number | boolean | null | undefined>;

export interface AuditEntry {
  action: AuditAction;
  subjectId: string;
  subjectLabel: string;
  before?: AuditValues;
  after?: AuditValues;
}

/** Records who changed what, in the change's own transaction. Only the values that differ are kept. */
export const audit = async (
  tx: Transaction,
  { before = {}, after = {}, ...entry }: AuditEntry,
): Promise<void> => {
  const changes = Object.entries(after)
    .map(([field, to = null]) => [field, { from: before[field] ?? null, to }] as const)
    .filter(([, { from, to }]) => from !== to);
  await tx.db
    .insertInto('auditEntries')
    .values({
      ...entry,
      companyId: tx.companyId,
      actorId: tx.actor.id,
      actorName: tx.actor.name,
      changes: JSON.stringify(Object.fromEntries(changes)),
    })
    .execute();
  tx.announce('audit');
};
