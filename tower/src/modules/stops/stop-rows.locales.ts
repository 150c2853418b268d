import { defineText } from '@haulnote/presentation/text/translate';

export const stopRowsText = defineText('towerStopRows', {
  en: {
    stops_one: '{{count}} stop',
    stops_other: '{{count}} stops',
    find: 'Customer, address or invoice',
    selected_one: '{{count}} selected',
    selected_other: '{{count}} selected',
    clearSelection: 'Clear the selection',
    selectAll: 'Select all',
    select: 'Select {{name}}',
  },
  pt: {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    find: 'Cliente, endereço ou NF',
    selected_one: '{{count}} selecionada',
    selected_other: '{{count}} selecionadas',
    clearSelection: 'Limpar a seleção',
    selectAll: 'Selecionar todas',
    select: 'Selecionar {{name}}',
  },
  es: {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    find: 'Cliente, dirección o factura',
    selected_one: '{{count}} seleccionada',
    selected_other: '{{count}} seleccionadas',
    clearSelection: 'Quitar la selección',
    selectAll: 'Seleccionar todas',
    select: 'Seleccionar {{name}}',
  },
});
