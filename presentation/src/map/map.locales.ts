import { defineText } from '../text/translate';

export const mapText = defineText('map', {
  en: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out', vehicles: '{{count}} vehicles' },
  pt: { map: 'Mapa', zoomIn: 'Aproximar', zoomOut: 'Afastar', vehicles: '{{count}} veículos' },
  es: { map: 'Mapa', zoomIn: 'Acercar', zoomOut: 'Alejar', vehicles: '{{count}} vehículos' },
});
