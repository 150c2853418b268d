import { networkTransport } from '../../src/core/transport';
import { selectTrip } from '../../src/modules/catalog';
import { chatFeature } from '../../src/modules/chat/chat.feature';
import { locationFeature } from '../../src/modules/locations/location.feature';
import { createSession } from '../../src/session/session.service';
import { selectPendingItems } from '../../src/store/outbox/outbox.selector';

const shownStop = ({ id, status, addressText, customer, invoices, notes }) => ({
  id,
  status,
  addressText,
  customer: customer.name,
  invoices: invoices.map(({ number, items }) => ({
    number,
    items: items.map(item => [item.description, item.quantity, item.deliveredQuantity]),
  })),
  notes: notes.map(note => [note.id, note.outcome, note.receiverName, note.flag]),
});

/** The app without its screens, launched on whatever the device's disk holds. */
export const launchPhone = async (device, transport = networkTransport) => {
  const features = [chatFeature, locationFeature];
  const session = createSession({ device, transport, features });
  await session.launch();
  const workspace = () => session.getState().workspace;
  const state = () => workspace().store.getState();
  const trip = ({ id }) => selectTrip(state(), id);

  return {
    device,
    session,
    workspace,
    state,
    trip,
    unsentIds: () => selectPendingItems(state()).map(({ id }) => id),
    close: () => workspace().close({ forgetSynced: false }),
    goOnline: () => {
      device.online.set(true);
      return workspace().sync.now();
    },
    /** What the note form knows when it opens for a stop. */
    noteSetting: (tripId, deliveryId) => ({
      trip: trip({ id: tripId }),
      delivery: trip({ id: tripId }).deliveries.find(({ id }) => id === deliveryId),
      occurrenceTypes: state().catalog.occurrenceTypes,
      country: 'BR',
      numberStyle: '.',
    }),
    /** What the driver sees of a trip, unsent work included. */
    shownTrip: async tripId => {
      await workspace().trips.recall(tripId);
      const { id, code, status, deliveries, journeyEvents, expenses, advances } = trip({
        id: tripId,
      });
      return {
        id,
        code,
        status,
        stops: deliveries.map(shownStop),
        journey: journeyEvents.map(({ type, at }) => [type, at]),
        expenses: expenses.map(({ category, amount }) => [category, amount]),
        advances: advances.map(({ amount }) => amount),
      };
    },
  };
};
