import type { Browser } from '@playwright/test';
import { findersOf } from './finders';

export const openTower = async (browser: Browser, serverUrl: string, account, options = {}) => {
  const context = await browser.newContext({
    viewport: { width: 1366, height: 768 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    ...options,
  });
  if (account) {
    const [name, value] = account.headers.cookie.split('=');
    await context.addCookies([{ name, value, url: serverUrl }]);
  }
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) => {
      throw new Error(
        `The content policy's ${violatedDirective} refused ${blockedURI} in ${sourceFile}`,
      );
    }),
  );
  const openTab = async () => {
    const page = await context.newPage();
    return { ...findersOf(page), visit: (path: string) => page.goto(`${serverUrl}/tower${path}`) };
  };
  return { ...(await openTab()), openTab };
};

export type Tower = Awaited<ReturnType<typeof openTower>>;
