import { isRead } from '@haulnote/contract/chat/chat.rule';
import type { Correspondent } from '@haulnote/contract/chat/inbox.route';
import { conversationText, describeDay } from '@haulnote/presentation/chat/chat.locales';
import { Anchor, Avatar, Button, Divider, Flex, Group, Stack, Text, Title } from '@mantine/core';
import { Fragment, useRef, type ReactNode } from 'react';
import { IoChatbubbleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { serverNow } from '../../../core/server-clock';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { chatText } from '../chat.locales';
import { useConversation } from '../hooks/conversation.hook';
import { useReplyQueue, type QueuedReply } from '../hooks/reply-queue.hook';
import { MessageBubble } from './message-bubble.component';
import { QueuedReplies } from './queued-replies.component';
import { ReplyBox } from './reply-box.component';
import { WhenSeen } from './when-seen.component';

const Heading = ({ name, plate, runningTrip }: Correspondent): ReactNode => {
  const t = useText(chatText);
  return (
    <Group gap="sm" px="md" py="sm">
      <Avatar name={name} variant="default" aria-hidden />
      <Stack gap={0} flex={1}>
        <Title order={2}>{name}</Title>
        <Text size="xs" c="dimmed">
          {plate}
        </Text>
      </Stack>
      {runningTrip && (
        <Anchor component={Link} to={`/trips/${runningTrip.id}`} maw="35%" truncate>
          {t('onTrip', { code: runningTrip.code })}
        </Anchor>
      )}
      <Anchor component={Link} to="/chat" hiddenFrom="md">
        {t('conversations')}
      </Anchor>
    </Group>
  );
};

export const Thread = ({ driverId }: { driverId: string }): ReactNode => {
  const t = useText(chatText);
  const shared = useText(conversationText);
  const format = useFormat();
  const scroller = useRef<HTMLDivElement>(null);
  const { latest, messages, earlier, markSeen } = useConversation(driverId);
  const queue = useReplyQueue(driverId);
  const isEmpty = messages.length + queue.replies.length === 0;
  const dates = messages.map(({ sentAt }) => format.date(sentAt));

  const send = (reply: QueuedReply): void => {
    queue.add(reply);
    scroller.current?.scrollTo(0, 0);
  };

  return (
    <Loaded query={latest}>
      {({ driver, ...marks }) => (
        <>
          <Heading {...driver} />
          <Divider />
          {/* Reversed, the browser itself keeps the end in view and the place when earlier pages come. */}
          <Flex
            ref={scroller}
            role="log"
            aria-label={shared('messages')}
            tabIndex={0}
            direction="column-reverse"
            flex={1}
            bg={palette.page}
            style={{ overflowY: 'auto' }}
          >
            <Stack gap={8} p="md" my={isEmpty ? 'auto' : 0}>
              {isEmpty && (
                <EmptyState
                  icon={IoChatbubbleOutline}
                  title={shared('empty')}
                  hint={t('emptyHint', { name: driver.name })}
                />
              )}
              {earlier && (
                <Button variant="default" size="xs" mx="auto" {...earlier}>
                  {shared('earlier')}
                </Button>
              )}
              {messages.map((message, index) => (
                <Fragment key={message.id}>
                  {dates[index] !== dates[index - 1] && (
                    <Divider label={describeDay(message.sentAt, serverNow(), format)} />
                  )}
                  <MessageBubble {...message} isRead={isRead(message, marks)} />
                  {message.seq > marks.towerReadSeq && (
                    <WhenSeen seq={message.seq} onSeen={markSeen} />
                  )}
                </Fragment>
              ))}
              <QueuedReplies queue={queue} stored={messages} />
              {!driver.active && <Banner tone="unsent">{t('inactive')}</Banner>}
            </Stack>
          </Flex>
          <Divider />
          <ReplyBox driverId={driverId} onSend={send} />
        </>
      )}
    </Loaded>
  );
};
