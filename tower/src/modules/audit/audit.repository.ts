import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { defineRead } from '../../core/repository';

export const auditRepository = {
  list: defineRead(listAuditEntries, ['audit']),
};
