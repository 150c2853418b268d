import { resolve } from 'node:path';
import { build, preview } from 'vite';
import { phoneProxy } from '../../dev/proxies';

const PHONE = {
  configFile: 'dev/phone/vite.config.ts',
  logLevel: 'silent',
  build: { outDir: resolve('.cache/phone-preview'), emptyOutDir: true },
} as const;

/** The production builds of the server and the Tower, and an optimised build of the app's browser preview. */
export const buildAll = () =>
  Promise.all([
    build({ configFile: 'server/vite.config.ts', logLevel: 'error' }),
    build({ configFile: 'tower/vite.config.ts', logLevel: 'error' }),
    build(PHONE),
  ]);

export const servePhonePreview = async (serverUrl: string) => {
  const server = await preview({
    ...PHONE,
    preview: { host: '127.0.0.1', port: 0, proxy: phoneProxy(serverUrl) },
  });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
};
