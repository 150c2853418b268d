import { getConversation } from '@haulnote/contract/chat/inbox.route';
import { listDeviations } from '@haulnote/contract/deviations/deviation.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { getCompanyTrip } from '@haulnote/contract/planning/planning.route';

const KINDS_THAT_KEEP_A_RECORD = [
  'after_cancellation',
  'after_reassignment',
  'after_removal',
  'handed_back',
];

const readDeviations = async (admin, after?) => {
  const { rows, next } = await admin.call(listDeviations, { query: { status: 'all', after } });
  return next ? [...rows, ...(await readDeviations(admin, next))] : rows;
};

const readMessages = async (admin, driver, since = 0) => {
  const { messages, hasMore } = await admin.call(getConversation, {
    params: { id: driver.id },
    query: { since: String(since) },
  });
  return hasMore
    ? [...messages, ...(await readMessages(admin, driver, messages.at(-1).seq))]
    : messages;
};

// A trip does not say who started it. If the office gave it away, the office knows who had it.
const readTrip = async (admin, { id }, formerDriverIds) => {
  const trip = await admin.call(getCompanyTrip, { params: { id } });
  return { ...trip, firstDriverId: formerDriverIds.get(id) ?? trip.driverId };
};

/** What the server holds for one carrier, read through the Tower's API. */
export const readTower = async ({
  admin,
  drivers,
  plannedTrips,
  colleaguesTrips,
  formerDriverIds,
}) => {
  const trips = await Promise.all(
    [...plannedTrips, ...colleaguesTrips].map(trip => readTrip(admin, trip, formerDriverIds)),
  );
  const deviations = await readDeviations(admin);
  const conversations = await Promise.all(drivers.map(driver => readMessages(admin, driver)));
  // A stop that was moved shows on each trip where it has a note.
  const stops = new Map(trips.flatMap(({ deliveries }) => deliveries.map(stop => [stop.id, stop])));
  return {
    /** The signed-in client, for a kind whose records are not among these. */
    admin,
    drivers,
    trips,
    deviations,
    messages: conversations.flat(),
    notes: [...stops.values()].flatMap(stop => stop.notes.map(note => ({ ...note, stop }))),
    /** The records of which a deviation is the only trace. */
    keptAsDeviations: (subject: string) =>
      deviations
        .filter(row => row.subject === subject && KINDS_THAT_KEEP_A_RECORD.includes(row.kind))
        .map(({ subjectId, kind, tripId, driverId, deliveryId, occurredAt, context }) => ({
          ...context,
          id: subjectId,
          flag: kind === 'handed_back' ? null : kind,
          tripId,
          driverId,
          deliveryId,
          at: occurredAt,
        })),
    readFile: async (storageKey: string) => {
      const response = await admin.fetch(getMedia, { params: { storageKey } });
      return Buffer.from(await response.arrayBuffer());
    },
  };
};
