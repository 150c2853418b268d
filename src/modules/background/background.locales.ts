import { defineText } from '@haulnote/presentation/text/translate';

export const backgroundText = defineText('background', {
  en: {
    topicName: 'Trip in progress',
    title: 'Trip {{code}} in progress',
    body: 'Your records and chat stay in sync.',
  },
  pt: {
    topicName: 'Viagem em andamento',
    title: 'Viagem {{code}} em andamento',
    body: 'Seus registros e o chat continuam sincronizando.',
  },
  es: {
    topicName: 'Viaje en curso',
    title: 'Viaje {{code}} en curso',
    body: 'Los registros y el chat siguen sincronizándose.',
  },
});
