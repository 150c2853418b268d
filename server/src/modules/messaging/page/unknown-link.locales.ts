import { defineText } from '@haulnote/presentation/text/translate';

export const unknownLinkText = defineText('unknownLink', {
  en: {
    title: 'This link is not valid',
    hint: 'Check that you opened the whole address in the message.',
  },
  pt: {
    title: 'Este link não é válido',
    hint: 'Confira se você abriu o endereço completo da mensagem.',
  },
  es: {
    title: 'Este enlace no es válido',
    hint: 'Compruebe que abrió la dirección completa del mensaje.',
  },
});
