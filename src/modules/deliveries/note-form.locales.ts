import { defineText } from '@haulnote/presentation/text/translate';

export const noteFormText = defineText('noteForm', {
  en: {
    byInvoice: 'Refuse an invoice, or open it to count items',
    items_one: '1 item',
    items_other: '{{count}} items',
    refuse: 'Refuse',
    refuseInvoice: 'Refuse invoice {{number}}',
    occurrenceOf: 'Occurrence of invoice {{number}}',
    check: 'Check the note',
    nothingDeliveredTitle: 'Nothing was delivered',
    nothingDeliveredText: 'By this note the receiver kept no goods, which makes it a refusal.',
    nothingDeliveredConfirm: 'Save as Partial',
    saveAsRefused: 'Save as Refused',
    unsignedTitle: 'Save without a signature?',
    unsignedText: 'The proof will carry no signature for the goods that the receiver kept.',
    unsignedConfirm: 'Save without a signature',
    dropsSignatureTitle: 'Leave out the signature?',
    dropsSignatureText: 'This draft is signed, but an attempt is saved without a signature.',
    dropsSignatureConfirm: 'Save the attempt',
    dropsStubTitle: 'Leave out a stub?',
    dropsStubText: 'You photographed the stub of an invoice that this note does not deliver.',
    dropsStubConfirm: 'Save without that stub',
    stranded:
      'This stop is no longer yours to deliver. You can still save the note, and the Control Tower receives it.',
    revisionLost:
      'An earlier version of the app kept this draft without its goods. It is saved with the quantities that it had.',
    'problem.refusal_or_shortfall_required': 'Refuse an invoice, or lower the quantity of an item',
    'problem.proof_or_stubs_required':
      'Photograph every stub, collect a signature or request acceptance by message',
  },
  pt: {
    byInvoice: 'Recuse uma nota ou abra-a para contar os itens',
    items_one: '1 item',
    items_other: '{{count}} itens',
    refuse: 'Recusar',
    refuseInvoice: 'Recusar a NF {{number}}',
    occurrenceOf: 'Ocorrência da NF {{number}}',
    check: 'Conferir o registro',
    nothingDeliveredTitle: 'Nada foi entregue',
    nothingDeliveredText: 'Por este registro o recebedor não ficou com nada, o que é uma recusa.',
    nothingDeliveredConfirm: 'Salvar como parcial',
    saveAsRefused: 'Salvar como recusada',
    unsignedTitle: 'Salvar sem assinatura?',
    unsignedText: 'O comprovante sairá sem a assinatura de quem ficou com a mercadoria.',
    unsignedConfirm: 'Salvar sem assinatura',
    dropsSignatureTitle: 'Deixar a assinatura de fora?',
    dropsSignatureText: 'Este rascunho está assinado, mas uma tentativa é salva sem assinatura.',
    dropsSignatureConfirm: 'Salvar a tentativa',
    dropsStubTitle: 'Deixar um canhoto de fora?',
    dropsStubText: 'Você fotografou o canhoto de uma nota que este registro não entrega.',
    dropsStubConfirm: 'Salvar sem esse canhoto',
    stranded:
      'Esta parada não está mais com você. Ainda dá para salvar o registro, e a Torre de Controle o recebe.',
    revisionLost:
      'Uma versão anterior do app guardou este rascunho sem as mercadorias. Ele é salvo com as quantidades que tinha.',
    'problem.refusal_or_shortfall_required': 'Recuse uma nota ou reduza a quantidade de um item',
    'problem.proof_or_stubs_required':
      'Fotografe todos os canhotos, colha uma assinatura ou peça o aceite por mensagem',
  },
  es: {
    byInvoice: 'Rechaza una factura o ábrela para contar',
    items_one: '1 artículo',
    items_other: '{{count}} artículos',
    refuse: 'Rechazar',
    refuseInvoice: 'Rechazar la factura {{number}}',
    occurrenceOf: 'Incidencia de la factura {{number}}',
    check: 'Revisar el registro',
    nothingDeliveredTitle: 'No se entregó nada',
    nothingDeliveredText:
      'Según este registro el receptor no se quedó con nada, lo que es un rechazo.',
    nothingDeliveredConfirm: 'Guardar como parcial',
    saveAsRefused: 'Guardar como rechazada',
    unsignedTitle: '¿Guardar sin firma?',
    unsignedText: 'El comprobante saldrá sin la firma de quien se quedó con la mercancía.',
    unsignedConfirm: 'Guardar sin firma',
    dropsSignatureTitle: '¿Dejar fuera la firma?',
    dropsSignatureText: 'Este borrador está firmado, pero un intento se guarda sin firma.',
    dropsSignatureConfirm: 'Guardar el intento',
    dropsStubTitle: '¿Dejar fuera un talón?',
    dropsStubText: 'Fotografiaste el talón de una factura que este registro no entrega.',
    dropsStubConfirm: 'Guardar sin ese talón',
    stranded:
      'Esta parada ya no te corresponde. Aún puedes guardar el registro, y la Torre de Control lo recibe.',
    revisionLost:
      'Una versión anterior de la app guardó este borrador sin su mercancía. Se guarda con las cantidades que tenía.',
    'problem.refusal_or_shortfall_required':
      'Rechaza una factura o reduce la cantidad de un artículo',
    'problem.proof_or_stubs_required':
      'Fotografía todos los talones, recoge una firma o pide la aceptación por mensaje',
  },
});
