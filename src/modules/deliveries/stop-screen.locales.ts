import { defineText } from '@haulnote/presentation/text/translate';

export const stopScreenText = defineText('stopScreen', {
  en: {
    anotherDriver: 'Another driver',
    lateNote:
      '{{driver}} already recorded this stop. The Control Tower decides whether that note stands, and you can end the trip without it.',
    signedElsewhere: 'Signed. The Control Tower has the signature.',
    recordAgain: 'Record it again',
    againTitle: 'This stop already has a note',
    againText:
      '{{driver}} recorded it as “{{outcome}}” on {{at}}. Record it again only if you have the goods and the Control Tower expects it.',
    againConfirm: 'Record anyway',
  },
  pt: {
    anotherDriver: 'Outro motorista',
    lateNote:
      '{{driver}} já registrou esta parada. A Torre de Controle decide se o registro vale, e você pode encerrar a viagem sem ela.',
    signedElsewhere: 'Assinado. A assinatura está na Torre de Controle.',
    recordAgain: 'Registrar de novo',
    againTitle: 'Esta parada já tem um registro',
    againText:
      '{{driver}} registrou “{{outcome}}” em {{at}}. Só registre de novo se a mercadoria está com você e a Torre de Controle conta com isso.',
    againConfirm: 'Registrar mesmo assim',
  },
  es: {
    anotherDriver: 'Otro conductor',
    lateNote:
      '{{driver}} ya registró esta parada. La Torre de Control decide si ese registro vale, y puedes finalizar el viaje sin ella.',
    signedElsewhere: 'Firmado. La firma está en la Torre de Control.',
    recordAgain: 'Registrar de nuevo',
    againTitle: 'Esta parada ya tiene un registro',
    againText:
      '{{driver}} registró «{{outcome}}» el {{at}}. Regístrala de nuevo solo si llevas la mercancía y la Torre de Control cuenta con ello.',
    againConfirm: 'Registrar de todos modos',
  },
});
