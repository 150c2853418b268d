import { defineText } from '@haulnote/presentation/text/translate';

/** Why a change to a trip or a stop was refused. Each planning form's bundle includes these. */
export const refusalText = defineText('towerPlanningRefusals', {
  en: {
    'error.stop_return_decided':
      'This stop’s goods are planned again or went back to the shipper. Undo that first, under Close trip or on their new stop.',
    'error.stop_resolved': 'The driver has already recorded this stop. Reopen it to change it.',
    'error.stop_changed': 'Someone else has just moved or reopened this stop. Nothing was changed.',
    'error.trip_closed': 'That trip has finished or was cancelled.',
    'error.id_reused': 'Your earlier try was saved after all. Close this and edit that stop.',
    'error.late_note_unseen': 'A driver’s note has just arrived. Read it before you move the stop.',
  },
  pt: {
    'error.stop_return_decided':
      'As mercadorias desta parada foram replanejadas ou devolvidas ao embarcador. Desfaça isso antes, no fechamento da viagem ou na nova parada.',
    'error.stop_resolved': 'O motorista já registrou esta parada. Reabra-a para alterá-la.',
    'error.stop_changed': 'Outra pessoa acabou de mover ou reabrir esta parada. Nada foi alterado.',
    'error.trip_closed': 'Essa viagem foi finalizada ou cancelada.',
    'error.id_reused': 'A tentativa anterior chegou a ser salva. Feche e edite essa parada.',
    'error.late_note_unseen':
      'O registro de um motorista acabou de chegar. Leia-o antes de mover a parada.',
  },
  es: {
    'error.stop_return_decided':
      'La mercancía de esta parada se planificó de nuevo o se devolvió al remitente. Deshazlo antes, en el cierre del viaje o en su nueva parada.',
    'error.stop_resolved': 'El conductor ya registró esta parada. Reábrela para cambiarla.',
    'error.stop_changed': 'Otra persona acaba de mover o reabrir esta parada. No se cambió nada.',
    'error.trip_closed': 'Ese viaje finalizó o fue cancelado.',
    'error.id_reused': 'El intento anterior sí se guardó. Cierra y edita esa parada.',
    'error.late_note_unseen':
      'Acaba de llegar el registro de un conductor. Léelo antes de mover la parada.',
  },
});
