import {
  CHAT_EVENTS,
  type ChatAck,
  type NewChatMessage,
} from '@haulnote/contract/chat/chat.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import type { Socket } from 'socket.io-client';
import type { Clock } from '../../../core/clock';
import { Failure, refusalOf } from '../../../core/failure';

const ACK_DEADLINE_MS = 15_000;

export const sendChatMessage = (
  socket: Socket,
  clock: Clock,
  message: NewChatMessage,
): Promise<Receipt> =>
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
