import { regionAreaOf } from '@haulnote/contract/map/region.rule';
import { tileKeysAround } from '@haulnote/contract/map/trip-tiles.rule';
import { expect } from '@playwright/test';
import { LABELS, LAYERS } from '../../../server/src/modules/map/painter/draw/style';
import { cityExtract, PORTO_ALEGRE_CENTRE } from '../../support/made-up-city';

// A task's process must start first, and then it draws.
export const WHILE_TASK_RUNS = { timeout: 60_000 };

export const chooseFile = async ({ page }, opener, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
};

export const drawStreetsAs = async (tower, name) => {
  await tower.field('Region name').fill(name, WHILE_TASK_RUNS);
  await tower.button('Draw streets').click();
  await expect(tower.button(`Actions for ${name}`)).toBeVisible(WHILE_TASK_RUNS);
};

/** An administrator adds the made-up streets of `PORTO_ALEGRE_CENTRE`. */
export const addStreets = async (tower, file = cityExtract()) => {
  await tower.visit('/settings/maps');
  await chooseFile(tower, tower.button('Upload extract'), file);
  await drawStreetsAs(tower, 'Porto Alegre');
};

export const streetImagesIn = scope => scope.locator('img.map-streets');

/** Runs in the page: how many pixels of each colour the images show within their map. */
const countShownPixels = (images, colours) => {
  const view = images[0]?.closest('.pin-map').getBoundingClientRect();
  if (!view?.width) return colours.map(() => 0);
  const canvas = new OffscreenCanvas(view.width, view.height).getContext('2d');
  for (const image of images) {
    const { x, y, width, height } = image.getBoundingClientRect();
    if (image.naturalWidth && getComputedStyle(image).visibility === 'visible')
      canvas.drawImage(image, x - view.x, y - view.y, width, height);
  }
  const { data } = canvas.getImageData(0, 0, view.width, view.height);
  return colours.map(rgb => {
    let count = 0;
    for (let at = 0; at < data.length; at += 4)
      if (rgb.every((value, channel) => Math.abs(data[at + channel] - value) < 8)) count++;
    return count;
  });
};

/** The map in this page or frame shows the company's own avenues and street names. */
export const expectStreetsIn = scope => {
  const colours = [LAYERS.primary, LABELS.street].map(({ colour }) => [
    ...Buffer.from(colour.slice(1), 'hex'),
  ]);
  return expect
    .poll(async () =>
      Math.min(...(await streetImagesIn(scope).evaluateAll(countShownPixels, colours))),
    )
    .toBeGreaterThan(20);
};

/** Runs in the page: the tiles that the phone has written down as whole. */
const storedTileKeys = async () => {
  const settled = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await settled(indexedDB.open('haulnote-rows'));
  const rows = await settled(database.transaction('rows').objectStore('rows').getAll());
  database.close();
  return rows.join().match(/\b1\d-\d+-\d+\b/g) ?? [];
};

/**
 * From a signed-in phone's trip list: cuts the signal once the tiles are stored, restarts the app, and
 * finds the streets of `addStreets` on the trip's map. The trip needs its `code` and its stops' pins.
 */
export const expectStreetsOffline = async (phone, trip, bounds = PORTO_ALEGRE_CENTRE) => {
  // Nothing on screen tells of the fetching, so this waits for the phone's storage.
  await expect
    .poll(() => phone.page.evaluate(storedTileKeys))
    .toEqual(expect.arrayContaining(tileKeysAround([regionAreaOf(bounds)], trip.deliveries)));
  await phone.set({ isOffline: true });
  await phone.page.route('**/api/**', route => route.abort());
  await phone.restart();
  await phone.openTrip(trip);
  await phone.button('Map').click();
  await expectStreetsIn(phone.page.frameLocator('iframe'));
  await phone.page.unroute('**/api/**');
};
