import { defineText } from '../text/translate';

export const mapText = defineText('map', {
  en: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  pt: { map: 'Mapa', zoomIn: 'Aproximar', zoomOut: 'Afastar' },
  es: { map: 'Mapa', zoomIn: 'Acercar', zoomOut: 'Alejar' },
});
