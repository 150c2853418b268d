import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { conversationText } from '@haulnote/presentation/chat/chat.locales';
import { Group, Stack } from '@mantine/core';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { IoCheckmark, IoCheckmarkDone, IoTimeOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { TypedText } from '../../../shared/ui/text.component';
import { MediaThumb } from '../../media';
import { chatText } from '../chat.locales';
import type { QueuedReply } from '../hooks/reply-queue.hook';

const SIDES = {
  driver: { mr: 'auto', bg: palette.card, bd: `1px solid ${palette.border}` },
  tower: { ml: 'auto', bg: tones.action.tint, bd: `1px solid ${tones.action.edge}` },
};

type BubbleProps = Pick<ChatMessage, 'authorRole' | 'authorName' | 'body' | 'mediaKey'>;

const Bubble = ({
  authorRole,
  authorName,
  body,
  mediaKey,
  children,
}: PropsWithChildren<BubbleProps>): ReactNode => {
  const shared = useText(conversationText);
  return (
    <Stack
      component="article"
      aria-label={authorName}
      {...SIDES[authorRole]}
      maw={mediaKey ? 306 : 'min(75%, 520px)'}
      gap={4}
      px="sm"
      py={8}
      bdrs="lg"
    >
      {mediaKey && (
        <MediaThumb storageKey={mediaKey} label={shared('photo')} width={280} height={190} />
      )}
      <TypedText>{body}</TypedText>
      <Group gap={6} justify="flex-end" fz="xs" c={palette.secondary}>
        {children}
      </Group>
    </Stack>
  );
};

export const MessageBubble = memo(({ isRead, ...message }: ChatMessage & { isRead: boolean }) => {
  const t = useText(chatText);
  const shared = useText(conversationText);
  const format = useFormat();
  const isOurs = message.authorRole === 'tower';
  const Tick = isRead ? IoCheckmarkDone : IoCheckmark;
  return (
    <Bubble {...message}>
      {isOurs && `${message.authorName} · `}
      {format.time(message.sentAt)}
      {isOurs && (
        <Group gap={2} c={isRead ? palette.link : undefined}>
          <Tick size={15} aria-hidden />
          {isRead ? shared('read') : t('sent')}
        </Group>
      )}
    </Bubble>
  );
});

export const QueuedBubble = ({ body, mediaKey }: QueuedReply): ReactNode => {
  const t = useText(chatText);
  return (
    <Bubble authorRole="tower" authorName={t('queued')} body={body} mediaKey={mediaKey}>
      <IoTimeOutline size={14} aria-hidden />
      {t('queued')}
    </Bubble>
  );
};
