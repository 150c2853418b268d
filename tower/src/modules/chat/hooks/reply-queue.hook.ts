import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../core/query.client';
import { askBeforeUnload } from '../../../shared/leaving/unsaved-work.hook';
import { chatRepository } from '../chat.repository';

export interface QueuedReply {
  /** Sent again after a lost answer, the reply is stored once. */
  id: string;
  body: string;
  mediaKey: string | null;
}

interface QueueState {
  replies: QueuedReply[];
  isSending: boolean;
  /** Why the first reply did not go. The others wait behind it. */
  error: Error | null;
}

export interface ReplyQueue extends QueueState {
  add(reply: QueuedReply): void;
  retry(): void;
  removeFailed(): void;
}

const EMPTY: QueueState = { replies: [], isSending: false, error: null };

// In the query cache, a queue outlives a visit to another page and ends with the session.
const QUEUES = 'chat-queue';
queryClient.setQueryDefaults([QUEUES], { gcTime: Infinity });
askBeforeUnload(() =>
  queryClient
    .getQueriesData<QueueState>({ queryKey: [QUEUES] })
    .some(([, queue = EMPTY]) => queue.replies.length > 0),
);

const queueOf = (driverId: string): QueueState =>
  queryClient.getQueryData([QUEUES, driverId]) ?? EMPTY;

const change = (driverId: string, changes: Partial<QueueState>): void => {
  queryClient.setQueryData([QUEUES, driverId], { ...queueOf(driverId), ...changes });
};

const sendNext = async (driverId: string): Promise<void> => {
  const { replies, isSending } = queueOf(driverId);
  const [reply] = replies;
  if (isSending || !reply) return;
  const params = { id: driverId };
  change(driverId, { isSending: true, error: null });
  try {
    await chatRepository.reply.send({ params, body: reply });
  } catch (error) {
    return change(driverId, { isSending: false, error: error as Error });
  }
  // It leaves the queue only once the conversation shows it.
  const queryKey = chatRepository.conversation.keyOf({ params, query: {} });
  await queryClient.invalidateQueries({ queryKey });
  const rest = queueOf(driverId).replies.filter(({ id }) => id !== reply.id);
  change(driverId, { isSending: false, replies: rest });
  return sendNext(driverId);
};

/** Sends the replies to one driver one at a time, in the order of writing. */
export const useReplyQueue = (driverId: string): ReplyQueue => {
  const { data: state = EMPTY } = useQuery<QueueState>({
    queryKey: [QUEUES, driverId],
    queryFn: skipToken,
  });

  const sendOn = (replies: QueuedReply[]): void => {
    change(driverId, { replies, error: null });
    sendNext(driverId);
  };
  return {
    ...state,
    add: reply => sendOn([...queueOf(driverId).replies, reply]),
    retry: () => sendNext(driverId),
    removeFailed: () => sendOn(state.replies.slice(1)),
  };
};
