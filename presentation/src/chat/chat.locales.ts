import { DAY_MS } from '@haulnote/contract/core/company-time.util';
import type { Format } from '../text/format';
import { defineText, translator } from '../text/translate';

/** The words that the app's chat and the Tower's share. */
export const conversationText = defineText('conversation', {
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    earlier: 'Show earlier messages',
    messages: 'Messages',
    empty: 'No messages yet',
    message: 'Message',
    send: 'Send',
    photo: 'Photo',
    removePhoto: 'Remove photo',
    read: 'Read',
  },
  pt: {
    today: 'Hoje',
    yesterday: 'Ontem',
    earlier: 'Ver mensagens anteriores',
    messages: 'Mensagens',
    empty: 'Nenhuma mensagem ainda',
    message: 'Mensagem',
    send: 'Enviar',
    photo: 'Foto',
    removePhoto: 'Remover foto',
    read: 'Lida',
  },
  es: {
    today: 'Hoy',
    yesterday: 'Ayer',
    earlier: 'Ver mensajes anteriores',
    messages: 'Mensajes',
    empty: 'Aún no hay mensajes',
    message: 'Mensaje',
    send: 'Enviar',
    photo: 'Foto',
    removePhoto: 'Quitar foto',
    read: 'Leído',
  },
});

export const describeDay = (at: string, now: number, format: Format): string => {
  const date = format.date(at);
  if (date === format.date(now)) return translator(conversationText)('today');
  return date === format.date(now - DAY_MS) ? translator(conversationText)('yesterday') : date;
};
