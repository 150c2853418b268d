import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { Box, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { chatText } from '../chat.locales';
import type { ReplyQueue } from '../hooks/reply-queue.hook';
import { QueuedBubble } from './message-bubble.component';

interface QueuedRepliesProps {
  queue: ReplyQueue;
  /** A reply that the conversation already holds shows only there. */
  stored: ChatMessage[];
}

export const QueuedReplies = ({ queue, stored }: QueuedRepliesProps): ReactNode => {
  const t = useText(chatText);
  const common = useText(commonText);
  const unstored = queue.replies.filter(reply => !stored.some(({ id }) => id === reply.id));
  return (
    <>
      {unstored.map(reply => (
        <QueuedBubble key={reply.id} {...reply} />
      ))}
      {queue.error && unstored.length > 0 && (
        <Banner tone="failed">
          <Group gap="xs">
            <Box flex="1 1 200px">{t('notSent', { reason: describeError(queue.error) })}</Box>
            <Button size="xs" variant="default" onClick={queue.retry}>
              {common('retry')}
            </Button>
            <Button size="xs" variant="default" onClick={queue.removeFailed}>
              {unstored.length > 1 ? t('removeFirst') : common('remove')}
            </Button>
          </Group>
        </Banner>
      )}
    </>
  );
};
