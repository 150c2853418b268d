import {
  createErpTrackingLink,
  createTrackingLink,
  getTripTracking,
  showTrackingPage,
} from '@haulnote/contract/tracking/tracking.route';
import { notFound } from '../../core/http/api-error';
import { publicUrlOf } from '../../core/http/same-origin';
import { handle, type ServerModule } from '../../core/module';
import { sendUnknownLinkPage } from '../messaging';
import { announceChangesJob, announceTripJob } from './announce.job';
import { createLink, findLink, sweepLinks } from './link.service';
import { sendPage } from './page/page.view';
import { describeLink } from './page/page.view-model';
import { rescueTrackingLinksJob, sendTrackingLinkJob } from './send-link.job';
import { findTrackedStop } from './tracked-stop.query';
import { loadTripTracking } from './trip-tracking.query';

export const trackingModule: ServerModule = {
  endpoints: [
    ...[createTrackingLink, createErpTrackingLink].map(route =>
      handle(route, async ({ actor, params, request }, { db, settings }) => {
        const stop = await findTrackedStop(db, actor.companyId, params.id);
        if (!stop) throw notFound();
        return createLink(db, actor.companyId, stop, publicUrlOf(request, settings.PUBLIC_URL));
      }),
    ),
    handle(getTripTracking, ({ actor, params }, { db }) =>
      loadTripTracking(db, actor.companyId, params.id),
    ),
    handle(showTrackingPage, async ({ params, reply }, { db }) => {
      const link = await findLink(db, params.token);
      return link ? sendPage(reply, await describeLink(db, link)) : sendUnknownLinkPage(reply);
    }),
  ],
  jobs: [
    announceTripJob,
    announceChangesJob,
    sendTrackingLinkJob,
    rescueTrackingLinksJob,
    { name: 'sweep_tracking_links', cron: '23 4 * * *', run: sweepLinks },
  ],
};
