import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { handle, type ServerModule } from '../../core/module';
import { pageAuditEntries } from './audit.query';

export const auditModule: ServerModule = {
  endpoints: [
    handle(listAuditEntries, ({ actor, query }, { db }) =>
      pageAuditEntries(db, actor.companyId, query),
    ),
  ],
};
