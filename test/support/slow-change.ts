import { appendEvents } from '../../server/src/core/events/append-events';
import { loadRevisions } from '../../server/src/modules/stops/revisions.query';
import { appendRevisions } from '../../server/src/modules/stops/revisions.service';

/** Runs `meanwhile` while a change has locked its trip and appended its event, but not committed. */
export const duringSlowChange = ({ db }, { companyId }, { trip, stop }, meanwhile) =>
  db.transaction().execute(async slow => {
    await appendEvents(slow, { companyId }, [
      { type: 'stop.updated', subjectId: stop.id, tripId: trip.id, stopIds: [stop.id] },
    ]);
    const [newest] = (await loadRevisions(slow, [stop.id]))(stop.id);
    await appendRevisions({ db: slow, companyId }, [{ ...newest, addressText: 'Rua Lenta, 1' }]);
    return meanwhile();
  });
