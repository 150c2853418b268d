import type { TripPosition } from '@haulnote/contract/locations/location.schema';
import type { Generated } from 'kysely';
import type { OfCompany } from '../../core/database/tables';

interface TripPositionsTable extends TripPosition, OfCompany {
  beforeNavigation: boolean;
}

interface LocationPointsTable extends TripPositionsTable {
  driverId: string;
  phoneAt: string;
  receivedAt: Generated<string>;
}

declare module '../../core/database/tables' {
  interface Tables {
    tripPositions: TripPositionsTable;
    locationPoints: LocationPointsTable;
  }
}
