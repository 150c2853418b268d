import { defineText } from '@haulnote/presentation/text/translate';

export const stopText = defineText('stop', {
  en: {
    navigate: 'Navigate',
    call: 'Call',
    message: 'Message',
    record: 'Record delivery',
    whichNumber: 'Which number?',
    noApp: 'No app on this phone can open that.',
    invoices_one: 'Invoice {{numbers}}',
    invoices_other: 'Invoices {{numbers}}',
  },
  pt: {
    navigate: 'Navegar',
    call: 'Ligar',
    message: 'Mensagem',
    record: 'Registrar entrega',
    whichNumber: 'Qual número?',
    noApp: 'Nenhum app deste celular abre isso.',
    invoices_one: 'NF {{numbers}}',
    invoices_other: 'NFs {{numbers}}',
  },
  es: {
    navigate: 'Navegar',
    call: 'Llamar',
    message: 'Mensaje',
    record: 'Registrar entrega',
    whichNumber: '¿Qué número?',
    noApp: 'Ninguna app de este teléfono puede abrirlo.',
    invoices_one: 'Factura {{numbers}}',
    invoices_other: 'Facturas {{numbers}}',
  },
});
