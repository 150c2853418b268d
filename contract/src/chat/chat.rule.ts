import type { ChatMessage, ReadMarks } from './chat.schema';

/** Whether the other side has read a message. */
export const isRead = ({ authorRole, seq }: ChatMessage, marks: ReadMarks): boolean =>
  seq <= (authorRole === 'driver' ? marks.towerReadSeq : marks.driverReadSeq);

/** The latest messages after those paged in earlier, which are left out once the two no longer meet. */
export const withEarlier = (earlier: ChatMessage[], latest: ChatMessage[]): ChatMessage[] => {
  const joint = earlier.findIndex(({ id }) => id === latest[0]?.id);
  return joint > 0 ? [...earlier.slice(0, joint), ...latest] : latest;
};

/** The `before` that fetches the page above these messages. Null at the conversation's start. */
export const earlierCursorOf = ([first]: ChatMessage[]): string | null =>
  first && first.seq > 1 ? String(first.seq) : null;
