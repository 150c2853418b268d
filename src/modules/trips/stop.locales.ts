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
    unaccepted_one:
      '{{count}} stop was not accepted by its receiver. Check it before you end the trip.',
    unaccepted_other:
      '{{count}} stops were not accepted by their receivers. Check them before you end the trip.',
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
    unaccepted_one:
      '{{count}} parada está sem o aceite do recebedor. Confira antes de encerrar a viagem.',
    unaccepted_other:
      '{{count}} paradas estão sem o aceite do recebedor. Confira antes de encerrar a viagem.',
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
    unaccepted_one:
      '{{count}} parada no tiene la aceptación del receptor. Revísala antes de terminar el viaje.',
    unaccepted_other:
      '{{count}} paradas no tienen la aceptación del receptor. Revísalas antes de terminar el viaje.',
  },
});
