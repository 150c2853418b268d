import { defineText } from '@haulnote/presentation/text/translate';

export const syncText = defineText('sync', {
  en: {
    title: 'Sync status',
    pending_one: '{{count}} pending item',
    pending_other: '{{count}} pending items',
    lastSync: 'Last sync: {{at}}',
    neverSynced: 'Not synced yet',
    allSent: 'Everything has been sent',
    allSentHint: 'What you record is saved on this phone first, and goes up by itself.',
    offline: 'No signal. Your work is safe here and goes up by itself.',
    waiting: 'Waiting',
    sending: 'Sending',
    confirming: 'Confirming…',
    failed: 'Failed',
    retry: 'Retry',
    correct: 'Correct',
    discard: 'Discard',
    discardTitle: 'Discard this item?',
    discardText: 'It is deleted from this phone, which will not send it again.',
    discardUnconfirmed:
      'It is deleted from this phone only. An earlier try may have reached the Control Tower, so ask before you record it again.',
    discardAlso: 'These depend on it, and are discarded too:',
    keepsTrying: 'Haulnote keeps trying by itself.',
    'cause.unreachable': 'The server has not answered after {{count}} attempts.',
    'cause.outage':
      'The server answers with an error of its own. Tell the Control Tower if this lasts.',
    'cause.rate_limited': 'The server’s limit for such requests is used up, for an hour at most.',
    'cause.storage': 'This phone could not use its storage to send this. Free some space.',
    'cause.upload_cut': 'The file does not reach the server whole.',
    'cause.rejected': 'The server refused this item. Retry, or ask the Control Tower in Chat.',
    'cause.invalid_input': 'The server did not accept a value. Correct it and save again.',
    'cause.active_trip_exists':
      'Another trip of yours was in progress. Retry, and what you recorded goes up.',
    'cause.trip_already_started':
      'This trip was already started on another phone. Discard this item, and the rest goes up.',
    'cause.trip_already_finished': 'This trip was already ended. You can discard this item.',
    'cause.trip_not_started':
      'The server has not seen this trip start. Start the trip, then retry.',
    'cause.deliveries_pending':
      'A stop is pending again. Discard this item, record that stop and end the trip again.',
    'cause.file_missing': 'The file is no longer on this phone.',
    'cause.too_large':
      'The file is larger than the server accepts (10 MB at most). Discard it, and the rest goes up.',
    'cause.id_reused':
      'The server already holds another version of this item. Ask the Control Tower before you discard it.',
    syncStatus: 'Sync status, {{count}} pending',
    retryNow: 'Retry now',
    unsent_one: '{{count}} item saved on this phone',
    unsent_other: '{{count}} items saved on this phone',
    failedItems_one: '{{count}} item could not be sent',
    failedItems_other: '{{count}} items could not be sent',
    workingOffline: 'No signal. You can keep working.',
    postponed:
      'Trip {{running}} is also yours. End it, and the start of {{code}} goes through. What you record is still sent.',
    openTrip: 'Open it',
    'sync.local': 'local',
    'sync.uploading': 'uploading',
    'sync.synced': 'synced',
    'sync.failed': 'failed',
    'notice.trip_cancelled':
      'Trip {{code}} was cancelled. What you recorded still goes to the Control Tower.',
    'notice.trip_taken':
      'Trip {{code}} went to another driver. What you recorded still goes to the Control Tower.',
    'notice.stop_removed':
      'A stop that you recorded had left trip {{code}}. The Control Tower has your record.',
  },
  pt: {
    title: 'Sincronização',
    pending_one: '{{count}} item pendente',
    pending_other: '{{count}} itens pendentes',
    lastSync: 'Última sincronização: {{at}}',
    neverSynced: 'Ainda não sincronizado',
    allSent: 'Tudo foi enviado',
    allSentHint: 'O que você registra é salvo primeiro neste celular e sobe sozinho.',
    offline: 'Sem sinal. Seu trabalho está seguro aqui e sobe sozinho.',
    waiting: 'Na fila',
    sending: 'Enviando',
    confirming: 'Confirmando…',
    failed: 'Falhou',
    retry: 'Repetir',
    correct: 'Corrigir',
    discard: 'Descartar',
    discardTitle: 'Descartar este item?',
    discardText: 'Ele é apagado deste celular, que não tentará enviá-lo de novo.',
    discardUnconfirmed:
      'Ele é apagado só deste celular. Uma tentativa anterior pode ter chegado à Torre de Controle: pergunte antes de registrar de novo.',
    discardAlso: 'Estes dependem dele e também são descartados:',
    keepsTrying: 'O Haulnote continua tentando sozinho.',
    'cause.unreachable': 'O servidor não respondeu após {{count}} tentativas.',
    'cause.outage':
      'O servidor responde com um erro dele. Avise a Torre de Controle se isso continuar.',
    'cause.rate_limited':
      'O limite do servidor para pedidos assim foi atingido, por no máximo uma hora.',
    'cause.storage': 'Este celular não conseguiu usar o armazenamento para enviar. Libere espaço.',
    'cause.upload_cut': 'O arquivo não chega inteiro ao servidor.',
    'cause.rejected':
      'O servidor recusou este item. Repita ou fale com a Torre de Controle pelo Chat.',
    'cause.invalid_input': 'O servidor não aceitou um valor. Corrija e salve de novo.',
    'cause.active_trip_exists':
      'Havia outra viagem sua em andamento. Repita, e o que você registrou será enviado.',
    'cause.trip_already_started':
      'Esta viagem já foi iniciada em outro celular. Descarte este item e o resto sobe.',
    'cause.trip_already_finished': 'Esta viagem já foi encerrada. Você pode descartar este item.',
    'cause.trip_not_started': 'O servidor não viu o início desta viagem. Inicie a viagem e repita.',
    'cause.deliveries_pending':
      'Uma parada voltou a ficar pendente. Descarte este item, registre a parada e encerre a viagem de novo.',
    'cause.file_missing': 'O arquivo não está mais neste celular.',
    'cause.too_large':
      'O arquivo é maior do que o servidor aceita (no máximo 10 MB). Descarte-o e o resto sobe.',
    'cause.id_reused':
      'O servidor já tem outra versão deste item. Fale com a Torre de Controle antes de descartar.',
    syncStatus: 'Sincronização, pendentes: {{count}}',
    retryNow: 'Tentar agora',
    unsent_one: '{{count}} item salvo neste celular',
    unsent_other: '{{count}} itens salvos neste celular',
    failedItems_one: '{{count}} item não foi enviado',
    failedItems_other: '{{count}} itens não foram enviados',
    workingOffline: 'Sem sinal. Você pode continuar trabalhando.',
    postponed:
      'A viagem {{running}} também é sua. Encerre-a para o início da {{code}} valer. O que você registra continua sendo enviado.',
    openTrip: 'Abrir',
    'sync.local': 'local',
    'sync.uploading': 'enviando',
    'sync.synced': 'enviado',
    'sync.failed': 'falhou',
    'notice.trip_cancelled':
      'A viagem {{code}} foi cancelada. O que você registrou segue para a Torre de Controle.',
    'notice.trip_taken':
      'A viagem {{code}} passou para outro motorista. O que você registrou segue para a Torre de Controle.',
    'notice.stop_removed':
      'Uma parada que você registrou tinha saído da viagem {{code}}. A Torre de Controle recebeu seu registro.',
  },
  es: {
    title: 'Sincronización',
    pending_one: '{{count}} elemento pendiente',
    pending_other: '{{count}} elementos pendientes',
    lastSync: 'Última sincronización: {{at}}',
    neverSynced: 'Aún sin sincronizar',
    allSent: 'Todo se ha enviado',
    allSentHint: 'Lo que registras se guarda primero en este teléfono y se envía solo.',
    offline: 'Sin señal. Tu trabajo está a salvo aquí y se enviará solo.',
    waiting: 'En cola',
    sending: 'Enviando',
    confirming: 'Confirmando…',
    failed: 'Falló',
    retry: 'Repetir',
    correct: 'Corregir',
    discard: 'Descartar',
    discardTitle: '¿Descartar este elemento?',
    discardText: 'Se borra de este teléfono, que no volverá a enviarlo.',
    discardUnconfirmed:
      'Solo se borra de este teléfono. Un intento anterior pudo llegar a la Torre de Control: pregunta antes de registrarlo de nuevo.',
    discardAlso: 'Estos dependen de él y también se descartan:',
    keepsTrying: 'Haulnote sigue intentándolo solo.',
    'cause.unreachable': 'El servidor no respondió tras {{count}} intentos.',
    'cause.outage':
      'El servidor responde con un error propio. Avisa a la Torre de Control si continúa.',
    'cause.rate_limited':
      'Se alcanzó el límite del servidor para estas solicitudes, por una hora como máximo.',
    'cause.storage': 'Este teléfono no pudo usar su memoria para enviarlo. Libera espacio.',
    'cause.upload_cut': 'El archivo no llega entero al servidor.',
    'cause.rejected':
      'El servidor rechazó este elemento. Repite o consulta a la Torre de Control por Chat.',
    'cause.invalid_input': 'El servidor no aceptó un valor. Corrígelo y guarda de nuevo.',
    'cause.active_trip_exists':
      'Había otro viaje tuyo en curso. Repite, y se enviará lo que registraste.',
    'cause.trip_already_started':
      'Este viaje ya se inició en otro teléfono. Descarta este elemento y el resto se envía.',
    'cause.trip_already_finished': 'Este viaje ya se finalizó. Puedes descartar este elemento.',
    'cause.trip_not_started':
      'El servidor no vio el inicio de este viaje. Inicia el viaje y repite.',
    'cause.deliveries_pending':
      'Una parada vuelve a estar pendiente. Descarta este elemento, registra la parada y finaliza de nuevo.',
    'cause.file_missing': 'El archivo ya no está en este teléfono.',
    'cause.too_large':
      'El archivo supera lo que acepta el servidor (10 MB como máximo). Descártalo y el resto se envía.',
    'cause.id_reused':
      'El servidor ya tiene otra versión de este elemento. Consulta a la Torre de Control antes de descartarlo.',
    syncStatus: 'Sincronización, pendientes: {{count}}',
    retryNow: 'Reintentar',
    unsent_one: '{{count}} elemento guardado en el teléfono',
    unsent_other: '{{count}} elementos guardados en el teléfono',
    failedItems_one: '{{count}} elemento no se envió',
    failedItems_other: '{{count}} elementos no se enviaron',
    workingOffline: 'Sin señal. Puedes seguir trabajando.',
    postponed:
      'El viaje {{running}} también es tuyo. Finalízalo para que valga el inicio de {{code}}. Lo que registras se sigue enviando.',
    openTrip: 'Abrir',
    'sync.local': 'local',
    'sync.uploading': 'enviando',
    'sync.synced': 'enviado',
    'sync.failed': 'falló',
    'notice.trip_cancelled':
      'El viaje {{code}} se canceló. Lo que registraste llega igual a la Torre de Control.',
    'notice.trip_taken':
      'El viaje {{code}} pasó a otro conductor. Lo que registraste llega igual a la Torre de Control.',
    'notice.stop_removed':
      'Una parada que registraste había salido del viaje {{code}}. La Torre de Control tiene tu registro.',
  },
});
