import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { ServerModule } from '../../core/module';
import { PATHS } from '../../paths';

/** Serves the built Tower. In development Vite does, and there may be no build. */
export const siteModule: ServerModule = {
  setUp: async app => {
    if (!existsSync(PATHS.towerBuild)) return;
    await app.register(async site => {
      await site.register(fastifyStatic, {
        root: `${PATHS.towerBuild}/assets`,
        prefix: '/tower/assets/',
        maxAge: '1y',
        immutable: true,
      });
      for (const path of ['/', '/tower']) site.get(path, (_, reply) => reply.redirect('/tower/'));
      site.get('/tower/api/*', (_, reply) => reply.callNotFound());
      site.get('/tower/*', (_, reply) =>
        reply.sendFile('index.html', PATHS.towerBuild, { maxAge: 0, immutable: false }),
      );
    });
  },
};
