import { appendEvents } from '../../server/src/core/events/append-events';

/** Runs `meanwhile` while a change has locked its trip and appended its event, but not committed. */
export const duringSlowChange = ({ db }, { companyId }, { trip, stop }, meanwhile) =>
  db.transaction().execute(async slow => {
    await appendEvents(slow, { companyId }, [
      { type: 'stop.updated', subjectId: stop.id, tripId: trip.id, stopIds: [stop.id] },
    ]);
    await slow
      .updateTable('deliveries')
      .set({ addressText: 'Rua Lenta, 1' })
      .where('id', '=', stop.id)
      .execute();
    return meanwhile();
  });
