import { defineText } from '@haulnote/presentation/text/translate';

export const cardText = defineText('towerInvitationCard', {
  en: {
    qrCode: 'The invitation’s QR code',
    steps: 'In the Haulnote app, tap “Use an invitation”. Then scan the QR code, or type:',
    validity: 'Works once, until {{when}}. Keep it to yourself.',
  },
  pt: {
    qrCode: 'QR code do convite',
    steps: 'No aplicativo Haulnote, toque em “Usar um convite”. Depois leia o QR code ou digite:',
    validity: 'Vale uma vez, até {{when}}. Não o repasse a ninguém.',
  },
  es: {
    qrCode: 'Código QR de la invitación',
    steps: 'En la app Haulnote, toca «Usar una invitación». Luego escanea el código QR o escribe:',
    validity: 'Sirve una vez, hasta el {{when}}. No la compartas.',
  },
});
