import { defineText } from '@haulnote/presentation/text/translate';

export const reportsNavText = defineText('reportsNav', {
  en: {
    title: 'Reports',
  },
  pt: {
    title: 'Relatórios',
  },
  es: {
    title: 'Informes',
  },
});
