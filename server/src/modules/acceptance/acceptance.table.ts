import type { Generated } from 'kysely';
import type { OfCompany } from '../../core/database/tables';

/** `settled`: its message was sent, or will not be. */
type RequestState = 'waiting' | 'settled' | 'replaced';

interface AcceptanceRequestsTable extends OfCompany {
  id: string;
  noteId: string;
  driverId: string;
  phone: string;
  state: RequestState;
  requestedAt: Generated<string>;
  claimedAt: string | null;
}

declare module '../../core/database/tables' {
  interface Tables {
    acceptanceRequests: AcceptanceRequestsTable;
    acceptanceLinks: OfCompany & { tokenHash: string; requestId: string; expiresAt: string };
  }
}
