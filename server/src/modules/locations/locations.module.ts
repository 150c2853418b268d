import { DONE } from '@haulnote/contract/core/value.schema';
import { sendTrackerPosition } from '@haulnote/contract/locations/tracker.route';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { getTripTrack } from '@haulnote/contract/locations/location.route';
import { PHONE_TIME_HEADER } from '@haulnote/contract/trips/record.schema';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { skewSecondsOf } from '../../shared/clock-skew.rule';
import { createPointStore, type StorePoints } from './point-store.service';
import { createPositionFeed } from './position-feed.service';
import { readRetentionDays, sweepPoints } from './retention.service';
import { watchSilence } from './silence.service';
import { loadTrack } from './track.query';
import { recordTrackerPosition } from './tracker.service';

const STORE_POINTS = 'storePoints';

export const locationsModule: ServerModule = {
  setUp: async (app, services) => {
    // A wrong setting stops the start, not a job hours later.
    readRetentionDays(services.environment);
    const feed = createPositionFeed(services.live);
    app.decorate(STORE_POINTS, createPointStore(services, feed));
    app.addHook('onClose', async () => feed.flush());
  },
  endpoints: [
    handle(sendLocations, async ({ actor, params, body, request }) => {
      const isStored = await request.server.getDecorator<StorePoints>(STORE_POINTS)({
        tripId: params.id,
        driverId: actor.id,
        points: body.points,
        skewSeconds: skewSecondsOf(request.headers[PHONE_TIME_HEADER], Date.now()),
      });
      if (!isStored) throw notFound();
      return DONE;
    }),
    handle(sendTrackerPosition, async ({ actor, body, request }, { db }) => {
      const storePoints = request.server.getDecorator<StorePoints>(STORE_POINTS);
      return { result: await recordTrackerPosition(db, storePoints, actor.companyId, body) };
    }),
    handle(getTripTrack, ({ actor, params }, { db }) => loadTrack(db, actor.companyId, params.id)),
  ],
  jobs: [
    { name: 'watch_silence', cron: '* * * * *', run: services => watchSilence(services) },
    { name: 'sweep_points', cron: '41 * * * *', run: sweepPoints },
  ],
};
