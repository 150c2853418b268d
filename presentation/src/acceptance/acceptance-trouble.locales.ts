import { defineText } from '../text/translate';

export const acceptanceTroubleText = defineText('acceptanceTrouble', {
  en: {
    failed: 'Acceptance link not sent',
    expired: 'Acceptance link expired',
    declined: 'Acceptance declined',
  },
  pt: {
    failed: 'Link de aceite não enviado',
    expired: 'Link de aceite expirado',
    declined: 'Aceite recusado',
  },
  es: {
    failed: 'Enlace de aceptación no enviado',
    expired: 'Enlace de aceptación caducado',
    declined: 'Aceptación rechazada',
  },
});
