import { defineText } from '@haulnote/presentation/text/translate';

/** The audit trail names these fields as their own page does. */
export const vehicleFieldText = defineText('towerVehicleFields', {
  en: {
    plate: 'Plate',
    model: 'Model',
    capacityKg: 'Capacity (kg)',
    trackerId: 'Tracker id',
  },
  pt: {
    plate: 'Placa',
    model: 'Modelo',
    capacityKg: 'Capacidade (kg)',
    trackerId: 'ID do rastreador',
  },
  es: {
    plate: 'Matrícula',
    model: 'Modelo',
    capacityKg: 'Capacidad (kg)',
    trackerId: 'ID del rastreador',
  },
});
