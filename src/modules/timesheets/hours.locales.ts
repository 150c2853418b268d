import { defineText } from '@haulnote/presentation/text/translate';

export const hoursText = defineText('hours', {
  en: {
    empty: 'No hours in this month',
    emptyHint: 'Your days appear here as you log driving, waits and breaks.',
    partial: 'Some days of this month are not on the phone yet, so there is no total.',
    missing: 'This month is not on the phone yet',
    missingHint: 'Open it once with a signal.',
    retry: 'Try again',
    tellOffice: 'The Control Tower can correct it.',
    askOffice: 'Ask for a correction',
    request: 'Please correct my hours of {{day}}: ',
  },
  pt: {
    empty: 'Nenhuma hora neste mês',
    emptyHint: 'Seus dias aparecem aqui conforme você registra direção, esperas e pausas.',
    partial: 'Alguns dias deste mês ainda não estão no celular, por isso não há total.',
    missing: 'Este mês ainda não está no celular',
    missingHint: 'Abra-o uma vez com sinal.',
    retry: 'Tentar de novo',
    tellOffice: 'A Torre de Controle pode corrigir.',
    askOffice: 'Pedir correção',
    request: 'Por favor, corrijam minhas horas de {{day}}: ',
  },
  es: {
    empty: 'No hay horas en este mes',
    emptyHint: 'Tus días aparecen aquí cuando registras conducción, esperas y pausas.',
    partial: 'Algunos días de este mes aún no están en el teléfono, así que no hay total.',
    missing: 'Este mes aún no está en el teléfono',
    missingHint: 'Ábrelo una vez con señal.',
    retry: 'Reintentar',
    tellOffice: 'La Torre de Control puede corregirlo.',
    askOffice: 'Pedir una corrección',
    request: 'Por favor, corrijan mis horas del {{day}}: ',
  },
});
