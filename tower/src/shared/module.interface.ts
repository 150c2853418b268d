import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { ComponentType, PropsWithChildren } from 'react';
import type { IconType } from 'react-icons';
import type { RouteObject } from 'react-router';
import type { ApiForm } from './forms/api-form.hook';

export const NAV_SECTIONS = ['operations', 'records', 'company'] as const;

export interface NavEntry {
  to: string;
  icon: IconType;
  text: TextBundle;
  /** A key of `text`. */
  label: string;
  section: (typeof NAV_SECTIONS)[number];
  order: number;
  isForAdmins?: boolean;
  Badge?: ComponentType;
  /** Draws the entry only where the company has use for it. */
  Gate?: ComponentType<PropsWithChildren>;
}

/** Places on one module's page that other modules fill, with the props that each gives. */
export interface Slots {
  header: object;
  headerAlerts: object;
  boardDeviations: object;
  tripListActions: object;
  tripBadges: { trip: Trip };
  tripActions: { trip: Trip };
  tripWarnings: { trip: Trip };
  /** Above the trip page's list of stops. */
  tripStopTools: { trip: Trip };
  releaseActions: { trips: readonly { id: string }[] };
  /** A trip's code, driver, vehicle and planned start, in another module's form. */
  tripFields: { form: ApiForm<TripDetails>; status: Trip['status'] };
  /** The trip page's side column, in this order. */
  tripTrack: { trip: Trip };
  tripDeviations: { trip: Trip };
  tripCorrections: { trip: Trip };
  tripSettlement: { trip: Trip };
  closedTripActions: object;
  deliveryActions: { delivery: Delivery };
  invoiceListActions: object;
  invoicePacks: { invoiceId: string };
}

/** A module exports this as `slots` from its `<name>.slots.ts`, which the live board does not wait for. */
export type Fillings = { [Name in keyof Slots]?: ComponentType<Slots[Name]> };

/** A module exports this as `towerModule` from its `<name>.module.ts`. */
export interface TowerModule {
  routes?: RouteObject[];
  nav?: NavEntry[];
  /** For the header and the live board. They are part of the first download. */
  slots?: Fillings;
  /** Asks for what the module shows on the live board, when the Tower opens there. */
  prefetchBoard?(): void;
}
