import accounts from '../../dev/accounts.json' with { type: 'json' };
import { signInStaff } from '../../dev/api-client';
import { seedOnce } from '../../dev/demo/seed';
import { expect, test } from './support/fixtures';

/** Runs in the page: words and controls that reach past the side of the window, or of a box that hides them. */
const findCutOff = () => {
  // Maps and charts pan, and on a phone the grid of stops scrolls sideways.
  const exempt = `.leaflet-container, svg, [aria-hidden=true]${innerWidth < 768 ? ', .stop-rows' : ''}`;
  const hasWords = ({ childNodes }) =>
    [...childNodes].some(node => node.nodeType === Node.TEXT_NODE && node.textContent.trim());
  const isCutOff = element => {
    const { left, right, width } = element.getBoundingClientRect();
    if (width <= 1) return false;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(box);
      if (textOverflow === 'ellipsis') return false;
      const edges = box.getBoundingClientRect();
      const hides = overflowX !== 'visible' || box === document.body;
      if (hides && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return (
      element.matches('.mantine-Button-label') && element.scrollWidth > element.clientWidth + 1
    );
  };
  const cutOff = [...document.body.querySelectorAll('*')]
    .filter(element => hasWords(element) || element.matches('button, input, textarea'))
    .filter(element => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter(element => !element.closest(exempt) && isCutOff(element))
    .map(element => element.getAttribute('aria-label') ?? element.textContent);
  return document.documentElement.scrollWidth > innerWidth ? ['the page', ...cutOff] : cutOff;
};

test('Every page fits a tablet and a phone, and the side bar a short window', async ({
  server,
  newTower,
}) => {
  test.slow();
  await seedOnce(server);
  const admin = await signInStaff(
    server.url,
    accounts.find(({ role }) => role === 'admin'),
  );
  const tower = await newTower(admin, { locale: 'es' });
  const { page } = tower;
  const sizes = [
    [390, 844],
    [768, 1024],
  ];
  const loaded = async () => {
    await page.locator('h1').first().waitFor();
    await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  };
  const expectToFit = async name => {
    await loaded();
    // Each page starts at the size at which the last one ended.
    for (const [width, height] of sizes.reverse()) {
      await page.setViewportSize({ width, height });
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findCutOff), `${name} at ${width}`)
        .toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${width}/${name}.png` });
    }
  };
  const visit = async (path, name = path.slice(1).replaceAll('/', '-')) => {
    await tower.visit(path);
    await expectToFit(name);
  };
  // The side bar is folded away at these widths.
  const follow = async entry => {
    await entry.dispatchEvent('click');
    await expect(entry).toHaveAttribute('aria-current', 'page');
  };
  const tripPath = async code => {
    const trips = server.services.db.selectFrom('trips').select('id').where('code', '=', code);
    return `/trips/${(await trips.executeTakeFirst()).id}`;
  };
  const openDialog = async (button, name) => {
    await tower.button(button).first().click();
    await page.getByRole('dialog').waitFor();
    await expectToFit(name);
  };

  await tower.visit('/shippers');
  await loaded();
  const entries = page.locator('.side-bar a');
  await entries.filter({ hasText: 'Remitentes' }).waitFor();
  for (const language of ['English', 'Português', 'Español']) {
    await page.locator('header [aria-haspopup=menu]').last().click();
    await tower.role('menuitem', new RegExp(`^${language}`)).click();
    await expect(page.getByRole('menu')).toBeHidden();
    await expect(entries.last()).toBeInViewport({ ratio: 1 });
    const spilling = entries.evaluateAll(all =>
      all.filter(entry => entry.scrollHeight > entry.clientHeight).map(entry => entry.textContent),
    );
    expect(await spilling).toEqual([]);
  }

  for (const entry of await entries.all()) {
    const name = (await entry.getAttribute('href')).split('/')[2] || 'board';
    await follow(entry);
    await expectToFit(name);
    if (!['chat', 'customers', 'invoices', 'timesheets'].includes(name)) continue;
    const rowLink = page.locator(`main :is(td, nav) a[href*="/${name}/"]`).first();
    await rowLink.click();
    await expect(rowLink).toBeHidden();
    await expectToFit(`${name}-one`);
  }
  await follow(entries.filter({ hasText: 'Ajustes' }));
  await loaded();
  for (const [index, tab] of (await page.getByRole('tab').all()).slice(1).entries()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expectToFit(`settings-${index + 1}`);
  }
  for (const [list, sheet] of [
    ['trips', 'Trip,Customer,Address,Invoice\nT-9,Padaria Sol,Rua A 1,501'],
    ['vehicles', 'Plate,Model,Capacity\nABC1D23,Sprinter,1500'],
  ]) {
    await tower.visit(`/${list}/import`);
    const file = { name: `${list}.csv`, mimeType: 'text/csv', buffer: Buffer.from(sheet) };
    await page.locator('input[type=file]').setInputFiles(file);
    await page.locator('table').first().waitFor();
    await expectToFit(`${list}-import`);
  }
  await visit('/invoices/packs');
  await follow(entries.filter({ hasText: 'Gastos' }));
  await openDialog('Revisar', 'expense-review');

  const finished = await tripPath('LA-1041');
  await visit(`${finished}/settlement`, 'settlement');
  await visit(`${finished}/closing`, 'closing');
  await openDialog('Contar…', 'closing-count');
  await visit(await tripPath('LA-1043'), 'trip');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(tower.role('grid', 'Paradas').getByText('Empório Dona Zica')).toBeInViewport({
    ratio: 0.5,
  });
  await openDialog('Añadir parada', 'trip-add-stop');
});
