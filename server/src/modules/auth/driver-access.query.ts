import type { DriverAccess } from '@haulnote/contract/accounts/account.schema';
import { sql } from 'kysely';

/** How the driver in the query's row of `accounts` gets into the app. */
export const DRIVER_ACCESS = sql<DriverAccess>`(
  select case
    when unused.expires_at > now() then case when unused.sent_at is null then 'invited' else 'invited_by_sms' end
    when exists (select from sessions where account_id = accounts.id and sessions.expires_at > now()) then 'signed_in'
    when accounts.password_hash is not null and accounts.email <> '' then 'has_password'
    when unused.expires_at is not null then 'invitation_expired'
    when exists (select from sync_reports where driver_id = accounts.id) then 'signed_out'
    else 'not_invited'
  end
  from (select) one_row
  left join invitations unused on unused.driver_id = accounts.id and unused.phone_key_hash is null
)`;
