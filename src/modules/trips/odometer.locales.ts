import { defineText } from '@haulnote/presentation/text/translate';

export const odometerText = defineText('odometer', {
  en: {
    unlikelyTitle: 'Does the odometer show {{km}} km?',
    unlikelyText:
      'This vehicle’s last reading was {{last}} km. Check the digits before you confirm.',
    unlikelyConfirm: 'Yes, start the trip',
    correctStart: 'Correct the starting reading',
    title: 'Starting reading',
    label: 'Starting odometer',
    kept: 'The Control Tower keeps the earlier reading, {{km}} km, beside this one.',
    corrected: 'Starting reading corrected',
  },
  pt: {
    unlikelyTitle: 'O hodômetro marca {{km}} km?',
    unlikelyText:
      'A última leitura deste veículo foi {{last}} km. Confira os dígitos antes de confirmar.',
    unlikelyConfirm: 'Sim, iniciar a viagem',
    correctStart: 'Corrigir a leitura inicial',
    title: 'Leitura inicial',
    label: 'Hodômetro inicial',
    kept: 'A Torre de Controle guarda a leitura anterior, {{km}} km, ao lado desta.',
    corrected: 'Leitura inicial corrigida',
  },
  es: {
    unlikelyTitle: '¿El odómetro marca {{km}} km?',
    unlikelyText:
      'La última lectura de este vehículo fue {{last}} km. Revisa los dígitos antes de confirmar.',
    unlikelyConfirm: 'Sí, iniciar el viaje',
    correctStart: 'Corregir la lectura inicial',
    title: 'Lectura inicial',
    label: 'Odómetro inicial',
    kept: 'La Torre de Control conserva la lectura anterior, {{km}} km, junto a esta.',
    corrected: 'Lectura inicial corregida',
  },
});
