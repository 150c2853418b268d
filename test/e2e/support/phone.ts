import { expect, type Browser, type Locator } from '@playwright/test';
import { drawCargoPhoto } from '../../../dev/demo/pictures';
import { findersOf } from './finders';

const ALL_ALLOWED = { camera: 'granted', location: 'granted', notifications: 'granted' };

export const openPhone = async (
  browser: Browser,
  url: string,
  { switches = {}, ...options } = {},
) => {
  const localStorage = [
    { name: 'phone-switches', value: JSON.stringify({ ...ALL_ALLOWED, ...switches }) },
  ];
  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(url);
  const finders = findersOf(page);
  const { button, field } = finders;

  const pickFiles = async (opener: Locator, files) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(files);
  };

  return {
    ...finders,
    pickFiles,
    /** Sets the stand-ins' switches, as in `{ isOffline: true }`. */
    set: changes => page.evaluate(given => window.phoneControls.set(given), changes),
    /** The switches, and what the phone shows outside the app. */
    system: () => page.evaluate(() => window.phoneControls.get()),
    restart: () => page.reload(),
    back: () => button(/^(Back|Voltar|Volver)$/).click(),
    expectPending: (count: number) => expect(button(`Sync status, ${count} pending`)).toBeVisible(),

    signIn: async ({ email, password }) => {
      await page.locator('input[autocomplete=email]').fill(email);
      await page.locator('input[type=password]').fill(password);
      await page.keyboard.press('Enter');
    },

    openTrip: ({ code }) => button(new RegExp(`^${code}\\b`)).click(),

    enterOdometer: async (action: 'Start trip' | 'End trip', reading: string) => {
      await button(action).click();
      await field(/odometer$/i).fill(reading);
      await button(action).click();
    },

    sign: async () => {
      const pad = page.getByTestId('signature-pad');
      await pad.hover({ position: { x: 40, y: 100 } });
      const { x, y } = await pad.boundingBox();
      await page.mouse.down();
      for (const step of [1, 2, 3, 4, 5])
        await page.mouse.move(x + 40 + step * 35, y + (step % 2 ? 50 : 115), { steps: 2 });
      await page.mouse.up();
    },

    addPhotos: async (count: number, opener = button(/^(Gallery|Galeria)$/)) => {
      const photos = await Promise.all(
        Array.from({ length: count }, (_, index) => drawCargoPhoto(index)),
      );
      await pickFiles(
        opener,
        photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
    },
  };
};

export type Phone = Awaited<ReturnType<typeof openPhone>>;
