import { defineText } from '@haulnote/presentation/text/translate';

export const trackingText = defineText('tracking', {
  en: {
    title: 'Your company tracks trips',
    disclosure:
      'The Control Tower gets your location during this trip, even behind other apps or with the screen locked. It stops when the trip ends.',
    understood: 'Got it',
    isOn: 'Trip tracking is on',
    notification: 'Your company sees where you are until the trip ends.',
  },
  pt: {
    title: 'Sua empresa rastreia as viagens',
    disclosure:
      'A Torre de Controle recebe sua localização nesta viagem, mesmo com outro app aberto ou a tela bloqueada. Isso para quando a viagem termina.',
    understood: 'Entendi',
    isOn: 'Rastreamento da viagem ativo',
    notification: 'Sua empresa vê onde você está até o fim da viagem.',
  },
  es: {
    title: 'Tu empresa rastrea los viajes',
    disclosure:
      'La Torre de Control recibe tu ubicación en este viaje, incluso con otra app abierta o la pantalla bloqueada. Se detiene al terminar el viaje.',
    understood: 'Entendido',
    isOn: 'Rastreo del viaje activo',
    notification: 'Tu empresa ve dónde estás hasta que termine el viaje.',
  },
});
