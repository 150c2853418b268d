import { updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import { editOf } from '../support/edits';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

/** Leaves a signed note on a phone whose link is too poor for files. */
const strandNote = async (phone, { driver, addTrip }) => {
  const trip = await addTrip();
  await phone.page.route('**/api/media', route => route.abort());
  await phone.signIn(driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '12000');
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.button('Save').click();
  await phone.expectPending(1);
  return trip;
};

const chooseAction = async (tower, { name }, action) => {
  await tower.button(`Actions for ${name}`).click();
  await tower.role('menuitem', action).click();
};

test('The Tower sees what is still on the phone, and warns before a driver is deactivated', async ({
  carrier,
  phone,
  tower,
}) => {
  await carrier.addDriver({ name: 'Bia Nunes', defaultVehicleId: null });
  await tower.visit('/drivers');
  const row = tower.role('row', /^Davi Moreira/);
  await expect(row).toContainText('Never synced');

  await strandNote(phone, carrier);
  await expect(row).toContainText('1 on the phone');
  await inspectPage(tower, 'drivers');
  await chooseAction(tower, carrier.driver, 'Deactivate');
  const warning = tower.text(/^1 item is still on Davi Moreira’s phone/);
  await expect(warning).toBeVisible();
  await inspectPage(tower, 'driver-deactivate');

  await phone.page.unrouteAll();
  await phone.button(/^Sync status/).click();
  await phone.button('Retry now').click();
  await expect(warning).toBeHidden();
  await tower.button('Deactivate').click();
  await expect(row).toContainText(/All sent.*Inactive/);
  await expect(tower.button('Actions for Davi Moreira')).toBeFocused();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('A password reset returns the phone to Sign-in, and its work goes up at the next sign-in', async ({
  carrier,
  phone,
  tower,
}) => {
  const trip = await strandNote(phone, carrier);
  const firstStop = async () => (await carrier.readTrip(trip)).deliveries[0];
  await tower.visit('/drivers?status=unsent');
  await chooseAction(tower, carrier.driver, 'Reset password');
  await expect(tower.field('New password')).toBeFocused();
  await tower.field('New password').fill('the next password');
  await expect(tower.text(/^1 item is still on/)).toBeVisible();
  await inspectPage(tower, 'driver-reset');
  await tower.button('Reset password').click();

  await expect(phone.text(/^Your session has ended/)).toBeVisible();
  await phone.page.unrouteAll();
  expect(await firstStop()).toMatchObject({ status: 'pending' });
  await phone.signIn({ ...carrier.driver, password: 'the next password' });
  await expect
    .poll(firstStop)
    .toMatchObject({ status: 'delivered', notes: [{ signatureKey: expect.any(String) }] });
});

test('Records and settings are edited beside a colleague, and read back in the audit trail', async ({
  carrier,
  newTower,
}) => {
  await carrier.addTrip();
  const colleague = await carrier.addStaff('operator', 'Otávio Reis');
  const tower = await newTower(carrier.admin, { locale: 'pt-BR' });
  const save = () => tower.button('Salvar').click();

  await tower.visit('/vehicles');
  await tower.button('Editar RIO2A18').click();
  await tower.field('Modelo').fill('Sprinter');
  await tower.field('Capacidade (kg)').fill('2.000');
  await colleague.call(
    updateVehicle,
    editOf(carrier.vehicle, { model: 'Master', plate: 'RIO2A19' }),
  );
  await save();
  await expect(tower.text('Outra pessoa também alterou este campo')).toBeVisible();
  await expect(tower.text('Modelo: Master')).toBeVisible();
  await inspectPage(tower, 'vehicle-conflict');
  await tower.button('Substituir pelo meu').click();
  await expect(tower.role('row', /^RIO2A19 Sprinter Ativo 2\.000/)).toBeVisible();

  await tower.role('link', 'Clientes').click();
  await tower.field('Nome ou CNPJ/CPF').fill('00.000.002');
  await expect(tower.page).toHaveURL(/q=00\.000\.002$/);
  await expect(tower.text('Customer 1')).toBeHidden();
  await tower.button('Editar Customer 2').click();
  await tower.field('CNPJ/CPF').fill('00.000.001/0001-00');
  await save();
  await expect(tower.text('Já está em uso')).toBeVisible();
  await inspectPage(tower, 'customer-taken');
  await tower.button('Cancelar').click();

  await tower.role('link', 'Configurações').click();
  await tower.button('Editar empresa').click();
  await tower.field('Limite de despesa (BRL)').fill('1.250,5');
  await tower.field('Fuso horário').fill('manaus');
  await tower.role('option', 'America/Manaus').click();
  await inspectPage(tower, 'company-edit');
  await save();
  await expect(tower.page.getByText(/R\$\s1\.250,50/)).toBeVisible();
  await inspectPage(tower, 'company');

  await tower.role('tab', 'Tipos de ocorrência').click();
  await tower.button('Editar Order cancelled').click();
  await tower.field('Exige foto').check();
  await tower.field('Tentativa').check();
  await inspectPage(tower, 'occurrence-type-edit');
  await save();
  await expect(
    tower.role('row', /^04 Order cancelled Obrigatória Recusa .*Tentativa/),
  ).toBeVisible();
  await inspectPage(tower, 'occurrence-types');

  await tower.role('tab', 'Operadores').click();
  await tower.button('Editar Olívia Ramos').click();
  await tower.field('Função').click();
  await tower.role('option', 'Operador').click();
  await save();
  await expect(tower.text(/^Este é o único administrador ativo/)).toBeVisible();
  await inspectPage(tower, 'operator-last');
  await tower.button('Cancelar').click();

  await tower.role('link', 'Auditoria').click();
  await expect(tower.role('row', /Olívia Ramos Editou o veículo RIO2A19/)).toContainText(
    'Modelo: Master → Sprinter',
  );
  await expect(tower.role('row', /Editou o tipo de ocorrência/)).toContainText(
    'Exige foto: Não → Sim',
  );
  await inspectPage(tower, 'audit');

  const asOperator = await newTower(colleague);
  await asOperator.visit('/drivers');
  await expect(asOperator.text('Davi Moreira')).toBeVisible();
  await expect(
    asOperator.button(/^(Add|Edit) /).or(asOperator.role('link', 'Settings')),
  ).toHaveCount(0);
});
