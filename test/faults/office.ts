import { randomUUID } from 'node:crypto';
import { plannedStop } from '../support/records';

/**
 * What the office does behind a driver's back, through the API of the server's version. Each change
 * to a trip tells whether it was made, since the driver's work may have got there first.
 */
export const createOffice = (
  version,
  { admin, formerDriverIds, plannedTrips, colleaguesTrips },
  values,
) => {
  const tryTo = async (route, input) => {
    const { status, body } = await admin.attempt(route, input);
    if (status >= 300 && status !== 409)
      throw new Error(`${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`);
    return status < 300;
  };

  const onOpenTrip = change => async (id: string) => {
    const trip = await admin.call(version.getCompanyTrip, { params: { id } });
    return ['available', 'in_progress'].includes(trip.status) && change(trip);
  };
  const onPendingStop = change =>
    onOpenTrip(({ id, deliveries }) => {
      const pending = deliveries.filter(stop => stop.tripId === id && stop.status === 'pending');
      return pending.length > 0 && change(values.pick(pending));
    });

  const hireDriver = () =>
    admin.call(version.createDriver, {
      body: {
        name: 'Rita Campos',
        email: `${randomUUID()}@serramar.example`,
        licenceNumber: '05926431870',
        password: randomUUID(),
      },
    });

  const assign = ({ id, driverId }, to: string) =>
    driverId !== to &&
    tryTo(version.editTrip, {
      params: { id },
      body: version.editBody({ driverId }, { driverId: to }),
    });

  const withOtherGoods = invoice => ({
    ...invoice,
    items: [
      ...invoice.items
        .slice(values.pick([0, 1]))
        .map(item => ({ ...item, quantity: String(values.whole(1, 40)) })),
      { description: values.text(), quantity: values.decimal(1, 40, 1), unit: 'KG' },
    ],
  });

  return {
    cancelTrip: onOpenTrip(({ id }) =>
      tryTo(version.cancelCompanyTrip, { params: { id }, body: {} }),
    ),

    reassignTrip: onOpenTrip(async ({ id, driverId }) => {
      const isMade = await assign({ id, driverId }, (await hireDriver()).id);
      if (isMade && !formerDriverIds.has(id)) formerDriverIds.set(id, driverId);
      return isMade;
    }),

    addStop: onOpenTrip(({ id }) => {
      const { lat, lng, ...plan } = plannedStop(values.whole(1000, 999_999));
      const body = { ...plan, pin: { lat, lng }, requestId: randomUUID() };
      return tryTo(version.addStop, { params: { id }, body });
    }),

    editStop: onPendingStop(stop => {
      const { addressText, invoices } = version.planOfStop(stop);
      const body = version.editBody(
        { addressText, invoices },
        { addressText: values.text(), invoices: invoices.map(withOtherGoods) },
      );
      return tryTo(version.editStop, { params: { id: stop.id }, body });
    }),

    removeStop: onPendingStop(({ id, tripId }) =>
      tryTo(version.moveStops, { body: { stops: [{ id, tripId }], to: 'returned' } }),
    ),

    dropStop: onPendingStop(({ id, tripId }) =>
      tryTo(version.moveStops, { body: { stops: [{ id, tripId }], to: 'dropped' } }),
    ),

    moveStop: onPendingStop(({ id, tripId }) => {
      const to = { tripId: values.pick(plannedTrips.filter(trip => trip.id !== tripId)).id };
      return tryTo(version.moveStops, { body: { stops: [{ id, tripId }], to } });
    }),

    reopenStop: async (id: string) => {
      const { deliveries } = await admin.call(version.getCompanyTrip, { params: { id } });
      const note = deliveries
        .flatMap(({ notes }) => notes)
        .find(({ flag, outcome }) => flag === null && outcome !== 'attempted');
      if (!note) return false;
      return tryTo(version.reopenStop, {
        params: { id: note.deliveryId },
        body: { noteId: note.id },
      });
    },

    /** Gives a driver a trip that a colleague is running. */
    handOver: driver =>
      onOpenTrip(trip => assign(trip, driver.id))(values.pick(colleaguesTrips).id),

    takeBackHandedTrips: () =>
      Promise.all(
        colleaguesTrips.map(({ id, driverId }) => onOpenTrip(trip => assign(trip, driverId))(id)),
      ),

    endSessions: ({ id, password }) =>
      tryTo(version.resetPassword, { params: { id }, body: { password } }),
  };
};
