import { INVITATIONS_AT_ONCE } from '@haulnote/contract/invitations/invitation.rule';
import type { Database } from '../../core/database/database';
import { DRIVER_ACCESS } from '../auth';

export const findUninvited = (db: Database, companyId: string): Promise<{ id: string }[]> =>
  db
    .selectFrom('accounts')
    .select('id')
    .where(eb => eb.and({ companyId, role: 'driver', active: true }))
    .where(DRIVER_ACCESS, 'in', ['not_invited', 'invitation_expired', 'signed_out'])
    .orderBy('sortName')
    .limit(INVITATIONS_AT_ONCE)
    .execute();
