import { defineText } from '@haulnote/presentation/text/translate';
import { rowText } from '../../shared/lists/row.locales';
import { vehicleFieldText } from './vehicle-field.locales';

export const vehiclesText = defineText('towerVehicles', {
  en: {
    ...rowText.en,
    ...vehicleFieldText.en,
    title: 'Vehicles',
    search: 'Plate or model',
    lastOdometer: 'Last odometer',
    trips: 'Trips',
    add: 'Add vehicle',
    edit: 'Edit vehicle',
    activeHint: 'An inactive vehicle keeps its trips, but cannot be chosen for new ones.',
    empty: 'No vehicles yet',
    emptyHint: 'Every trip needs a vehicle. Add the first one, or import your whole fleet.',
    trackerHint: 'Optional. The identifier that its tracker reports, often an IMEI.',
  },
  pt: {
    ...rowText.pt,
    ...vehicleFieldText.pt,
    title: 'Veículos',
    search: 'Placa ou modelo',
    lastOdometer: 'Último hodômetro',
    trips: 'Viagens',
    add: 'Adicionar veículo',
    edit: 'Editar veículo',
    activeHint: 'Um veículo inativo mantém suas viagens, mas não pode ser escolhido para novas.',
    empty: 'Nenhum veículo ainda',
    emptyHint: 'Toda viagem precisa de um veículo. Adicione o primeiro ou importe a frota inteira.',
    trackerHint: 'Opcional. O identificador que o rastreador informa, em geral o IMEI.',
  },
  es: {
    ...rowText.es,
    ...vehicleFieldText.es,
    title: 'Vehículos',
    search: 'Matrícula o modelo',
    lastOdometer: 'Último odómetro',
    trips: 'Viajes',
    add: 'Añadir vehículo',
    edit: 'Editar vehículo',
    activeHint: 'Un vehículo inactivo conserva sus viajes, pero no se puede elegir para otros.',
    empty: 'Aún no hay vehículos',
    emptyHint: 'Todo viaje necesita un vehículo. Añade el primero o importa toda tu flota.',
    trackerHint: 'Opcional. El identificador que envía su rastreador, a menudo el IMEI.',
  },
});
