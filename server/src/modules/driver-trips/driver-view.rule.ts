import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { moneyOfDriver } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';

type NestedKey<Shape> = {
  [Key in keyof Shape]-?: NonNullable<Shape[Key]> extends object ? Key : never;
}[keyof Shape];

/** Every list and object of a shape, optional ones too. A new one does not compile until it is passed on or filtered here. */
type Nested<Shape> = Pick<Shape, NestedKey<Shape>> & Record<NestedKey<Shape>, unknown>;

const driverViewOfStop = (stop: Delivery): Delivery => {
  const shown: Nested<Delivery> = {
    customer: stop.customer,
    addressParts: stop.addressParts,
    window: stop.window,
    receivingHours: stop.receivingHours,
    eta: stop.eta,
    invoices: stop.invoices,
    notes: stop.notes,
  };
  return { ...stop, ...shown };
};

/** A driver who takes over a trip sees its stops, but not the previous driver's hours or spending. */
export const driverViewOfTrip = (trip: Trip, driverId: string): Trip => {
  const isOwn = (record: { driverId: string }): boolean => record.driverId === driverId;
  const shown: Nested<Trip> = {
    vehicle: trip.vehicle,
    corrections: trip.corrections,
    deliveries: trip.deliveries.map(driverViewOfStop),
    stopTaps: trip.stopTaps?.filter(isOwn),
    journeyEvents: trip.journeyEvents.filter(isOwn),
    ...moneyOfDriver(trip, driverId),
    notices: trip.notices,
    loadChecks: trip.loadChecks?.filter(isOwn),
    problemReports: trip.problemReports?.filter(isOwn),
    undelivered: trip.undelivered,
    checkedIn: trip.checkedIn,
  };
  return { ...trip, ...shown };
};
