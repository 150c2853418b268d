import { LIVE_EVENTS } from '@haulnote/contract/core/live';
import { ROOMS } from '../../core/live/rooms';
import type { CompanyTransaction } from '../../core/transaction';

/** Has these drivers' phones, or all of the company's, fetch their profile and catalogue again. */
export const refreshProfiles = (tx: CompanyTransaction, driverIds?: readonly string[]): void =>
  tx.afterCommit(live =>
    live.emit(
      driverIds?.map(ROOMS.account) ?? ROOMS.drivers(tx.companyId),
      LIVE_EVENTS.profileChanged,
    ),
  );
