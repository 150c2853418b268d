import { defineText } from '../text/translate';

export const loadStateText = defineText('load-state', {
  en: {
    allLoaded_one: 'Load checked: {{count}} invoice on board.',
    allLoaded_other: 'Load checked: all {{count}} invoices on board.',
    missing_one: '{{count}} invoice not loaded ({{numbers}}).',
    missing_other: '{{count}} invoices not loaded ({{numbers}}).',
    unchecked_one: '{{count}} invoice added or changed since the load check ({{numbers}}).',
    unchecked_other: '{{count}} invoices added or changed since the load check ({{numbers}}).',
    takenOff_one: '{{count}} loaded invoice has left this trip. Unload its goods.',
    takenOff_other: '{{count}} loaded invoices have left this trip. Unload their goods.',
  },
  pt: {
    allLoaded_one: 'Carga conferida: {{count}} nota a bordo.',
    allLoaded_other: 'Carga conferida: as {{count}} notas estão a bordo.',
    missing_one: '{{count}} nota não carregada ({{numbers}}).',
    missing_other: '{{count}} notas não carregadas ({{numbers}}).',
    unchecked_one: '{{count}} nota incluída ou alterada após a conferência ({{numbers}}).',
    unchecked_other: '{{count}} notas incluídas ou alteradas após a conferência ({{numbers}}).',
    takenOff_one: '{{count}} nota já carregada saiu desta viagem. Descarregue a mercadoria.',
    takenOff_other: '{{count}} notas já carregadas saíram desta viagem. Descarregue a mercadoria.',
  },
  es: {
    allLoaded_one: 'Carga revisada: {{count}} factura a bordo.',
    allLoaded_other: 'Carga revisada: las {{count}} facturas están a bordo.',
    missing_one: '{{count}} factura sin cargar ({{numbers}}).',
    missing_other: '{{count}} facturas sin cargar ({{numbers}}).',
    unchecked_one: '{{count}} factura añadida o cambiada tras la revisión ({{numbers}}).',
    unchecked_other: '{{count}} facturas añadidas o cambiadas tras la revisión ({{numbers}}).',
    takenOff_one: '{{count}} factura ya cargada salió de este viaje. Descarga su mercancía.',
    takenOff_other: '{{count}} facturas ya cargadas salieron de este viaje. Descarga su mercancía.',
  },
});
