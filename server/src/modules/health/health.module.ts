import { writeFile } from 'node:fs/promises';
import { getHealth } from '@haulnote/contract/core/health.route';
import { API_VERSION } from '@haulnote/contract/core/version';
import { handle, type ServerModule } from '../../core/module';
import { withScratchFile } from '../../core/scratch-files';

const works = (probe: Promise<unknown>): Promise<boolean> =>
  probe.then(
    () => true,
    () => false,
  );

export const healthModule: ServerModule = {
  endpoints: [
    handle(getHealth, async ({ reply }, { pool, settings }) => {
      const [database, media] = await Promise.all([
        works(pool.query('select 1')),
        works(withScratchFile(settings.MEDIA_DIR, path => writeFile(path, 'probe'))),
      ]);
      const ok = database && media;
      reply.status(ok ? 200 : 503);
      return { service: 'haulnote' as const, ok, database, media, apiVersion: API_VERSION };
    }),
  ],
};
