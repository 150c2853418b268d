import { defineText } from '../text/translate';

export const drivingText = defineText('driving', {
  en: {
    'rule.break': 'Driving without a break',
    'rule.daily_driving': 'Driving in the day',
    'rule.daily_work': 'Work in the day',
    'rule.duty_window': 'Time since the day began',
    disproved: 'Withdrawn: records that arrived later show no breach',
  },
  pt: {
    'rule.break': 'Direção sem pausa',
    'rule.daily_driving': 'Direção no dia',
    'rule.daily_work': 'Trabalho no dia',
    'rule.duty_window': 'Tempo desde o início do dia',
    disproved: 'Retirado: registros recebidos depois mostram que não houve infração',
  },
  es: {
    'rule.break': 'Conducción sin pausa',
    'rule.daily_driving': 'Conducción en el día',
    'rule.daily_work': 'Trabajo en el día',
    'rule.duty_window': 'Tiempo desde el inicio del día',
    disproved: 'Retirado: los registros recibidos después muestran que no hubo infracción',
  },
});
