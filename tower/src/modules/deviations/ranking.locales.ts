import { defineText } from '@haulnote/presentation/text/translate';

export const rankingText = defineText('towerRanking', {
  en: {
    severity: 'Severity',
    allSeverities: 'All severities',
    'severity.urgent': 'Urgent',
    'severity.high': 'High',
    'severity.normal': 'Normal',
    'severity.low': 'Low',
    urgent_one: '{{count}} urgent',
    urgent_other: '{{count}} urgent',
    allowAlerts: 'Turn on notifications for urgent problems',
    alertsOn: 'Urgent problems will raise a notification',
    alertsBlocked:
      'The browser blocks notifications. Allow them in this site’s settings, beside the address.',
  },
  pt: {
    severity: 'Gravidade',
    allSeverities: 'Todas as gravidades',
    'severity.urgent': 'Urgente',
    'severity.high': 'Alta',
    'severity.normal': 'Normal',
    'severity.low': 'Baixa',
    urgent_one: '{{count}} urgente',
    urgent_other: '{{count}} urgentes',
    allowAlerts: 'Ativar notificações de problemas urgentes',
    alertsOn: 'Problemas urgentes vão gerar uma notificação',
    alertsBlocked:
      'O navegador bloqueia as notificações. Permita-as nas configurações do site, ao lado do endereço.',
  },
  es: {
    severity: 'Gravedad',
    allSeverities: 'Todas las gravedades',
    'severity.urgent': 'Urgente',
    'severity.high': 'Alta',
    'severity.normal': 'Normal',
    'severity.low': 'Baja',
    urgent_one: '{{count}} urgente',
    urgent_other: '{{count}} urgentes',
    allowAlerts: 'Activar notificaciones de problemas urgentes',
    alertsOn: 'Los problemas urgentes generarán una notificación',
    alertsBlocked:
      'El navegador bloquea las notificaciones. Permítelas en los ajustes del sitio, junto a la dirección.',
  },
});
