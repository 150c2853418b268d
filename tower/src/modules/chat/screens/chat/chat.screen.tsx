import { Card, Center, Flex } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChatbubbleEllipsesOutline, IoCreateOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Page } from '../../../../shared/ui/page.component';
import { DriverSelect } from '../../../accounts';
import { chatText } from '../../chat.locales';
import { BroadcastButton } from '../../components/broadcast.component';
import { Inbox } from '../../components/inbox.component';
import { Thread } from '../../components/thread.component';

// The window, less the header, the page's title and their padding.
const PANES_HEIGHT = { base: 'calc(100dvh - 224px)', sm: 'calc(100dvh - 148px)' };

/** A narrow window has room for the inbox or one conversation; a wide one shows both. */
export const ChatScreen = (): ReactNode => {
  const t = useText(chatText);
  const navigate = useNavigate();
  const { driverId } = useParams();
  return (
    <Page
      title={t('title')}
      actions={
        <>
          <BroadcastButton />
          <DriverSelect
            key={driverId}
            w={280}
            aria-label={t('start')}
            placeholder={t('start')}
            leftSection={<IoCreateOutline aria-hidden />}
            onChange={id => navigate(`/chat/${id}`)}
          />
        </>
      }
    >
      <Flex gap="md" h={PANES_HEIGHT} mih={360}>
        <Card
          component="nav"
          aria-label={t('conversations')}
          padding={0}
          w={{ base: '100%', md: 334 }}
          flex="none"
          visibleFrom={driverId && 'md'}
        >
          <Inbox />
        </Card>
        <Card padding={0} flex={1} visibleFrom={driverId ? undefined : 'md'}>
          {driverId ? (
            <Thread key={driverId} driverId={driverId} />
          ) : (
            <Center flex={1}>
              <EmptyState
                icon={IoChatbubbleEllipsesOutline}
                title={t('choose')}
                hint={t('chooseHint')}
              />
            </Center>
          )}
        </Card>
      </Flex>
    </Page>
  );
};
