import type { OfCompany } from '../../core/database/tables';

export interface DrivingWatchesTable extends OfCompany {
  driverId: string;
  tripId: string;
  /** When the driver began what they are doing now. */
  since: string;
  checkAt: string;
}

declare module '../../core/database/tables' {
  interface Tables {
    drivingWatches: DrivingWatchesTable;
  }
}
