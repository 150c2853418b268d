import { problemTypeText } from '@haulnote/presentation/problems/problem-type.locales';
import { defineText } from '@haulnote/presentation/text/translate';
import { notLoadedText } from './not-loaded.locales';
import { reportedText } from './reported.locales';

export const kindText = defineText('towerDeviationKinds', {
  en: {
    ...problemTypeText.en,
    ...reportedText.en,
    ...notLoadedText.en,
    'title.far_from_pin': 'Recorded far from the pin',
    'title.expense_over_limit': 'Expense above the limit',
    'title.silence': 'No location update',
    'title.no_location': 'Recorded without a location',
    'title.acceptance_declined': 'Acceptance declined',
    'title.wrong_clock': 'Wrong phone clock',
    'title.after_cancellation': 'Record on a cancelled trip',
    'title.after_reassignment': 'Record from a former driver',
    'title.after_removal': 'Record for a removed stop',
    'title.duplicate_note': 'Second note for a stop',
    'title.refused': 'Delivery refused',
    'title.partial': 'Partial delivery',
    'title.attempted': 'Could not deliver',
    'title.handed_back': 'Stop handed back',
    'title.goods_difference': 'Returned goods differ',
    'title.stub_not_returned': 'Signed stub not handed in',
    'title.unseen_stop': 'Stop that the driver never saw',
    'title.unseen_edit': 'Edit that the driver never saw',
    'title.driving_breach': 'Driving-time limit passed',
    'title.possible_breach': 'Possible driving-time breach',
    'title.no_final_reading': 'No final reading',
    'title.start_postponed': 'Second trip started',
    'title.window_at_risk': 'Will miss its window',
    'title.window_missed': 'Window missed',
    'title.long_wait': 'Long wait at a stop',
    'title.late_start': 'Late start',
    'why.window_at_risk':
      'The driver is expected about {{figure}} after the stop’s window closes. Call the customer, or have the driver go there next.',
    'why.window_missed': 'The stop’s window closed, and {{figure}} later no arrival was known.',
    'why.long_wait': 'The driver had been at this stop for {{figure}} with no note.',
    'why.late_start': 'No start had been received {{figure}} after the planned time.',
    due: 'Due by {{time}}',
    'why.no_final_reading':
      'The driver’s final reading does not fit the start that the office set, so the trip has no distance. Correct the odometer on the trip’s page.',
    'why.start_postponed':
      'The driver started this trip while another of theirs was running. Its records arrive, and it starts by itself once the other is ended, cancelled or reassigned.',
    'why.far_from_pin': 'The driver was {{figure}} from the stop’s pin when recording this note.',
    'why.expense_over_limit':
      'The driver entered {{figure}}, above the company’s limit of {{limit}}.',
    'why.silence':
      'The phone sent no location for {{figure}}. It needs signal and, unless your company tracks phones, the app on screen.',
    'why.no_location': 'Location was not allowed on the phone, or there was no GPS fix in time.',
    'why.acceptance_declined':
      'The receiver declined this delivery through the link. The driver’s note still stands.',
    'why.wrong_clock':
      'The phone’s clock was about {{figure}}, so the time on this record may be wrong.',
    'why.after_cancellation':
      'This was received after the trip was cancelled, and is kept as evidence.',
    'why.after_reassignment':
      'This was received after the trip went to another driver, and is kept as evidence.',
    'why.after_removal':
      'This was received after the stop left the trip. Check it before sending the goods again.',
    'why.duplicate_note':
      'The stop was already resolved. The first note stands, and this one is kept as evidence. If the office entered the first, open the stop to use the driver’s.',
    'why.refused': 'The customer refused the whole delivery.',
    'why.partial': 'Only part of the goods was delivered.',
    'why.attempted': 'The driver could not deliver, and may try again later or hand the stop back.',
    'why.handed_back':
      'The driver gave this stop up after an attempt. It left the trip, to be planned again.',
    'why.goods_difference':
      '{{figure}}: the office counted other quantities than the driver was to bring back.',
    'why.stub_not_returned':
      '{{figure}}: its signed stub was missing when the trip was checked in.',
    'why.unseen_stop':
      'The trip ended before the phone learned of this stop. It left the trip, to be planned again.',
    'why.unseen_edit':
      'The stop was edited, and the driver recorded it as it was before. Check what was really delivered.',
    'why.driving_breach':
      'The journey notes add up to {{figure}}, where the usual limit is {{limit}}. Check whether a legal exception applies, such as an extended day or a reduced rest.',
    'why.possible_breach':
      'The count is {{figure}}, where the limit is {{limit}}, but the driver may have been stopped for some of it. Ask them, and add what is missing to their timesheet.',
    upTo: 'up to {{duration}}',
    untimedStops_one: 'Arrival unknown at {{count}} stop',
    untimedStops_other: 'Arrival unknown at {{count}} stops',
    unrecordedSince: 'Nothing recorded after {{time}}',
    'subject.start': 'Trip start',
    'subject.end': 'Trip end',
    'subject.odometer': 'Odometer reading',
    'subject.note': 'Delivery note',
    'subject.journey_event': 'Journey note',
    'subject.expense': 'Expense',
    'subject.hand_back': 'Hand-back',
    ahead: '{{duration}} ahead',
    behind: '{{duration}} behind',
    limit: 'Limit {{limit}}',
    stillSilent: 'Still silent',
    navigating: 'Opened navigation',
    logged: 'Logged: {{activity}}',
    latePoints_one: '{{count}} point arrived late',
    latePoints_other: '{{count}} points arrived late',
    'title.acceptance_failed': 'Acceptance link not sent',
    'title.acceptance_expired': 'Acceptance link expired',
    'why.acceptance_failed':
      'The message to the receiver could not be sent. Ask the driver to check the number and send it again.',
    'why.acceptance_expired':
      'The receiver did not answer within 24 hours. Ask the driver to send a new link.',
  },
  pt: {
    ...problemTypeText.pt,
    ...reportedText.pt,
    ...notLoadedText.pt,
    'title.far_from_pin': 'Registro longe do ponto',
    'title.expense_over_limit': 'Despesa acima do limite',
    'title.silence': 'Sem atualização de posição',
    'title.no_location': 'Registro sem localização',
    'title.acceptance_declined': 'Aceite recusado',
    'title.wrong_clock': 'Relógio do celular errado',
    'title.after_cancellation': 'Registro em viagem cancelada',
    'title.after_reassignment': 'Registro do motorista anterior',
    'title.after_removal': 'Registro de parada removida',
    'title.duplicate_note': 'Segundo registro da parada',
    'title.refused': 'Entrega recusada',
    'title.partial': 'Entrega parcial',
    'title.attempted': 'Entrega não realizada',
    'title.handed_back': 'Parada devolvida',
    'title.goods_difference': 'Diferença na mercadoria que voltou',
    'title.stub_not_returned': 'Canhoto não entregue',
    'title.unseen_stop': 'Parada que o motorista não viu',
    'title.unseen_edit': 'Alteração que o motorista não viu',
    'title.driving_breach': 'Limite de jornada excedido',
    'title.possible_breach': 'Possível excesso de jornada',
    'title.no_final_reading': 'Sem hodômetro final',
    'title.start_postponed': 'Segunda viagem iniciada',
    'title.window_at_risk': 'Vai perder a janela',
    'title.window_missed': 'Janela perdida',
    'title.long_wait': 'Espera longa na parada',
    'title.late_start': 'Saída atrasada',
    'why.window_at_risk':
      'O motorista deve chegar cerca de {{figure}} após o fim da janela. Ligue para o cliente ou peça ao motorista que vá lá primeiro.',
    'why.window_missed':
      'A janela da parada terminou e, {{figure}} depois, não havia chegada registrada.',
    'why.long_wait': 'O motorista estava nesta parada havia {{figure}}, sem registro de entrega.',
    'why.late_start':
      'O início da viagem não tinha sido recebido {{figure}} após o horário previsto.',
    due: 'Prazo: {{time}}',
    'why.no_final_reading':
      'A leitura final do motorista não bate com a inicial que o escritório definiu, e a viagem ficou sem distância. Corrija o hodômetro na página da viagem.',
    'why.start_postponed':
      'O motorista iniciou esta viagem com outra em andamento. Os registros chegam, e ela começa sozinha quando a outra for encerrada, cancelada ou transferida.',
    'why.far_from_pin':
      'O motorista estava a {{figure}} do ponto da parada ao fazer este registro.',
    'why.expense_over_limit':
      'O motorista lançou {{figure}}, acima do limite de {{limit}} da empresa.',
    'why.silence':
      'O celular ficou {{figure}} sem enviar a posição. Ele precisa de sinal e, se a empresa não rastreia os celulares, do aplicativo na tela.',
    'why.no_location':
      'A localização não estava permitida no celular, ou o GPS não respondeu a tempo.',
    'why.acceptance_declined':
      'O recebedor recusou esta entrega pelo link. O registro do motorista continua valendo.',
    'why.wrong_clock':
      'O relógio do celular estava cerca de {{figure}}, e a hora deste registro pode estar errada.',
    'why.after_cancellation':
      'Isto foi recebido após o cancelamento da viagem e fica guardado como evidência.',
    'why.after_reassignment':
      'Isto foi recebido após a viagem passar a outro motorista e fica guardado como evidência.',
    'why.after_removal':
      'Isto foi recebido após a parada sair da viagem. Confira antes de enviar a mercadoria de novo.',
    'why.duplicate_note':
      'A parada já estava concluída. Vale o primeiro registro, e este fica guardado como evidência. Se o primeiro foi lançado pelo escritório, abra a parada para usar o do motorista.',
    'why.refused': 'O cliente recusou toda a entrega.',
    'why.partial': 'Só parte da mercadoria foi entregue.',
    'why.attempted':
      'O motorista não conseguiu entregar e pode tentar mais tarde ou devolver a parada.',
    'why.handed_back':
      'O motorista devolveu esta parada após uma tentativa. Ela saiu da viagem para ser replanejada.',
    'why.goods_difference':
      '{{figure}}: o escritório contou quantidades diferentes das que o motorista devia trazer.',
    'why.stub_not_returned': '{{figure}}: o canhoto assinado faltou na conferência da viagem.',
    'why.unseen_stop':
      'A viagem terminou antes de o celular receber esta parada. Ela saiu da viagem para ser replanejada.',
    'why.unseen_edit':
      'A parada foi alterada, e o motorista a registrou como era antes. Confira o que foi entregue de fato.',
    'why.driving_breach':
      'Os registros de jornada somam {{figure}}, e o limite normal é de {{limit}}. Verifique se cabe alguma exceção legal, como jornada estendida ou descanso reduzido.',
    'why.possible_breach':
      'A contagem é de {{figure}}, e o limite é de {{limit}}, mas o motorista pode ter ficado parado em parte desse tempo. Pergunte a ele e complete a folha de ponto.',
    upTo: 'até {{duration}}',
    untimedStops_one: 'Chegada desconhecida em {{count}} parada',
    untimedStops_other: 'Chegada desconhecida em {{count}} paradas',
    unrecordedSince: 'Nada registrado após {{time}}',
    'subject.start': 'Início da viagem',
    'subject.end': 'Fim da viagem',
    'subject.odometer': 'Leitura do hodômetro',
    'subject.note': 'Registro de entrega',
    'subject.journey_event': 'Registro de jornada',
    'subject.expense': 'Despesa',
    'subject.hand_back': 'Devolução',
    ahead: '{{duration}} adiantado',
    behind: '{{duration}} atrasado',
    limit: 'Limite de {{limit}}',
    stillSilent: 'Ainda sem posição',
    navigating: 'Abriu a navegação',
    logged: 'Registrou: {{activity}}',
    latePoints_one: '{{count}} posição chegou depois',
    latePoints_other: '{{count}} posições chegaram depois',
    'title.acceptance_failed': 'Link de aceite não enviado',
    'title.acceptance_expired': 'Link de aceite expirado',
    'why.acceptance_failed':
      'A mensagem ao recebedor não pôde ser enviada. Peça ao motorista que confira o número e a reenvie.',
    'why.acceptance_expired':
      'O recebedor não respondeu em 24 horas. Peça ao motorista que envie um novo link.',
  },
  es: {
    ...problemTypeText.es,
    ...reportedText.es,
    ...notLoadedText.es,
    'title.far_from_pin': 'Registro lejos del punto',
    'title.expense_over_limit': 'Gasto por encima del límite',
    'title.silence': 'Sin actualización de posición',
    'title.no_location': 'Registro sin ubicación',
    'title.acceptance_declined': 'Aceptación rechazada',
    'title.wrong_clock': 'Reloj del teléfono desajustado',
    'title.after_cancellation': 'Registro en un viaje cancelado',
    'title.after_reassignment': 'Registro del conductor anterior',
    'title.after_removal': 'Registro de una parada retirada',
    'title.duplicate_note': 'Segundo registro de la parada',
    'title.refused': 'Entrega rechazada',
    'title.partial': 'Entrega parcial',
    'title.attempted': 'No se pudo entregar',
    'title.handed_back': 'Parada devuelta',
    'title.goods_difference': 'Diferencia en la mercancía devuelta',
    'title.stub_not_returned': 'Talón firmado no entregado',
    'title.unseen_stop': 'Parada que el conductor no vio',
    'title.unseen_edit': 'Cambio que el conductor no vio',
    'title.driving_breach': 'Límite de jornada superado',
    'title.possible_breach': 'Posible exceso de jornada',
    'title.no_final_reading': 'Sin odómetro final',
    'title.start_postponed': 'Segundo viaje iniciado',
    'title.window_at_risk': 'No llegará en su franja',
    'title.window_missed': 'Franja incumplida',
    'title.long_wait': 'Espera larga en la parada',
    'title.late_start': 'Salida con retraso',
    'why.window_at_risk':
      'Se espera al conductor cerca de {{figure}} después del cierre de la franja. Llama al cliente o pide al conductor que vaya allí primero.',
    'why.window_missed':
      'La franja de la parada se cerró y, {{figure}} después, no constaba la llegada.',
    'why.long_wait': 'El conductor llevaba {{figure}} en esta parada, sin registro de entrega.',
    'why.late_start':
      'El inicio del viaje no se había recibido {{figure}} después de la hora prevista.',
    due: 'Plazo: {{time}}',
    'why.no_final_reading':
      'La lectura final del conductor no cuadra con la inicial que fijó la oficina, y el viaje quedó sin distancia. Corrige el odómetro en la página del viaje.',
    'why.start_postponed':
      'El conductor inició este viaje con otro en curso. Sus registros llegan, y empieza solo cuando el otro se finaliza, se cancela o se reasigna.',
    'why.far_from_pin':
      'El conductor estaba a {{figure}} del punto de la parada al hacer este registro.',
    'why.expense_over_limit':
      'El conductor anotó {{figure}}, por encima del límite de {{limit}} de la empresa.',
    'why.silence':
      'El teléfono estuvo {{figure}} sin enviar su posición. Necesita señal y, si la empresa no rastrea los teléfonos, la aplicación en pantalla.',
    'why.no_location':
      'La ubicación no estaba permitida en el teléfono, o el GPS no respondió a tiempo.',
    'why.acceptance_declined':
      'El receptor rechazó esta entrega desde el enlace. El registro del conductor sigue vigente.',
    'why.wrong_clock':
      'El reloj del teléfono iba cerca de {{figure}}, y la hora de este registro puede ser errónea.',
    'why.after_cancellation': 'Se recibió tras cancelarse el viaje y se conserva como evidencia.',
    'why.after_reassignment':
      'Se recibió tras pasar el viaje a otro conductor y se conserva como evidencia.',
    'why.after_removal':
      'Se recibió tras salir la parada del viaje. Revísalo antes de volver a enviar la mercancía.',
    'why.duplicate_note':
      'La parada ya estaba resuelta. Vale el primer registro, y este se conserva como evidencia. Si el primero lo ingresó la oficina, abre la parada para usar el del conductor.',
    'why.refused': 'El cliente rechazó toda la entrega.',
    'why.partial': 'Solo se entregó parte de la mercancía.',
    'why.attempted':
      'El conductor no pudo entregar, y puede intentarlo más tarde o devolver la parada.',
    'why.handed_back':
      'El conductor devolvió esta parada tras un intento. Salió del viaje para planificarse de nuevo.',
    'why.goods_difference':
      '{{figure}}: la oficina contó cantidades distintas de las que el conductor debía traer.',
    'why.stub_not_returned': '{{figure}}: el talón firmado faltaba en la recepción del viaje.',
    'why.unseen_stop':
      'El viaje terminó antes de que el teléfono recibiera esta parada. Salió del viaje para planificarse de nuevo.',
    'why.unseen_edit':
      'La parada se modificó y el conductor la registró como era antes. Comprueba qué se entregó realmente.',
    'why.driving_breach':
      'Los registros de jornada suman {{figure}}, y el límite habitual es de {{limit}}. Comprueba si aplica alguna excepción legal, como una jornada ampliada o un descanso reducido.',
    'why.possible_breach':
      'La cuenta es de {{figure}}, y el límite es de {{limit}}, pero el conductor pudo estar detenido parte de ese tiempo. Pregúntale y completa su hoja de horas.',
    upTo: 'hasta {{duration}}',
    untimedStops_one: 'Llegada desconocida en {{count}} parada',
    untimedStops_other: 'Llegada desconocida en {{count}} paradas',
    unrecordedSince: 'Nada registrado después de {{time}}',
    'subject.start': 'Inicio del viaje',
    'subject.end': 'Fin del viaje',
    'subject.odometer': 'Lectura del odómetro',
    'subject.note': 'Registro de entrega',
    'subject.journey_event': 'Registro de jornada',
    'subject.expense': 'Gasto',
    'subject.hand_back': 'Devolución',
    ahead: '{{duration}} adelantado',
    behind: '{{duration}} atrasado',
    limit: 'Límite de {{limit}}',
    stillSilent: 'Aún sin posición',
    navigating: 'Abrió la navegación',
    logged: 'Registró: {{activity}}',
    latePoints_one: '{{count}} posición llegó después',
    latePoints_other: '{{count}} posiciones llegaron después',
    'title.acceptance_failed': 'Enlace de aceptación no enviado',
    'title.acceptance_expired': 'Enlace de aceptación caducado',
    'why.acceptance_failed':
      'No se pudo enviar el mensaje al receptor. Pide al conductor que revise el número y lo reenvíe.',
    'why.acceptance_expired':
      'El receptor no respondió en 24 horas. Pide al conductor que envíe un enlace nuevo.',
  },
});
