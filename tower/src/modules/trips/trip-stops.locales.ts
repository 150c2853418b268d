import { defineText } from '@haulnote/presentation/text/translate';
import { refusalText } from '../stops';

export const tripStopsText = defineText('towerTripStops', {
  en: {
    ...refusalText.en,
    time: 'Time',
    anyStatus: 'Any status',
    'error.plan_changed': 'The trip’s stops have just changed, so their order was left as it is.',
    notAccepted: 'No acceptance',
  },
  pt: {
    ...refusalText.pt,
    time: 'Hora',
    anyStatus: 'Qualquer situação',
    'error.plan_changed': 'As paradas da viagem acabaram de mudar, então a ordem foi mantida.',
    notAccepted: 'Sem aceite',
  },
  es: {
    ...refusalText.es,
    time: 'Hora',
    anyStatus: 'Cualquier estado',
    'error.plan_changed': 'Las paradas del viaje acaban de cambiar, así que se mantuvo su orden.',
    notAccepted: 'Sin aceptación',
  },
});
