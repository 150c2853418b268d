import { defineText } from '@haulnote/presentation/text/translate';
import { stopActionsText } from './stop-actions.locales';

export const moveText = defineText('towerMove', {
  en: {
    ...stopActionsText.en,
    destination: 'Where to',
    'destination.open': 'An open trip',
    'destination.new': 'A new trip',
    'error.code_taken': 'Another trip has this code.',
  },
  pt: {
    ...stopActionsText.pt,
    destination: 'Para onde',
    'destination.open': 'Uma viagem aberta',
    'destination.new': 'Uma nova viagem',
    'error.code_taken': 'Outra viagem já tem este código.',
  },
  es: {
    ...stopActionsText.es,
    destination: 'A dónde',
    'destination.open': 'Un viaje abierto',
    'destination.new': 'Un viaje nuevo',
    'error.code_taken': 'Otro viaje ya tiene este código.',
  },
});
