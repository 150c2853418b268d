import { createGiveWay } from '../../core/give-way';
import type { Job } from '../../core/module';
import { catchUp } from './restate.service';

// Under the minute, so that a long history never has two of these jobs at it.
const PATIENCE_MS = 50_000;

const MOST_GIVING_WAY_MS = 10_000;

/** Leaves a report little to catch up on when it is opened. */
export const restateJob: Job = {
  name: 'restate-reports',
  cron: '* * * * *',
  delaySeconds: 53,
  run: async ({ db }, _, { stopping }) => {
    const deadline = Date.now() + PATIENCE_MS;
    const marked = await db.selectFrom('reportMarks').select('companyId').distinct().execute();
    const giveWay = createGiveWay(
      MOST_GIVING_WAY_MS,
      () => stopping.aborted || Date.now() >= deadline,
    );
    const mayGoOn = (): Promise<boolean> => giveWay().then(() => !stopping.aborted);
    for (const { companyId } of marked)
      if (!stopping.aborted) await catchUp(db, companyId, PATIENCE_MS / marked.length, mayGoOn);
  },
};
