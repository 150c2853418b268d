import { defineText } from '@haulnote/presentation/text/translate';

export const notLoadedText = defineText('towerNotLoaded', {
  en: {
    'title.not_loaded': 'Missing from the load',
    'why.not_loaded':
      'The driver checked the load and did not find these goods. Have them loaded, or take them off the trip.',
    'subject.load_check': 'Load check',
    invoiceCount_one: '{{count}} invoice',
    invoiceCount_other: '{{count}} invoices',
  },
  pt: {
    'title.not_loaded': 'Falta na carga',
    'why.not_loaded':
      'O motorista conferiu a carga e não encontrou esta mercadoria. Mande carregá-la ou retire-a da viagem.',
    'subject.load_check': 'Conferência da carga',
    invoiceCount_one: '{{count}} nota',
    invoiceCount_other: '{{count}} notas',
  },
  es: {
    'title.not_loaded': 'Falta en la carga',
    'why.not_loaded':
      'El conductor revisó la carga y no encontró esta mercancía. Haz que la carguen o quítala del viaje.',
    'subject.load_check': 'Revisión de la carga',
    invoiceCount_one: '{{count}} factura',
    invoiceCount_other: '{{count}} facturas',
  },
});
