import type { DriverAccess } from '@haulnote/contract/accounts/account.schema';
import { sql } from 'kysely';

const OF_UNUSED_INVITATION = sql`from invitations where driver_id = accounts.id and phone_key_hash is null`;
const OF_LIVE_INVITATION = sql`${OF_UNUSED_INVITATION} and expires_at > now()`;

/** How the driver in the query's row of `accounts` gets into the app. */
export const DRIVER_ACCESS = sql<DriverAccess>`case
  when exists (select ${OF_LIVE_INVITATION})
    then (select case when sent_at is null then 'invited' else 'invited_by_sms' end ${OF_LIVE_INVITATION})
  when exists (select from sessions where account_id = accounts.id and expires_at > now()) then 'signed_in'
  when accounts.password_hash is not null and accounts.email <> '' then 'has_password'
  when exists (select ${OF_UNUSED_INVITATION}) then 'invitation_expired'
  when exists (select from sync_reports where driver_id = accounts.id) then 'signed_out'
  else 'not_invited'
end`;
