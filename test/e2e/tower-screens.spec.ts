import accounts from '../../dev/accounts.json' with { type: 'json' };
import { signInStaff } from '../../dev/api-client';
import { seedOnce } from '../../dev/demo/seed';
import { expect, test } from './support/fixtures';

/** Runs in the page: words and controls that reach past the side of the window, or of a box that hides them. */
const findCutOff = () => {
  // Maps and charts pan, and on a phone the planner's grid of stops scrolls sideways.
  const exempt = `.leaflet-container, svg, [aria-hidden=true]${innerWidth < 768 ? ', .plan-desk .stop-rows' : ''}`;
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

const SHORT_NAME = 'Empório Dona Zica';

/** A few days of the demo, with all other names as long as real ones get. */
const seedCarrier = async server => {
  await seedOnce(server, { pastDays: 3, waitingStops: 6 });
  const account = accounts.find(({ role }) => role === 'admin');
  const lengthen = (table, ending) => `update ${table} set name = name || ' ${ending}'
    where name <> '${SHORT_NAME}' and company_id = (select company_id from accounts where email = '${account.email}');`;
  // A stop's name is otherwise fixed.
  await server.services.pool.query(`set local haulnote.erasing = 'on';
    ${['customers', 'sites', 'stop_revisions'].map(table => lengthen(table, 'Hortifrutigranjeiros Ltda.')).join('')}
    ${lengthen('accounts', 'de Albuquerque Vasconcelos Guimarães')}
    ${lengthen('shippers', 'Indústria e Distribuidora de Laticínios S.A.')}`);
  return signInStaff(server.url, account);
};

test('Every page fits a tablet and a phone, and the side bar a short window', async ({
  server,
  newTower,
}) => {
  test.slow();
  const tower = await newTower(await seedCarrier(server), { locale: 'pt-BR' });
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
        .poll(() => page.evaluate(findCutOff), { message: `${name} at ${width}`, intervals: [50] })
        .toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${width}/${name}.png` });
    }
  };
  // Loading the Tower anew would cost more than all the checks of a page.
  const goTo = async path => {
    const heading = await page.locator('h1').first().elementHandle();
    await page.evaluate(url => {
      history.pushState({ idx: history.state.idx + 1 }, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/tower${path}`);
    await heading.waitForElementState('hidden');
  };
  const visit = async (path, name) => {
    await goTo(path);
    await expectToFit(name);
  };
  const openRow = async name => {
    const link = page.locator(`main :is(td, nav) a[href*="/${name}/"]`).first();
    await link.click();
    await link.waitFor({ state: 'hidden' });
    await expectToFit(`${name}-one`);
  };
  const openTabs = async name => {
    for (const [index, tab] of (await page.locator('[role=tab]').all()).slice(1).entries()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await expectToFit(`${name}-${index + 1}`);
    }
  };
  const openDialog = async (button, name) => {
    const dialog = page.locator('[role=dialog]');
    await tower.button(button).first().click();
    await dialog.waitFor();
    await expectToFit(name);
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'hidden' });
  };
  const previewImport = async (list, sheet) => {
    await goTo(`/${list}/import`);
    const file = { name: `${list}.csv`, mimeType: 'text/csv', buffer: Buffer.from(sheet) };
    await page.locator('input[type=file]').setInputFiles(file);
    await page.locator('table').first().waitFor();
    await expectToFit(`${list}-import`);
    await page.evaluate(() => history.back());
    await tower.button('Descartar alterações').click();
    await page.locator(`main a[href$="/${list}/import"]`).first().waitFor();
  };
  const findPerson = async () => {
    await tower.role('tab', 'Dados pessoais').click();
    await tower.field('Nome, documento, telefone ou e-mail').fill('Paulo Henrique');
    await page.keyboard.press('Enter');
    await page.locator('table').waitFor();
    await expectToFit('people');
    await openDialog('Apagar', 'erasure');
    await openDialog('Editar aviso', 'privacy-notice');
  };
  const beyond = {
    chat: openRow,
    customers: openRow,
    invoices: openRow,
    timesheets: openRow,
    drivers: () => openDialog(/^Convidar /, 'invitation'),
    expenses: () => openDialog('Analisar', 'expense-review'),
    settings: name => openTabs(name).then(findPerson),
    trips: name =>
      previewImport(name, 'Trip,Customer,Address,Invoice\nT-9,Padaria Sol,Rua A 1,501'),
    vehicles: name => previewImport(name, 'Plate,Model,Capacity\nABC1D23,Sprinter,1500'),
  };

  await tower.visit('/shippers');
  const entries = page.locator('.side-bar a');
  await entries.filter({ hasText: 'Embarcadores' }).waitFor();
  for (const language of ['English', 'Español', 'Português']) {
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
    // The side bar is folded away at these widths.
    await entry.dispatchEvent('click');
    await expect(entry).toHaveAttribute('aria-current', 'page');
    await expectToFit(name);
    await beyond[name]?.(name);
  }

  const tripPath = async code => {
    const trips = server.services.db.selectFrom('trips').select('id').where('code', '=', code);
    return `/trips/${(await trips.executeTakeFirst()).id}`;
  };
  const finished = await tripPath('LA-1041');
  const { rows: partials } = await server.services.pool.query(
    `select deliveries.id from deliveries join trips on trips.id = trip_id where code = 'LA-1043' and deliveries.status = 'partial'`,
  );
  await visit(`/deliveries/${partials[0].id}`, 'delivery');
  await visit('/invoices/packs', 'packs');
  await visit(`${finished}/settlement`, 'settlement');
  await visit(`${finished}/closing`, 'closing');
  await openDialog('Contar…', 'closing-count');
  await visit(await tripPath('LA-1043'), 'trip');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(tower.role('grid', 'Paradas').getByText(SHORT_NAME)).toBeInViewport({
    ratio: 0.5,
  });
  const stopRow = tower.role('grid', 'Paradas').getByRole('row').filter({ hasText: SHORT_NAME });
  await expect(stopRow.getByText('Entregue')).toBeInViewport({ ratio: 0.5 });
  await openDialog('Adicionar parada', 'trip-add-stop');
  await tower.role('grid', 'Paradas').getByText('Tentativa').click();
  await openDialog('Registrar entrega', 'trip-record-delivery');

  await page.setViewportSize({ width: 390, height: 844 });
  await tower.button('Registrar entrega').click();
  const dialog = page.getByRole('dialog');
  const outcomes = dialog.getByRole('radiogroup').last();
  await outcomes.scrollIntoViewIfNeeded();
  await expect(outcomes.getByText('Recusada')).toBeInViewport({ ratio: 0.9 });
  await outcomes.getByText('Parcial').click();
  const count = dialog.locator('[inputmode=decimal]').last();
  await count.fill('9999');
  await dialog.getByRole('button', { name: 'Registrar entrega' }).click();
  const error = dialog.getByText(/^Deve ser \d+ ou menos/);
  await error.waitFor();
  await count.evaluate(field => field.scrollIntoView({ block: 'end' }));
  const { y, height } = await error.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await page.locator('.dialog-footer').boundingBox()).y);
  await tower.button('Cancelar').click();
  await openTabs('trip');
});
