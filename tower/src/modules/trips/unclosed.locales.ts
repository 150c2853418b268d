import { defineText } from '@haulnote/presentation/text/translate';

export const unclosedText = defineText('towerUnclosedTrips', {
  en: {
    'state.not_checked_in': 'Not checked in',
    'state.not_settled': 'Not settled',
    closeTrip: 'Close trip',
  },
  pt: {
    'state.not_checked_in': 'Sem conferência',
    'state.not_settled': 'Sem acerto',
    closeTrip: 'Fechar viagem',
  },
  es: {
    'state.not_checked_in': 'Sin recepción',
    'state.not_settled': 'Sin liquidar',
    closeTrip: 'Cerrar viaje',
  },
});
