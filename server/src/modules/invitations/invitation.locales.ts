import { defineText } from '@haulnote/presentation/text/translate';

/** `message` keeps to GSM's basic alphabet. */
export const invitationText = defineText('invitationPage', {
  en: {
    message: 'your invitation to the Haulnote driver app: {{link}}',
    'title.open': 'Your invitation to Haulnote',
    'hint.open': 'Haulnote is the app for your trips and deliveries.',
    install: 'Install Haulnote on your phone. Your company tells you where to get it.',
    copy: 'Copy this link, or the whole message:',
    paste: 'Open the app, tap “Use an invitation” and paste it.',
    validity: 'It works once, until {{when}}. Keep it to yourself.',
    'title.invitation_unknown': 'This invitation is not valid',
    'hint.invitation_unknown':
      'A newer one may have replaced it. Open the latest message, or ask your company for a new one.',
    'title.invitation_used': 'This invitation has been used',
    'hint.invitation_used': 'If that was not you, ask your company for a new one right away.',
    'title.invitation_expired': 'This invitation has expired',
    'hint.invitation_expired': 'Ask your company for a new one.',
    'title.rate_limited': 'Too many tries',
    'hint.rate_limited': 'Wait 15 minutes and open the link again.',
  },
  pt: {
    message: 'seu convite para o app de motorista Haulnote: {{link}}',
    'title.open': 'Seu convite para o Haulnote',
    'hint.open': 'O Haulnote é o aplicativo das suas viagens e entregas.',
    install: 'Instale o Haulnote no celular. Sua empresa informa onde baixar.',
    copy: 'Copie este link, ou a mensagem inteira:',
    paste: 'Abra o aplicativo, toque em “Usar um convite” e cole.',
    validity: 'Vale uma vez, até {{when}}. Não o repasse a ninguém.',
    'title.invitation_unknown': 'Este convite não é válido',
    'hint.invitation_unknown':
      'Ele pode ter sido trocado por outro. Abra a mensagem mais recente ou peça um novo à sua empresa.',
    'title.invitation_used': 'Este convite já foi usado',
    'hint.invitation_used': 'Se não foi você, peça um novo à sua empresa agora mesmo.',
    'title.invitation_expired': 'Este convite venceu',
    'hint.invitation_expired': 'Peça um novo à sua empresa.',
    'title.rate_limited': 'Muitas tentativas',
    'hint.rate_limited': 'Espere 15 minutos e abra o link de novo.',
  },
  es: {
    message: 'tu acceso a la app de conductores Haulnote: {{link}}',
    'title.open': 'Tu invitación a Haulnote',
    'hint.open': 'Haulnote es la app de tus viajes y entregas.',
    install: 'Instala Haulnote en tu teléfono. Tu empresa te dice dónde descargarla.',
    copy: 'Copia este enlace, o el mensaje entero:',
    paste: 'Abre la app, toca «Usar una invitación» y pégalo.',
    validity: 'Sirve una vez, hasta el {{when}}. No la compartas.',
    'title.invitation_unknown': 'Esta invitación no es válida',
    'hint.invitation_unknown':
      'Puede que otra la haya sustituido. Abre el último mensaje o pide una nueva a tu empresa.',
    'title.invitation_used': 'Esta invitación ya se usó',
    'hint.invitation_used': 'Si no fuiste tú, pide una nueva a tu empresa ahora mismo.',
    'title.invitation_expired': 'Esta invitación venció',
    'hint.invitation_expired': 'Pide una nueva a tu empresa.',
    'title.rate_limited': 'Demasiados intentos',
    'hint.rate_limited': 'Espera 15 minutos y vuelve a abrir el enlace.',
  },
});
