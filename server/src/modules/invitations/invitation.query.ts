import { readCode } from '@haulnote/contract/invitations/invitation.rule';
import { NOW, type Database } from '../../core/database/database';
import { hashCode } from './code.util';

export interface FoundInvitation {
  code: string;
  codeHash: string;
  companyId: string;
  driverId: string;
  name: string;
  email: string;
  mobile: string;
  /** Null until it is accepted. */
  phoneKeyHash: string | null;
  expiresAt: string;
  isExpired: boolean;
}

export const findInvitation = async (
  db: Database,
  typedCode: string,
): Promise<FoundInvitation | undefined> => {
  const code = readCode(typedCode);
  if (!code) return undefined;
  const found = await db
    .selectFrom('invitations')
    .innerJoin('accounts', 'accounts.id', 'driverId')
    .select(['codeHash', 'invitations.companyId', 'driverId', 'phoneKeyHash', 'expiresAt'])
    .select(['name', 'email', 'mobile'])
    .select(eb => eb('expiresAt', '<=', NOW).$castTo<boolean>().as('isExpired'))
    .where('codeHash', '=', await hashCode(code))
    .where('active', '=', true)
    .executeTakeFirst();
  return found && { ...found, code };
};
