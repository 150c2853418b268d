import { defineText } from '@haulnote/presentation/text/translate';

export const formerTripsText = defineText('formerTrips', {
  en: {
    title: 'Passed to another driver',
    settlement: 'Your settlement for {{code}}',
  },
  pt: {
    title: 'Passadas a outro motorista',
    settlement: 'Seu acerto da viagem {{code}}',
  },
  es: {
    title: 'Pasados a otro conductor',
    settlement: 'Tu liquidación de {{code}}',
  },
});
