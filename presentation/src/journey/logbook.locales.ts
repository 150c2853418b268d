import { defineText } from '../text/translate';

/** What the phone, the Tower and the timesheet say of a logbook's entries. */
export const logbookText = defineText('logbook', {
  en: {
    partlyRest: '{{duration}}, of which {{rest}} is rest',
    soFar: '{{duration}} so far',
    inferred: 'Inferred',
    'from.arrival': 'From the arrival at a stop',
    'from.note': 'From a saved delivery note',
    'from.trip_end': 'From the end of the trip',
    'from.trip_lost': 'The trip was cancelled or reassigned',
    added: 'Added by the office',
    corrected: 'Corrected by the office',
    replaced: 'Replaced',
    removed: 'Struck out',
  },
  pt: {
    partlyRest: '{{duration}}, sendo {{rest}} de descanso',
    soFar: '{{duration}} até agora',
    inferred: 'Deduzido',
    'from.arrival': 'Pela chegada a uma parada',
    'from.note': 'Por um registro de entrega salvo',
    'from.trip_end': 'Pelo fim da viagem',
    'from.trip_lost': 'A viagem foi cancelada ou transferida',
    added: 'Incluído pelo escritório',
    corrected: 'Corrigido pelo escritório',
    replaced: 'Substituído',
    removed: 'Anulado',
  },
  es: {
    partlyRest: '{{duration}}, con {{rest}} de descanso',
    soFar: '{{duration}} hasta ahora',
    inferred: 'Deducido',
    'from.arrival': 'Por la llegada a una parada',
    'from.note': 'Por una nota de entrega guardada',
    'from.trip_end': 'Por el fin del viaje',
    'from.trip_lost': 'El viaje se canceló o se reasignó',
    added: 'Añadido por la oficina',
    corrected: 'Corregido por la oficina',
    replaced: 'Sustituido',
    removed: 'Anulado',
  },
});
