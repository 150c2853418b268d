import type { DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import type { InvoiceInRevision, InvoiceToWrite, StopFields } from '../stops';
import type { Digests } from './merge/first-release';
import type { SaidStop, SaidTrip } from './merge/said';

export interface StoredTrip extends TripSummary {
  said: SaidTrip | null;
}

export interface StoredStop {
  id: string;
  tripId: string | null;
  tripCode: string | null;
  tripStatus: TripSummary['status'] | null;
  tripVehicleId: string | null;
  /** The trip that it is on, and those that it has left. */
  tripIds: string[];
  sequence: number;
  status: DeliveryStatus;
  shownRevision: number;
  isDropped: boolean;
  /** A driver has signed for it, so only an operator who sees that may plan it. */
  hasLateNote: boolean;
  /** Goods that its driver had not seen wait as another stop. */
  hasPendingRest: boolean;
  isRest: boolean;
  fields: StopFields;
  /** As it was first stored, with its site's defaults, if it has been edited since. */
  firstFields: StopFields | undefined;
  invoices: InvoiceInRevision[];
  /** What came back from it undelivered. */
  goodsToRedeliver: InvoiceToWrite[] | undefined;
  said: SaidStop;
  /** Only while `said` is no more than an assumption. */
  digests: Digests | null;
}

export interface StoredPlan {
  /** Oldest first. */
  trips: StoredTrip[];
  /** Newest first. */
  stops: StoredStop[];
}
