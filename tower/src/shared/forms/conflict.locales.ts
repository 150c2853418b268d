import { defineText } from '@haulnote/presentation/text/translate';

export const conflictText = defineText('towerConflict', {
  en: {
    saved: 'Saved by someone else:',
    theirs: 'Keep theirs',
    mine: 'Replace with mine',
    yes: 'Yes',
    no: 'No',
  },
  pt: {
    saved: 'Salvo por outra pessoa:',
    theirs: 'Manter o dela',
    mine: 'Substituir pelo meu',
    yes: 'Sim',
    no: 'Não',
  },
  es: {
    saved: 'Guardado por otra persona:',
    theirs: 'Dejar lo suyo',
    mine: 'Reemplazar por lo mío',
    yes: 'Sí',
    no: 'No',
  },
});
