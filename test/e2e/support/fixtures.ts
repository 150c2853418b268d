import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { servePhonePreview } from '../../support/builds';
import { createCarrier, type Carrier } from '../../support/carrier';
import { startTestServer, type TestServer } from '../../support/server';
import { openPhone, type Phone } from './phone';
import { openTower, type Tower } from './tower';

interface PerTest {
  carrier: Carrier;
  /** The app at its Sign-in screen, on a phone of its own. */
  newPhone(options?: BrowserContextOptions & { switches?: object }): Promise<Phone>;
  phone: Phone;
  /** A browser signed in to the Tower as this account, or signed out for null. */
  newTower(
    account: { headers: Record<string, string> } | null,
    options?: BrowserContextOptions,
  ): Promise<Tower>;
  /** The Tower as the carrier's administrator. */
  tower: Tower;
}

/** Lends a way to open pages, then closes them and fails the test if one of them threw. */
const lendPages = async (open, provide) => {
  const opened = [];
  const errors = [];
  await provide(async (...options) => {
    const actor = await open(...options);
    opened.push(actor.page.on('pageerror', error => errors.push(error.stack)));
    return actor;
  });
  await Promise.all(opened.map(page => page.context().close()));
  expect(errors).toEqual([]);
};

export const test = base.extend<
  PerTest,
  { serverSettings: object; server: TestServer; phoneUrl: string }
>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await startTestServer(serverSettings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  phoneUrl: [
    async ({ server }, provide) => {
      const preview = await servePhonePreview(server.url);
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],
  carrier: async ({ server }, provide) => provide(await createCarrier(server)),
  newPhone: ({ browser, phoneUrl }, provide) =>
    lendPages(options => openPhone(browser, phoneUrl, options), provide),
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
  newTower: ({ browser, server }, provide) =>
    lendPages((account, options) => openTower(browser, server.url, account, options), provide),
  tower: async ({ newTower, carrier }, provide) => provide(await newTower(carrier.admin)),
});

export { expect };
