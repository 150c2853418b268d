import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { getHealth } from '@haulnote/contract/core/health.route';
import { API_VERSION } from '@haulnote/contract/core/version';
import { handle, type ServerModule } from '../../core/module';
import { withScratchFile } from '../../core/scratch-files';

const worksWithin = (ms: number, probe: Promise<unknown>): Promise<boolean> =>
  Promise.race([probe.then(() => true), sleep(ms, false, { ref: false })]).catch(() => false);

export const healthModule: ServerModule = {
  endpoints: [
    handle(getHealth, async ({ reply }, { pool, settings, timeouts: { healthProbeMs } }) => {
      const [database, media] = await Promise.all([
        worksWithin(healthProbeMs, pool.query('select 1')),
        worksWithin(
          healthProbeMs,
          withScratchFile(settings.MEDIA_DIR, path => writeFile(path, 'probe')),
        ),
      ]);
      const ok = database && media;
      reply.status(ok ? 200 : 503);
      return { service: 'haulnote' as const, ok, database, media, apiVersion: API_VERSION };
    }),
  ],
};
