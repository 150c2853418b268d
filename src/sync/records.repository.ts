import {
  CHAT_EVENTS,
  type ChatAck,
  type NewChatMessage,
} from '@haulnote/contract/chat/chat.schema';
import {
  createNote,
  handBackDelivery,
  requestAcceptance,
} from '@haulnote/contract/deliveries/delivery.route';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
import { createJourneyEvent } from '@haulnote/contract/journey/journey.route';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { endTrip, startTrip } from '@haulnote/contract/trips/trip.route';
import type { Socket } from 'socket.io-client';
import type { Api } from '../core/api.client';
import type { Clock } from '../core/clock';
import { Failure, refusalOf } from '../core/failure';
import type { OutboxItem } from '../store/outbox/outbox.interface';
import { attachmentsOf } from '../store/outbox/outbox.rule';

export type SendRecord = (item: OutboxItem, outbox: readonly OutboxItem[]) => Promise<Receipt>;

const ACK_DEADLINE_MS = 15_000;

const sendChatMessage = (socket: Socket, clock: Clock, message: NewChatMessage): Promise<Receipt> =>
  new Promise((resolve, reject) => {
    const settle = (failure?: Failure): void => {
      cancelDeadline();
      socket.off('connect', emit).off('disconnect', giveUp).off(CHAT_EVENTS.ack, onAck);
      if (failure) reject(failure);
      else resolve({ id: message.id, flag: null });
    };
    const emit = (): unknown => socket.emit(CHAT_EVENTS.send, message);
    const giveUp = (): void => settle(new Failure('unreachable'));
    const onAck = ({ id, error }: ChatAck): void => {
      if (id === message.id) settle(error && refusalOf(error.status, error));
    };
    const cancelDeadline = clock.after(ACK_DEADLINE_MS, giveUp);
    socket.on('disconnect', giveUp).on(CHAT_EVENTS.ack, onAck);
    if (socket.connected) emit();
    else socket.on('connect', emit);
  });

/** Sends an outbox item, whose files are already uploaded, by its own route. */
export const createRecordSender =
  (api: Api, socket: Socket, clock: Clock): SendRecord =>
  async (item, outbox) => {
    const { id, storageKey } = item;
    switch (item.entity) {
      case 'start':
        return api.call(startTrip, { params: { id: item.trip.id }, body: { ...item.payload, id } });
      case 'end':
        return api.call(endTrip, { params: { id: item.trip.id }, body: { ...item.payload, id } });
      case 'attachment':
        return { id, flag: null };
      case 'note': {
        const attachments = attachmentsOf(outbox, id).map(part => ({
          id: part.id,
          kind: part.payload.kind,
          name: part.file?.name,
          storageKey: part.storageKey as string,
        }));
        return api.call(createNote, {
          body: {
            ...item.payload,
            id,
            tripId: item.trip.id,
            signatureKey: storageKey,
            attachments,
          },
        });
      }
      case 'acceptance':
        return api.call(requestAcceptance, {
          params: { id: item.payload.noteId },
          body: { id, phone: item.payload.phone },
        });
      case 'hand_back':
        return api.call(handBackDelivery, {
          params: { id: item.payload.deliveryId },
          body: { id, tripId: item.trip.id, at: item.payload.at },
        });
      case 'journey_event':
        return api.call(createJourneyEvent, {
          body: { ...item.payload, id, tripId: item.trip.id },
        });
      case 'expense':
        return api.call(createExpense, {
          body: { ...item.payload, id, tripId: item.trip.id, receiptKey: storageKey },
        });
      case 'chat_message':
        return sendChatMessage(socket, clock, { ...item.payload, id, mediaKey: storageKey });
    }
  };
