import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { handle, type ServerModule } from '../../core/module';
import { applyLatePositions } from './late-positions.service';
import { learnPaces } from './pace.service';
import { loadSituation } from './situations.query';
import { watchTiming } from './timing-watch.service';

const MOST_OF_A_MINUTE_MS = 40_000;

export const arrivalsModule: ServerModule = {
  endpoints: [
    handle(getTripSituation, async ({ actor, params }, { preparedDb }) => ({
      situation: await loadSituation(preparedDb, actor.companyId, params.id),
      at: new Date().toISOString(),
    })),
  ],
  jobs: [
    {
      name: 'watch_timing',
      cron: '* * * * *',
      delaySeconds: 8,
      run: (services, _, { stopping }) =>
        watchTiming(services, Date.now(), { spreadMs: MOST_OF_A_MINUTE_MS, stopping }),
    },
    { name: 'apply_late_positions', cron: '* * * * *', run: applyLatePositions },
    { name: 'learn_paces', cron: '*/5 * * * *', run: learnPaces },
  ],
};
