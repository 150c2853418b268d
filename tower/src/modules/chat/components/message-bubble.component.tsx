import type { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { conversationText } from '@haulnote/presentation/chat/chat.locales';
import { Group, Stack } from '@mantine/core';
import { memo } from 'react';
import { IoCheckmark, IoCheckmarkDone } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { TypedText } from '../../../shared/ui/text.component';
import { MediaThumb } from '../../media';
import { chatText } from '../chat.locales';

const SIDES = {
  driver: { mr: 'auto', bg: palette.card, bd: `1px solid ${palette.border}` },
  tower: { ml: 'auto', bg: tones.action.tint, bd: `1px solid ${tones.action.edge}` },
};

export const MessageBubble = memo(
  ({
    authorRole,
    authorName,
    body,
    mediaKey,
    sentAt,
    isRead,
  }: ChatMessage & { isRead: boolean }) => {
    const t = useText(chatText);
    const shared = useText(conversationText);
    const format = useFormat();
    const Tick = isRead ? IoCheckmarkDone : IoCheckmark;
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
          {authorRole === 'tower' && `${authorName} · `}
          {format.time(sentAt)}
          {authorRole === 'tower' && (
            <Group gap={2} c={isRead ? palette.link : undefined}>
              <Tick size={15} aria-hidden />
              {isRead ? shared('read') : t('sent')}
            </Group>
          )}
        </Group>
      </Stack>
    );
  },
);
