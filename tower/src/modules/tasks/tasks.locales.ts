import { defineText } from '@haulnote/presentation/text/translate';

export const tasksText = defineText('towerTasks', {
  en: { queued: 'Waiting for its turn', cancelled: 'Cancelled' },
  pt: { queued: 'Aguardando a vez', cancelled: 'Cancelado' },
  es: { queued: 'Esperando su turno', cancelled: 'Cancelado' },
});
