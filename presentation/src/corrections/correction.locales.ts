import { defineText } from '../text/translate';

export const correctionText = defineText('corrections', {
  en: {
    byOffice: 'Entered by the office',
    endedByOffice: 'End entered by the office',
    office: 'the office ({{author}})',
    driver: '{{author}}',
    'corrected.start':
      'Starting reading corrected from {{former}} to {{km}} km, entered by {{who}} on {{at}}.',
    'corrected.end':
      'Final reading corrected from {{former}} to {{km}} km, entered by {{who}} on {{at}}.',
    'entered.start': 'Start at {{km}} km entered by {{who}} on {{at}}.',
    'entered.end': 'End at {{km}} km entered by {{who}} on {{at}}.',
    'kept.start':
      '{{author}} recorded a starting reading of {{km}} km on {{at}}. It arrived late and is kept as evidence.',
    'kept.end':
      '{{author}} ended the trip at {{km}} km on {{at}}. It arrived late and is kept as evidence.',
    departedBriefly_one: '{{count}} taken off',
    departedBriefly_other: '{{count}} taken off',
    departed_one: '{{count}} stop left the trip',
    departed_other: '{{count}} stops left the trip',
  },
  pt: {
    byOffice: 'Lançado pelo escritório',
    endedByOffice: 'Fim lançado pelo escritório',
    office: 'pelo escritório ({{author}})',
    driver: 'por {{author}}',
    'corrected.start':
      'Leitura inicial corrigida de {{former}} para {{km}} km, lançada {{who}} em {{at}}.',
    'corrected.end':
      'Leitura final corrigida de {{former}} para {{km}} km, lançada {{who}} em {{at}}.',
    'entered.start': 'Início com {{km}} km lançado {{who}} em {{at}}.',
    'entered.end': 'Fim com {{km}} km lançado {{who}} em {{at}}.',
    'kept.start':
      '{{author}} registrou a leitura inicial de {{km}} km em {{at}}. Chegou com atraso e fica como evidência.',
    'kept.end':
      '{{author}} encerrou a viagem com {{km}} km em {{at}}. Chegou com atraso e fica como evidência.',
    departedBriefly_one: '{{count}} saiu',
    departedBriefly_other: '{{count}} saíram',
    departed_one: '{{count}} parada saiu da viagem',
    departed_other: '{{count}} paradas saíram da viagem',
  },
  es: {
    byOffice: 'Ingresado por la oficina',
    endedByOffice: 'Fin ingresado por la oficina',
    office: 'la oficina ({{author}})',
    driver: '{{author}}',
    'corrected.start':
      'Lectura inicial corregida de {{former}} a {{km}} km, ingresada por {{who}} el {{at}}.',
    'corrected.end':
      'Lectura final corregida de {{former}} a {{km}} km, ingresada por {{who}} el {{at}}.',
    'entered.start': 'Inicio con {{km}} km ingresado por {{who}} el {{at}}.',
    'entered.end': 'Fin con {{km}} km ingresado por {{who}} el {{at}}.',
    'kept.start':
      '{{author}} registró una lectura inicial de {{km}} km el {{at}}. Llegó tarde y se guarda como evidencia.',
    'kept.end':
      '{{author}} finalizó el viaje con {{km}} km el {{at}}. Llegó tarde y se guarda como evidencia.',
    departedBriefly_one: '{{count}} salió',
    departedBriefly_other: '{{count}} salieron',
    departed_one: '{{count}} parada salió del viaje',
    departed_other: '{{count}} paradas salieron del viaje',
  },
});
