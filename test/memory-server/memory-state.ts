import { randomUUID } from 'node:crypto';
import { withOutcome } from '@haulnote/contract/deliveries/delivery.rule';
import { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { revisionOf } from '@haulnote/contract/deliveries/revision.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import * as v from 'valibot';
import { starterOccurrences } from '../../server/src/modules/company/starter-occurrences.locales';
import { now, plannedStopWithInvoices } from '../support/records';

const UNSTARTED = {
  startedAt: null,
  endedAt: null,
  startOdometer: null,
  endOdometer: null,
  startLat: null,
  startLng: null,
  endLat: null,
  endLng: null,
};

const withId = fields => ({ id: randomUUID(), ...fields });

const storedStop = (tripId, sequence, invoiceCount) => {
  const { customer, invoices, ...place } = plannedStopWithInvoices(sequence, invoiceCount);
  const stop = withId({ ...place, tripId, sequence, status: 'pending', notes: [] });
  Object.assign(stop, { editedAt: null, earlierRevisions: [] });
  stop.customer = withId({ ...customer, lastReceiverName: null, lastReceiverDoc: null });
  stop.customerId = stop.customer.id;
  stop.invoices = invoices.map(withId).map(invoice => ({
    ...invoice,
    deliveryId: stop.id,
    items: invoice.items.map(item =>
      withId({ ...item, invoiceId: invoice.id, deliveredQuantity: null }),
    ),
  }));
  return stop;
};

/** One company's data, and the Control Tower's ways of changing it. */
export const createMemoryState = () => {
  const company = withId({
    name: 'Transportes Serra Mar',
    country: 'BR',
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    language: 'en',
    expenseLimit: '500.00',
    drivingRules: 'brazil',
  });
  const vehicle = withId({
    plate: 'RIO2A18',
    model: 'Iveco Daily',
    capacityKg: 1500,
    lastOdometer: null,
  });
  const drivers = [];
  const trips = new Map();

  const readTrip = ({ id }) => {
    const trip = trips.get(id);
    const deliveries = trip.deliveries.map(stop => v.parse(Delivery, withOutcome(stop)));
    return {
      ...trip,
      deliveries,
      deliveryCount: deliveries.length,
      resolvedCount: deliveries.filter(isResolved).length,
    };
  };

  return {
    company,
    vehicle,
    drivers,
    trips,
    readTrip,
    occurrenceTypes: starterOccurrences('en'),
    sessions: [],
    answers: new Map(),
    media: new Map(),

    addDriver: () => {
      const driver = withId({
        companyId: company.id,
        name: 'Davi Moreira',
        email: `driver${drivers.length + 1}@serramar.example`,
        password: randomUUID(),
        licenceNumber: '04817320561',
        defaultVehicleId: vehicle.id,
      });
      drivers.push(driver);
      return driver;
    },

    addTrip: ({ driverId = null, stops = 2, invoices = 1 } = {}) => {
      const trip = withId({
        ...UNSTARTED,
        code: `T-${trips.size + 1}`,
        status: 'available',
        revision: 1,
        plannedStart: now(),
        vehicle,
        vehicleId: vehicle.id,
        vehiclePlate: vehicle.plate,
        driverId,
        driverName: null,
        firstDriverId: driverId,
        stopTaps: [],
        loadChecks: [],
        problemReports: [],
        journeyEvents: [],
        expenses: [],
        advances: [],
      });
      trips.set(trip.id, {
        ...trip,
        deliveries: Array.from({ length: stops }, (_, index) =>
          storedStop(trip.id, index + 1, invoices),
        ),
      });
      return readTrip(trip);
    },

    editStop: ({ id, tripId }, edit) => {
      const trip = trips.get(tripId);
      const stop = trip.deliveries.find(each => each.id === id);
      stop.earlierRevisions.push(revisionOf(stop));
      edit(stop);
      stop.editedAt = now();
      trip.revision++;
    },

    changeTrip: ({ id }, changes) =>
      Object.assign(trips.get(id), changes, { revision: trips.get(id).revision + 1 }),
  };
};
