import { pathToFileURL } from 'node:url';
import { tones } from '@haulnote/presentation/look/palette';
import { cityStops, longHaulStops } from '../../dev/demo/stops';
import { pointAt, report } from '../support/points';
import { plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';

const CREDIT = '© OpenStreetMap contributors';

const mapOf = ({ page }) => {
  const frame = page.frameLocator('iframe');
  return {
    frame,
    pins: frame.getByRole('button', { name: /^(Stop|Parada) \d/ }),
    pin: number => frame.getByRole('button', { name: new RegExp(`^(Stop|Parada) ${number}:`) }),
    position: frame.getByRole('img', { name: /Your position|Sua posição/ }),
    /** The zoom levels of the files on show, once every one of them has loaded. */
    levels: () =>
      frame
        .locator('img')
        .evaluateAll(images =>
          images.every(image => image.complete && image.naturalWidth === 256)
            ? [...new Set(images.map(({ src }) => Number(src.split('/').at(-3))))]
            : [],
        ),
  };
};

const expectFitted = async (map, count) => {
  await expect(map.pins).toHaveCount(count);
  for (const pin of await map.pins.all()) await expect(pin).toBeInViewport({ ratio: 1 });
};

const rgbOf = ({ solid }) => `rgb(${Buffer.from(solid.slice(1), 'hex').join(', ')})`;

test('Acceptance 10: with location denied, the map shows the pins and a permission banner', async ({
  carrier,
  newPhone,
}) => {
  const trip = await carrier.addTrip({ deliveries: cityStops(0, 2, 3, 4, 5, 11) });
  await carrier.driver.start(trip);
  await carrier.driver.deliver(trip.deliveries[0]);
  await carrier.driver.note(trip.deliveries[1]);
  const phone = await newPhone({ switches: { location: 'blocked' } });
  const map = mapOf(phone);
  const banner = phone.text('Allow location to see where you are on the map.');
  await phone.signIn(carrier.driver);
  await phone.role('tab', 'In progress').click();
  await phone.openTrip(trip);
  await phone.button('Map').click();

  await expect(banner).toBeVisible();
  await expectFitted(map, 5);
  await expect(map.pins).toHaveText(['1', '2', '3', '4', '5']);
  await expect(map.pin(1)).toHaveCSS('background-color', rgbOf(tones.done));
  await expect(map.pin(2)).toHaveCSS('background-color', rgbOf(tones.failed));
  await expect(map.pin(3)).toHaveCSS('background-color', rgbOf(tones.action));
  await expect(map.position).toHaveCount(0);
  await expect(map.frame.getByText(CREDIT)).toBeVisible();
  await expect.poll(map.levels).toEqual([15]);
  await inspectPhoneScreen(phone, 'map-denied');

  await map.pin(3).click();
  await expect(phone.button('Open in navigation')).toBeVisible();
  await expect(phone.text('Restaurante Tainha Dourada').first()).toBeVisible();
  await phone.back();
  await carrier.driver.deliver(trip.deliveries[2]);
  await expect(map.pin(3)).toHaveAccessibleName('Stop 3: Restaurante Tainha Dourada, Delivered');

  await phone.set({ isInBackground: true });
  await phone.set({ isInBackground: false, location: 'granted' });
  await expect(map.position).toBeInViewport();
  await expect(banner).toBeHidden();
  await expectFitted(map, 5);
  await inspectPhoneScreen(phone, 'map-city');

  await expect(phone.text('1 stop has no pin')).toBeVisible();
  await phone.button('Show').click();
  await phone.button(/6\. Sítio Recanto das Garças/).click();
  await expect(phone.button('Open in navigation')).toBeVisible();
});

test('A long haul is drawn with no signal, asks no other host, and is never blank', async ({
  carrier,
  newPhone,
  phoneUrl,
}) => {
  const trip = await carrier.addTrip({ deliveries: longHaulStops() });
  const phone = await newPhone();
  const map = mapOf(phone);
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await expect(phone.button('Map')).toBeVisible();
  await phone.set({ isOffline: true });
  const requests = [];
  phone.page.context().on('request', request => requests.push(request));
  await phone.button('Map').click();

  await expectFitted(map, 3);
  await expect(map.position).toBeInViewport();
  await expect.poll(map.levels).toEqual([6]);
  await inspectPhoneScreen(phone, 'map-long-haul');

  await phone.set({ isInBackground: true, position: { lat: 38.72, lng: -9.14 } });
  await phone.set({ isInBackground: false });
  await expect(map.position).not.toBeInViewport();
  await phone.button('My position').click();
  await expect(map.position).toBeInViewport();
  await map.frame.getByRole('button', { name: 'Zoom in' }).click();
  await expect(map.frame.locator('img').last()).toHaveCSS('width', '1024px');
  await expect.poll(map.levels).toEqual([5]);
  await phone.button('Whole trip').click();
  await expectFitted(map, 3);

  const ofThePage = requests.filter(request => request.frame().parentFrame());
  expect(ofThePage.length).toBeGreaterThan(5);
  for (const request of ofThePage) expect(request.url()).toContain(`${phoneUrl}map/`);
  for (const request of requests) expect(new URL(request.url()).host).toBe(new URL(phoneUrl).host);
});

test('Stops at one address can each be tapped, and a name with markup stays text', async ({
  carrier,
  newPhone,
}) => {
  const name = '<img src=x onerror=alert(1)> "Zé" & </script>';
  const first = plannedStop(1);
  const second = { ...plannedStop(2), lat: first.lat, lng: first.lng };
  second.customer.name = name;
  const trip = await carrier.addTrip({ deliveries: [first, second, ...cityStops(11)] });
  const pinless = await carrier.addTrip({ deliveries: cityStops(11, 11) });
  const phone = await newPhone({ locale: 'pt-BR', switches: { location: 'askable' } });
  const map = mapOf(phone);
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.button('Mapa').click();

  await expect(map.pin(2)).toHaveAccessibleName(`Parada 2: ${name}, Pendente`);
  await expect(map.frame.locator('img[src=x]')).toHaveCount(0);
  await expect.poll(map.levels).toEqual([16]);
  await inspectPhoneScreen(phone, 'map-one-address');
  await map.pin(2).click();
  await expect(phone.text(name).first()).toBeVisible();
  await phone.back();

  await map.pin(1).click({ trial: true });
  const disc = await map.pin(1).boundingBox();
  await phone.page.mouse.click(disc.x - 5, disc.y + disc.height / 2);
  await expect(phone.text('Customer 1').first()).toBeVisible();

  for (const landmark of ['Minha posição', 'Mapa', new RegExp(`^${pinless.code}`)]) {
    await phone.back();
    await expect(phone.button(landmark)).toBeVisible();
  }
  await phone.openTrip(pinless);
  await phone.button('Mapa').click();
  await expect(phone.text('2 paradas sem ponto no mapa')).toBeVisible();
  await phone.button('Ver paradas').click();
  await expect(phone.button(/Sítio Recanto das Garças/)).toHaveCount(2);
  await inspectPhoneScreen(phone, 'map-no-pins');
});

test('The map page works from its bundled files, as an Android WebView opens it', async ({
  page,
}) => {
  const point = { lat: -22.9174, lng: -42.8192 };
  const pins = [{ ...point, id: 'a', kind: 'stop', text: '1', label: 'Stop 1', colour: 'navy' }];
  await page.goto(pathToFileURL('.cache/phone-preview/map/index.html').href);
  await page.evaluate(
    data => {
      window.ReactNativeWebView = {
        postMessage: event => (document.title = `Pressed ${JSON.parse(event).pressedPin}`),
      };
      document.dispatchEvent(new MessageEvent('message', { data }));
    },
    JSON.stringify({ frame: [point], pins }),
  );
  await page.getByRole('button', { name: 'Stop 1' }).press('Enter');

  await expect(page).toHaveTitle('Pressed a');
  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 256);
});

test('The Tower draws its map from its own server alone', async ({ carrier, server, tower }) => {
  const trip = await carrier.addTrip();
  await carrier.driver.start(trip);
  await report(carrier.driver, trip, pointAt(0));
  const hosts = new Set();
  tower.page.on('request', request => hosts.add(new URL(request.url()).host));
  await tower.visit('/');

  const map = tower.page.getByRole('group').filter({ hasText: CREDIT });
  await expect(map.getByRole('button', { name: carrier.vehicle.plate })).toBeInViewport();
  await expect(map.locator('img[src*="/tiles/16/"]').first()).toHaveJSProperty('naturalWidth', 256);
  expect([...hosts]).toEqual([new URL(server.url).host]);
});
