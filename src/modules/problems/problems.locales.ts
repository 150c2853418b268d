import { defineText } from '@haulnote/presentation/text/translate';

export const problemsText = defineText('problemReports', {
  en: {
    report: 'Report a problem',
    reportHint: 'One tap tells the Control Tower what happened and where.',
    'state.local': '{{problem}}: not sent yet. It goes as soon as it can.',
    'state.uploading': '{{problem}}: sending…',
    'state.synced': '{{problem}}: the Tower has your report.',
    'state.failed': '{{problem}}: not getting through. Call the office.',
    over: 'It’s over',
    'outbox.begun': 'Problem report',
    'outbox.over': 'End of a problem',
  },
  pt: {
    report: 'Avisar de um problema',
    reportHint: 'Um toque avisa a Torre de Controle do que houve e onde.',
    'state.local': '{{problem}}: aviso ainda não enviado. Vai assim que der.',
    'state.uploading': '{{problem}}: enviando…',
    'state.synced': '{{problem}}: a Torre recebeu o aviso.',
    'state.failed': '{{problem}}: o aviso não chega. Ligue para a empresa.',
    over: 'Resolvido',
    'outbox.begun': 'Aviso de problema',
    'outbox.over': 'Fim de um problema',
  },
  es: {
    report: 'Avisar de un problema',
    reportHint: 'Un toque avisa a la Torre de Control de qué pasó y dónde.',
    'state.local': '{{problem}}: aviso aún sin enviar. Saldrá en cuanto pueda.',
    'state.uploading': '{{problem}}: enviando…',
    'state.synced': '{{problem}}: la Torre recibió el aviso.',
    'state.failed': '{{problem}}: el aviso no llega. Llama a la oficina.',
    over: 'Resuelto',
    'outbox.begun': 'Aviso de problema',
    'outbox.over': 'Fin de un problema',
  },
});
