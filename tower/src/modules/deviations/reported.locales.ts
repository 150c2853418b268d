import { defineText } from '@haulnote/presentation/text/translate';

export const reportedText = defineText('towerReportedProblems', {
  en: {
    'why.breakdown': 'The driver reported that the vehicle has broken down.',
    'why.accident': 'The driver reported an accident. Find out first whether anyone is hurt.',
    'why.theft': 'The driver reported a theft or robbery. Find out first whether they are safe.',
    'why.inspection': 'The driver reported being held for an inspection, and may need documents.',
    'why.closed_road': 'The driver reported a closed road. Other trips may be heading for it.',
    'subject.problem_report': 'Problem report',
    reportedAt: 'Reported {{time}}',
    reportedOver: 'Over, says the driver',
  },
  pt: {
    'why.breakdown': 'O motorista avisou que o veículo teve uma pane.',
    'why.accident': 'O motorista avisou de um acidente. Verifique primeiro se há feridos.',
    'why.theft':
      'O motorista avisou de um roubo ou furto. Verifique primeiro se ele está em segurança.',
    'why.inspection':
      'O motorista avisou que está retido em uma fiscalização e pode precisar de documentos.',
    'why.closed_road':
      'O motorista avisou de uma via interditada. Outras viagens podem estar a caminho dela.',
    'subject.problem_report': 'Aviso de problema',
    reportedAt: 'Aviso: {{time}}',
    reportedOver: 'Resolvido, segundo o motorista',
  },
  es: {
    'why.breakdown': 'El conductor avisó de una avería del vehículo.',
    'why.accident': 'El conductor avisó de un accidente. Comprueba primero si hay heridos.',
    'why.theft': 'El conductor avisó de un robo. Comprueba primero si está a salvo.',
    'why.inspection':
      'El conductor avisó de que está retenido en una inspección y puede necesitar documentos.',
    'why.closed_road': 'El conductor avisó de una vía cortada. Otros viajes pueden ir hacia ella.',
    'subject.problem_report': 'Aviso de problema',
    reportedAt: 'Aviso: {{time}}',
    reportedOver: 'Resuelto, según el conductor',
  },
});
