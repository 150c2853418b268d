import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { newToken } from '../../core/access/secrets';
import { isOverHttps } from '../../core/http/same-origin';
import type { ServerModule } from '../../core/module';
import { PATHS } from '../../paths';

// Vite leaves this in the page for each answer to replace.
const NONCE_MARK = '__CSP_NONCE__';

const sendTower = async (reply: FastifyReply, isSecure: boolean): Promise<FastifyReply> => {
  const nonce = newToken();
  reply.helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        scriptSrc: "'self'",
        styleSrc: ["'self'", `'nonce-${nonce}'`],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: "'self'",
        formAction: "'self'",
        baseUri: "'none'",
        frameAncestors: "'none'",
      },
    },
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
    // Browsers refuse these over plain HTTP, which a depot's own network may use.
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
  });
  const page = await readFile(`${PATHS.towerBuild}/index.html`, 'utf8');
  return reply
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(page.replaceAll(NONCE_MARK, nonce));
};

/** Serves the built Tower. In development Vite does, and there may be no build. */
export const towerFilesModule: ServerModule = {
  setUp: async (app, { settings }) => {
    if (!existsSync(PATHS.towerBuild)) return;
    // Helmet's hooks stay in this scope, so that they cost the drivers' routes nothing.
    await app.register(async site => {
      await site.register(helmet, { global: false });
      await site.register(fastifyStatic, {
        root: `${PATHS.towerBuild}/assets`,
        prefix: '/tower/assets/',
        maxAge: '1y',
        immutable: true,
        preCompressed: true,
      });
      for (const path of ['/', '/tower']) site.get(path, (_, reply) => reply.redirect('/tower/'));
      site.get('/tower/api/*', (_, reply) => reply.callNotFound());
      site.get('/tower/*', (request, reply) =>
        sendTower(reply, isOverHttps(request, settings.PUBLIC_URL)),
      );
    });
  },
};
