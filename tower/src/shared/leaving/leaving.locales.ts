import { defineText } from '@haulnote/presentation/text/translate';

export const leavingText = defineText('towerLeaving', {
  en: {
    title: 'Discard your changes?',
    hint: 'What you did here has not been saved.',
    keep: 'Keep working',
    discard: 'Discard changes',
  },
  pt: {
    title: 'Descartar as alterações?',
    hint: 'O que você fez aqui ainda não foi salvo.',
    keep: 'Continuar aqui',
    discard: 'Descartar alterações',
  },
  es: {
    title: '¿Descartar los cambios?',
    hint: 'Lo que hiciste aquí aún no se ha guardado.',
    keep: 'Seguir aquí',
    discard: 'Descartar cambios',
  },
});
