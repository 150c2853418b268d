import { randomUUID } from 'node:crypto';
import { handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { sendLocations } from '@haulnote/contract/locations/own-location.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { accessKeyOf, now } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { act, choose, confirm } from './support/tower-dialogs';
import { actOnStop, stopRow, stopRows } from './support/trip-page';

test('An operator abroad plans a trip in Portuguese, on the company’s clocks', async ({
  carrier,
  newTower,
}) => {
  const [known] = (await carrier.addTrip()).deliveries;
  const tower = await newTower(carrier.admin, { locale: 'pt-BR', timezoneId: 'Europe/Lisbon' });
  await tower.visit('/trips');
  await tower.button('Nova viagem').click();
  await tower.field('Código da viagem').fill('T-1');
  await choose(tower, 'Motorista', /Davi Moreira/);
  await expect(tower.field('Veículo').last()).toHaveValue('RIO2A18');
  await tower.field('Saída prevista').fill('2027-03-01T07:30');
  await tower.button('Criar viagem').click();
  await expect(tower.text('Já está em uso')).toBeVisible();
  await inspectPage(tower, 'trip-new');
  await tower.field('Código da viagem').fill('RJ-0412');
  await confirm(tower, 'Criar viagem');
  await expect(tower.text('Nenhuma parada ainda')).toBeVisible();

  await tower.button('Adicionar parada').click();
  await tower.field('Cliente').fill('Padaria Sol');
  await tower.role('group', 'Mapa para marcar o ponto').click({ position: { x: 250, y: 150 } });
  await expect(tower.field('Ponto')).toHaveValue(/^-?[\d.]+, -?[\d.]+$/);
  await tower.field('Ponto').fill('-22,9194 -42,8186');
  await tower.button('Adicionar nota fiscal').click();
  await tower.field('Número da NF').fill('48213');
  await tower.field('Valor (BRL)').fill('2.000,50');
  await tower.field('Chave de acesso').fill(accessKeyOf(48_213).replace(/.{4}/g, '$& '));
  await tower.button('Adicionar item').click();
  await tower.field('Item 1').fill('Farinha');
  await tower.field('Quantidade 1').fill('dois');
  await tower.button('Salvar').click();
  await expect(tower.field('Endereço')).toBeFocused();
  await expect(tower.text('Digite um número')).toBeVisible();
  await inspectPage(tower, 'stop-new');
  await tower.field('Endereço').fill('Rua das Flores, 12');
  await tower.field('Quantidade 1').fill('2,5');
  await confirm(tower, 'Salvar');

  // The focus is back on the button, so the next stop needs no mouse.
  await tower.page.keyboard.press('Enter');
  await tower.field('Cliente').fill('customer 1');
  await expect(tower.role('option', /^Customer 1/)).toBeVisible();
  await tower.page.keyboard.press('ArrowDown');
  await inspectPage(tower, 'stop-customers');
  await tower.page.keyboard.press('Enter');
  await confirm(tower, 'Salvar');
  await expect(stopRow(tower, 'Customer 1')).toBeVisible();
  await inspectPage(tower, 'trip-planned');

  expect(await carrier.readTrip({ id: tower.page.url().split('/').pop() })).toMatchObject({
    driverId: carrier.driver.id,
    plannedStart: '2027-03-01T10:30:00.000Z',
    deliveries: [
      {
        customer: { name: 'Padaria Sol' },
        lat: -22.9194,
        invoices: [
          { accessKey: accessKeyOf(48_213), totalValue: '2000.50', items: [{ quantity: '2.5' }] },
        ],
      },
      { customerId: known.customerId, addressText: known.addressText, lat: -22.913 },
    ],
  });
});

test('A running trip is edited beside a colleague, reassigned and cancelled', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ stops: 3 });
  const relief = await carrier.addDriver({ name: 'Lia Prado' });
  const [first, second, third] = trip.deliveries;
  const [rice, cheese] = second.invoices[0].items;
  await carrier.driver.start(trip);
  await tower.visit(`/trips/${trip.id}`);

  await actOnStop(tower, 'Customer 2', 'Edit stop');
  await tower.field('Address').fill('Rua Minha, 1');
  await tower.button('Remove item 1').click();
  await carrier.driver.deliver(first);
  await carrier.admin.call(editStop, {
    params: second,
    body: {
      from: { addressText: second.addressText, pin: second, reference: null },
      to: { addressText: 'Rua Dela, 2', pin: { lat: -22.9, lng: -42.8 }, reference: 'PO-7' },
    },
  });
  await tower.button('Save').click();
  await expect(tower.text('Address: Rua Dela, 2')).toBeVisible();
  await expect(tower.field('Address')).toHaveValue('Rua Minha, 1');
  await inspectPage(tower, 'stop-clash');
  await confirm(tower, 'Replace with mine');
  await expect(tower.button('Actions for Customer 2')).toBeFocused();
  await expect(tower.role('article', 'Customer 2')).not.toContainText(rice.description);

  await actOnStop(tower, 'Customer 3', 'Move up');
  await expect(stopRows(tower).nth(1)).toContainText('Customer 3');
  await actOnStop(tower, 'Customer 1', 'Reopen stop');
  await confirm(tower, 'Reopen stop');
  await expect(tower.text('Set aside by the office')).toBeVisible();
  await actOnStop(tower, 'Customer 1', 'Change position');
  await tower.field('Position').fill('3');
  await confirm(tower, 'Save');

  await tower.button('Edit or reassign').click();
  await choose(tower, 'Driver', /Lia Prado/);
  await tower.field('Trip code').fill('MINE');
  await carrier.changeTrip(trip, { code: 'HERS' });
  await tower.button('Save').click();
  await expect(tower.text('Trip code: HERS')).toBeVisible();
  await inspectPage(tower, 'trip-clash');
  await confirm(tower, 'Keep theirs');
  await act(tower, 'HERS', 'Cancel trip');
  await inspectPage(tower, 'trip-cancel');
  await confirm(tower, 'Yes, cancel the trip');

  expect(await carrier.readTrip(trip)).toMatchObject({
    status: 'cancelled',
    driverId: relief.id,
    plannedStart: trip.plannedStart,
    deliveries: [
      { id: third.id },
      {
        addressText: 'Rua Minha, 1',
        lat: null,
        reference: 'PO-7',
        invoices: [{ items: [{ id: cheese.id }] }],
      },
      { id: first.id, status: 'pending', notes: [{ flag: 'reopened' }] },
    ],
  });
  await carrier.addTrip();
  await tower.visit('/trips?status=cancelled&q=rio-2');
  await expect(tower.page.getByRole('row')).toContainText([/Trip/, /HERS.*Lia Prado/]);
  await expect(tower.page.getByRole('row')).toHaveCount(2);
  await inspectPage(tower, 'trips');
});

test('A stop that is handed back shows at once, and moves to another trip with its attempt', async ({
  carrier,
  tower,
}) => {
  const { driver } = carrier;
  const [trip, next] = [await carrier.addTrip(), await carrier.addTrip({ stops: 0 })];
  const [served, closed] = trip.deliveries;
  const ago = minutes => new Date(Date.now() - minutes * 60_000).toISOString();
  await driver.start(trip, { at: ago(9) });
  await tower.visit('/deliveries');
  await expect(tower.role('link', 'Customer 2')).toBeVisible();

  const points = [8, 7].map(minutes => ({
    at: ago(minutes),
    lat: -22.85 - minutes / 100,
    lng: -42.8,
  }));
  await driver.call(sendLocations, { params: trip, body: { points } });
  await driver.spend(trip, { createdAt: ago(4) });
  await driver.log(trip, { type: 'meal_break', at: ago(3) });
  await driver.deliver(served, { createdAt: ago(6), photos: 1 });
  await driver.note(closed, { outcome: 'attempted' });
  await driver.call(handBackDelivery, {
    params: closed,
    body: { id: randomUUID(), tripId: trip.id, at: now() },
  });
  await expect(tower.text('Handed back')).toBeVisible();
  await inspectPage(tower, 'deliveries');
  await tower.role('link', 'Show').click();
  await tower.role('checkbox', 'Select all on this page').check();
  await tower.button('Move to a trip').click();
  await choose(tower, 'Trip', /^T-2/);
  await inspectPage(tower, 'deliveries-move');
  await confirm(tower, 'Move to a trip');
  expect((await carrier.readTrip(next)).deliveries).toMatchObject([
    { id: closed.id, notes: [{ outcome: 'attempted' }] },
  ]);

  await tower.visit(`/trips/${trip.id}?stop=${closed.id}`);
  await expect(tower.role('article', 'Customer 2')).toContainText(/Left this trip.*Now on T-2/);
  await inspectPage(tower, 'trip-former-stop');
  await tower.role('tab', 'Timeline').click();
  await expect(tower.role('list', 'Timeline').getByRole('listitem')).toHaveText([
    /^Trip started.*1\.1 km on the track/,
    /^Delivered · Customer 1.*Ana Conceição/,
    /^Toll · R\$12\.50/,
    /^Meal break/,
    /^Attempted · Customer 2/,
    /^Customer 2 left the trip/,
  ]);
  await inspectPage(tower, 'trip-timeline');
});

test('A disputed invoice is found as printed, and opens on its proof', async ({
  carrier,
  tower,
}) => {
  const trip = await carrier.addTrip({ stops: 55 });
  const disputed = trip.deliveries[53];
  await carrier.driver.start(trip);
  await carrier.driver.deliver(disputed, {
    outcome: 'partial',
    occurrenceCode: '03',
    items: [{ id: disputed.invoices[0].items[0].id, deliveredQuantity: '7' }],
  });
  await tower.visit('/trips');
  await expect(tower.role('link', trip.code)).toBeVisible();

  await tower.page.keyboard.press('Control+k');
  await tower.page.keyboard.type('000.001.054');
  await expect(tower.role('option', /^Customer 54/)).toContainText('Invoice 1054');
  await inspectPage(tower, 'search');
  await tower.page.keyboard.press('Enter');
  const stop = tower.role('article', 'Customer 54');
  await expect(stop.getByAltText('Signature')).toBeInViewport();
  await expect(stop).toContainText('7 of 10 CX');
  await inspectPage(tower, 'search-hit');

  await actOnStop(tower, 'Customer 55', 'Take off the trip');
  await confirm(tower, 'Take off the trip');
  // As a barcode reader types: Enter follows the key at once.
  await tower.field('Search everything').fill(accessKeyOf(1055));
  await tower.page.keyboard.press('Enter');
  await expect(tower.role('heading', 'Stop without a trip')).toBeVisible();
  await act(tower, 'Customer 55', 'Drop');
  await confirm(tower, 'Drop');
  await expect(tower.button('Restore')).toBeVisible();
  await inspectPage(tower, 'stop-dropped');
});
