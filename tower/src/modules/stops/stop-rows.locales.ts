import { defineText } from '@haulnote/presentation/text/translate';

export const stopRowsText = defineText('towerStopRows', {
  en: {
    stops_one: '{{count}} stop',
    stops_other: '{{count}} stops',
    selectAll: 'Select all',
    select: 'Select {{name}}',
  },
  pt: {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    selectAll: 'Selecionar todas',
    select: 'Selecionar {{name}}',
  },
  es: {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    selectAll: 'Seleccionar todas',
    select: 'Seleccionar {{name}}',
  },
});
