import { cityStops } from '../../dev/demo/stops';
import { createCarrier } from '../support/carrier';
import { expect, test } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';
import { inspectLargeText } from './support/large-text';

test('The trip and delivery screens suit a small phone in Portuguese', async ({
  server,
  newPhone,
}) => {
  test.slow();
  const carrier = await createCarrier(server, { language: 'pt' });
  const trip = await carrier.addTrip({ code: 'LA-1045', deliveries: cityStops(3, 2, 4) });
  await carrier.addTrip({ code: 'LA-1046', deliveries: cityStops(0, 1) });
  const phone = await newPhone({ locale: 'pt-BR', switches: { location: 'askable' } });
  const look = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await inspectPhoneScreen(phone, name);
    await inspectLargeText(phone, name);
  };

  await look('sign-in', phone.button('Entrar'));
  await phone.button('Servidor').click();
  await look('server', phone.button('Verificar e salvar'));
  await phone.button('Cancelar').click();
  await phone.signIn(carrier.driver);
  await look('trips', phone.text('2 viagens'));
  await phone.role('tab', 'Finalizadas').click();
  await look('trips-empty', phone.text('Nenhuma viagem atribuída'));
  await phone.role('tab', 'Disponíveis').click();
  await phone.openTrip(trip);
  await look('trip-available', phone.button('Iniciar viagem'));
  await phone.button('Iniciar viagem').click();
  await look('location-explainer', phone.button('Continuar'));
  await phone.button('Continuar').click();
  await phone.field('Hodômetro').fill('12.000');
  await look('odometer', phone.text('Lido como 12.000 km'));
  await phone.button('Iniciar viagem').click();
  await look('trip-running', phone.text('Próxima parada'));

  await phone.set({ isOffline: true });
  await phone.button(/Empório Dona Zica/).click();
  await look('delivery', phone.button('Abrir na navegação'));
  await phone.button('Registrar entrega').click();
  await phone.sign();
  await look('note', phone.button('Limpar assinatura'));
  await phone.role('radio', 'Parcial').click();
  await phone
    .button(/^NF \d/)
    .first()
    .click();
  await phone.page.locator('input[inputmode=decimal]').first().fill('1');
  await phone.button('Salvar').click();
  await look('note-problems', phone.text('Escolha uma ocorrência'));
  await phone.button(/^Ocorrência/).click();
  await look('occurrences', phone.role('radio', 'Pedido cancelado'));
  await phone.role('radio', /^Avaria parcial/).click();
  await phone.addPhotos(3);
  await look('note-photos', phone.button('Foto 3'));
  await phone.button('Salvar').click();
  await phone.text('local').scrollIntoViewIfNeeded();
  await look('trip-stops', phone.text('local'));
  await phone.button(/Empório Dona Zica/).click();
  await look('delivery-resolved', phone.button('Foto 3'));
  await phone.button('Foto 2').click();
  await look('photo-viewer', phone.text('Foto 2 / 3'));
  await phone.button('Fechar').click();
  await phone.back();
  await phone.button('Ler nota fiscal').click();
  await look('scanner', phone.field('Barcode'));
  await phone.back();
  await phone.back();

  await look('trips-offline', phone.text('4 itens salvos neste celular'));
  await phone.button(/^Sincronização/).click();
  await look('sync-status', phone.text('4 itens pendentes'));
  await phone.back();
  await phone.button('Perfil').click();
  await look('profile', phone.text('Davi Moreira'));
  await phone.button('Alterar senha').click();
  await look('password', phone.field('Senha atual'));
  await phone.button('Fechar').click();
  await phone.button('Sair').click();
  await look('sign-out', phone.button('Sair mesmo assim'));
});
