import { openAsBlob } from 'node:fs';
import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { morningStops } from '../../dev/demo/morning';
import { xmlOf, zipOf } from '../support/import-files';
import { atPlanTime, DEPOT, PLAN_DAY, plannerOf, stopWeighing } from '../support/planner';
import { openPdf } from '../support/pdf';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const invoiceFileOf = ({ customer, addressParts, invoices }, index) =>
  xmlOf(index + 1, {
    more: {
      dest: {
        CNPJ: customer.taxId,
        xNome: customer.name,
        enderDest: {
          xLgr: 'Rua São João',
          nro: index + 1,
          xBairro: addressParts.district,
          xMun: addressParts.city,
          UF: 'RJ',
        },
      },
      transp: { vol: { qVol: 2, pesoB: (invoices[0].weightKg / 2).toFixed(3) } },
    },
  });

test('A morning is planned', async ({ carrier, tower }) => {
  test.slow();
  const { page } = tower;
  for (const [n, name] of 'Ana Bia Caio Duda Enzo Fábio Gil Hugo Ivo João Lia'
    .split(' ')
    .entries()) {
    const vehicle = await carrier.addVehicle(`RJK4B${10 + n}`);
    await carrier.addDriver({ name: `${name} Lopes`, defaultVehicleId: vehicle.id });
  }
  // Earlier deliveries tell where the districts lie.
  const earlier = await carrier.addTrip({ deliveries: morningStops(430).slice(400) });
  await carrier.changeTrip(earlier, { status: 'finished' });
  const zip = zipOf(morningStops(400).map(invoiceFileOf));

  let clicks = 0;
  await page.exposeFunction('countClick', () => clicks++);
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countClick(), true));
  await tower.visit('/');
  await tower.role('link', 'To plan').click();
  await expect(tower.text('Nothing to plan')).toBeVisible();
  await inspectPage(tower, 'plan-empty');
  await tower.role('link', 'Import invoices').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tower.button('Choose files').click(),
  ]);
  await chooser.setFiles({ name: zip.name, buffer: zip.bytes, mimeType: 'application/zip' });
  await tower.button(/^Import/).click({ timeout: 60_000 });
  await page.getByRole('main').locator('a[href$="/plan"]').click({ timeout: 60_000 });
  await expect(tower.text('400 approximate places')).toBeVisible();
  await inspectPage(tower, 'plan-waiting');

  await tower.button('Suggest trips').click();
  await tower.role('group', 'Map on which to place the depot').click();
  await inspectPage(tower, 'plan-suggest');
  await page.getByRole('dialog').locator(tower.button('Suggest trips')).click();
  await expect(tower.button('Stop and show')).toBeVisible();
  await inspectPage(tower, 'plan-searching');
  await expect(tower.text('Every stop fits.')).toBeVisible({ timeout: 60_000 });
  await inspectPage(tower, 'plan-suggested');
  await tower.button('Accept').click();
  await tower.button('Release').click();
  await inspectPage(tower, 'plan-release');
  const available = async () =>
    (await carrier.admin.call(listCompanyTrips, { query: { status: 'available' } })).rows;
  expect(await available()).toEqual([]);
  await tower.button(/^Release \d+ trips$/).click();
  await expect(tower.text(/^\d+ trips were released\.$/)).toBeVisible();

  expect(clicks).toBeGreaterThan(0);
  expect(clicks).toBeLessThanOrEqual(12);
  const trips = await available();
  const [lists] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.button('Loading lists').click(),
  ]);
  const { text } = await openPdf(await openAsBlob(await lists.path()));
  expect(trips.filter(({ code }) => !text.includes(code))).toEqual([]);
  await inspectPage(tower, 'plan-released');
  expect(trips.reduce((sum, trip) => sum + trip.deliveryCount, 0)).toBe(400);
  expect(trips.filter(trip => trip.overloadKg > 0 || !trip.driverId)).toEqual([]);
});

test('An operator plans by district, drawing, dragging and keyboard, and is warned of what will not work', async ({
  server,
  carrier,
  tower,
}) => {
  test.slow();
  const { page } = tower;
  const planner = plannerOf(server, carrier);
  await carrier.addVehicle('RIO3B19');
  await carrier.admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const stopIn = (district, n, kg, more = {}) =>
    stopWeighing(n, kg, {
      lat: -22.91 - (n % 3) / 200,
      lng: -42.85 + n / 150,
      addressParts: { district, city: 'Maricá', state: 'RJ' },
      ...more,
    });
  await planner.addStops([
    ...[3, 1, 4, 2].map(n => stopIn('Centro', n, 300)),
    stopIn('Jacaroá', 5, 400, { window: { from: atPlanTime('05:00'), to: atPlanTime('06:00') } }),
    stopIn('Jacaroá', 6, null, { lat: null, lng: null }),
    stopIn('Jacaroá', 7, 2000),
  ]);
  const [waiting, first, second] = ['Waiting', 'RIO2A18', 'RIO3B19'].map(name =>
    tower.role('group', name),
  );
  const grid = page.getByRole('grid');
  const expectRows = (...numbers) =>
    expect(grid.getByRole('link')).toHaveText(numbers.map(n => `Customer ${n}`));
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await tower.visit(`/plan?day=${PLAN_DAY}`);
  await tower.button('Weight').click();
  await expectRows(6, 3, 1, 4, 2, 5, 7);
  await tower.button('Select by district').click();
  await tower.field('Centro, Maricá').check();
  await inspectPage(tower, 'plan-districts');
  await tower.button('Move to').click();
  await tower.role('menuitem', 'RIO2A18 300 kg to spare').click();
  await expect(first).toContainText('1,200 kg / 1,500 kg');
  await tower.role('row', /Customer 5/).dragTo(first);
  await expect(first).toContainText(/100 kg over.*1 missed window/);

  await grid.focus();
  await press('Space', 'm');
  await expect(tower.role('menuitem', /^RIO2A18/)).toBeFocused();
  await press('ArrowDown', 'Enter');
  await expect(second).toContainText('1 weight unknown');
  await expect(grid).toBeFocused();
  await press('Control+z');
  await expectRows(6, 7);

  await tower.button('RIO2A18').click();
  await grid.focus();
  await press('ArrowDown', 'Alt+ArrowDown');
  await expectRows(3, 4, 1, 2, 5);
  await tower.button('Keep Customer 4 on this vehicle').click();
  await inspectPage(tower, 'plan-draft');
  await tower.button('Best order').click();
  await expect(tower.button('Accept')).toBeVisible();
  await inspectPage(tower, 'plan-best-order');
  await tower.button('Accept').click();
  await expect(grid.getByRole('link').first()).toHaveText('Customer 5');
  await tower.button('Undo').click();
  await expectRows(3, 4, 1, 2, 5);

  await tower.button('Waiting').click();
  await tower.button('Draw to select').click();
  const { x, y, width, height } = await tower
    .role('group', 'Map of the stops to plan')
    .boundingBox();
  await page.mouse.move(x + 5, y + 5 + height / 2);
  await page.mouse.down();
  for (const [right, down] of [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ])
    await page.mouse.move(x + right * width, y + down * height);
  await page.mouse.up();
  await expect(tower.text('7 selected · ≥ 3,600 kg')).toBeVisible();
  await tower.button('Clear the selection').click();
  await tower.button('Draw to select').press('Enter');
  await inspectPage(tower, 'plan-drawing');
  await page.keyboard.press('Enter');
  await expect(tower.text('7 selected · ≥ 3,600 kg')).toBeVisible();

  await tower.button('Suggest trips').click();
  await page.getByRole('dialog').locator(tower.button('Suggest trips')).click();
  await expect(tower.role('row', /Customer 5.*Closes before arrival/)).toBeVisible();
  await expect(tower.role('row', /Customer 7.*Too heavy for any vehicle/)).toBeVisible();
  await inspectPage(tower, 'plan-left-out');
  await tower.button('Discard').click();
  await expect(tower.button('Suggest trips')).toBeFocused();
  await expect(waiting).toContainText('≥ 2,000 kg');

  await tower.button('Release').click();
  await tower.field('Code, RIO2A18').fill('R-1');
  await tower.button('Release 1 trip').click();
  await tower.role('link', 'See the day’s trips').click();
  await expect(tower.role('row', /R-1.*Davi Moreira.*100 kg over/)).toBeVisible();
  await tower.role('link', 'R-1').click();
  await expect(
    tower.text(/^Overloaded: 1,600 kg on .* 1,500 kg\. 1 stop is likely .*: Customer 5\.$/),
  ).toBeVisible();
  await inspectPage(tower, 'plan-trip-warnings');
  await tower.button('Best order').click();
  await tower.button('Accept').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const [trip] = (await carrier.admin.call(listCompanyTrips)).rows;
  expect((await carrier.readTrip(trip)).deliveries[0].customer.name).toBe('Customer 5');
});
