import { defineText } from '@haulnote/presentation/text/translate';

export const reactivationText = defineText('towerReactivation', {
  en: {
    'error.taken':
      'Their e-mail address is in use at another carrier. Change it or empty it, then reactivate them.',
  },
  pt: {
    'error.taken':
      'O e-mail está em uso em outra transportadora. Troque-o ou apague-o e depois reative a conta.',
  },
  es: {
    'error.taken':
      'Su correo se usa en otro transportista. Cámbialo o bórralo y luego reactiva la cuenta.',
  },
});
