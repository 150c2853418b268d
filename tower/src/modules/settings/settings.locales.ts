import { defineText } from '@haulnote/presentation/text/translate';
import { rowText } from '../../shared/lists/row.locales';
import { settingFieldText } from './setting-field.locales';

export const settingsText = defineText('towerSettings', {
  en: {
    ...rowText.en,
    ...settingFieldText.en,
    editCompany: 'Edit company',
    'hint.country': 'Completes phone numbers typed without a country code.',
    'hint.currency': 'Fixed once an invoice, expense or advance is stored.',
    'hint.timeZone': 'The Control Tower, exports and documents show times in it.',
    'hint.language': 'For the messages that receivers get.',
    'hint.expenseLimit': 'An expense above {{limit}} is saved, and flagged.',
    'hint.drivingRules': 'Set the drivers’ break and rest clocks.',
    searchTypes: 'Code or description',
    addType: 'Add occurrence type',
    editType: 'Edit occurrence type',
    codeHint: 'Goes into exports, and cannot be changed later.',
    photo: 'Photo',
    required: 'Required',
    optional: 'Optional',
    activeHint: 'Drivers cannot choose an inactive type. Earlier notes keep it.',
    typesHint: 'Drivers choose one when a delivery does not go to plan.',
    'problem.not_a_code': 'Use letters and digits, without spaces',
    'problem.currency_in_use': 'Amounts are already stored in the current currency',
    yes: 'Yes',
    no: 'No',
    everyOutcome: 'Every outcome',
    'hint.requiresStubs':
      'When on, drivers photograph the signed stub of every invoice that they deliver.',
    'hint.stubIsSignature': 'When on, a photo of every stub replaces signing on the screen.',
    'problem.no_outcome': 'Choose at least one outcome',
    'error.last_occurrence_type':
      'Drivers need an active occurrence type for a partial delivery, a refusal and an attempt.',
    'hint.tracksTrips':
      'When on, positions also come from behind a navigation app. Drivers are told first.',
    'hint.sendsTrackingLinks':
      'When on, each stop with a mobile number gets one when its trip starts.',
  },
  pt: {
    ...rowText.pt,
    ...settingFieldText.pt,
    editCompany: 'Editar empresa',
    'hint.country': 'Completa os telefones digitados sem o código do país.',
    'hint.currency': 'Fica fixa após a primeira nota, despesa ou adiantamento.',
    'hint.timeZone': 'Vale para os horários da Torre, das exportações e dos documentos.',
    'hint.language': 'Para as mensagens enviadas aos recebedores.',
    'hint.expenseLimit': 'Uma despesa acima de {{limit}} é salva e sinalizada.',
    'hint.drivingRules': 'Definem os relógios de pausa e descanso dos motoristas.',
    searchTypes: 'Código ou descrição',
    addType: 'Adicionar tipo de ocorrência',
    editType: 'Editar tipo de ocorrência',
    codeHint: 'Vai nas exportações e não pode ser alterado depois.',
    photo: 'Foto',
    required: 'Obrigatória',
    optional: 'Opcional',
    activeHint: 'Os motoristas não podem escolher um tipo inativo. Os registros antigos o mantêm.',
    typesHint: 'O motorista escolhe um quando a entrega não sai como planejado.',
    'problem.not_a_code': 'Use letras e números, sem espaços',
    'problem.currency_in_use': 'Já há valores registrados na moeda atual',
    yes: 'Sim',
    no: 'Não',
    everyOutcome: 'Todos os resultados',
    'hint.requiresStubs':
      'Se ativado, o motorista fotografa o canhoto assinado de toda nota entregue.',
    'hint.stubIsSignature':
      'Se ativado, a foto de todos os canhotos dispensa a assinatura na tela.',
    'problem.no_outcome': 'Escolha ao menos um resultado',
    'error.last_occurrence_type':
      'Os motoristas precisam de um tipo de ocorrência ativo para entrega parcial, recusa e tentativa.',
    'hint.tracksTrips':
      'Se ativado, as posições chegam mesmo com o app de navegação aberto. O motorista é avisado antes.',
    'hint.sendsTrackingLinks':
      'Se ativado, cada parada com celular recebe um quando a viagem começa.',
  },
  es: {
    ...rowText.es,
    ...settingFieldText.es,
    editCompany: 'Editar empresa',
    'hint.country': 'Completa los teléfonos escritos sin código de país.',
    'hint.currency': 'Queda fija tras la primera factura, gasto o anticipo.',
    'hint.timeZone': 'Rige las horas de la Torre, las exportaciones y los documentos.',
    'hint.language': 'Para los mensajes que llegan a los receptores.',
    'hint.expenseLimit': 'Un gasto de más de {{limit}} se guarda y se marca.',
    'hint.drivingRules': 'Fijan los relojes de pausa y descanso de los conductores.',
    searchTypes: 'Código o descripción',
    addType: 'Añadir tipo de incidencia',
    editType: 'Editar tipo de incidencia',
    codeHint: 'Va en las exportaciones y no se puede cambiar después.',
    photo: 'Foto',
    required: 'Obligatoria',
    optional: 'Opcional',
    activeHint:
      'Los conductores no pueden elegir un tipo inactivo. Los registros anteriores lo conservan.',
    typesHint: 'El conductor elige uno cuando la entrega no sale según lo previsto.',
    'problem.not_a_code': 'Usa letras y números, sin espacios',
    'problem.currency_in_use': 'Ya hay importes guardados en la moneda actual',
    yes: 'Sí',
    no: 'No',
    everyOutcome: 'Todos los resultados',
    'hint.requiresStubs':
      'Si se activa, el conductor fotografía el talón firmado de cada factura que entrega.',
    'hint.stubIsSignature':
      'Si se activa, la foto de cada talón sustituye la firma en la pantalla.',
    'problem.no_outcome': 'Elige al menos un resultado',
    'error.last_occurrence_type':
      'Los conductores necesitan un tipo de incidencia activo para entrega parcial, rechazo e intento.',
    'hint.tracksTrips':
      'Si se activa, las posiciones llegan también con la app de navegación abierta. Se avisa antes al conductor.',
    'hint.sendsTrackingLinks':
      'Si se activa, cada parada con móvil recibe un enlace al empezar su viaje.',
  },
});
