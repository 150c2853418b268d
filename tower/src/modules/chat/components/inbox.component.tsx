import { InboxFilter, type InboxRow } from '@haulnote/contract/chat/inbox.route';
import { conversationText, describeDay } from '@haulnote/presentation/chat/chat.locales';
import { Avatar, Box, Divider, Group, NavLink, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChatbubblesOutline, IoSearchOutline } from 'react-icons/io5';
import { NavLink as RouterLink, useLocation } from 'react-router';
import { serverNow } from '../../../core/server-clock';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../shared/hooks/url-filters.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { Pager } from '../../../shared/ui/pager.component';
import { SearchBox } from '../../../shared/ui/search-box.component';
import { chatText } from '../chat.locales';
import { chatRepository } from '../chat.repository';
import { UnreadCount } from './unread-count.component';

const InboxEntry = ({ id, name, plate, unreadCount, lastMessage }: InboxRow): ReactNode => {
  const t = useText(chatText);
  const shared = useText(conversationText);
  const format = useFormat();
  const { search } = useLocation();
  const text = lastMessage ? lastMessage.body || shared('photo') : shared('empty');
  const day = lastMessage && describeDay(lastMessage.sentAt, serverNow(), format);
  return (
    <NavLink
      component={RouterLink}
      to={{ pathname: `/chat/${id}`, search }}
      px="md"
      py="xs"
      leftSection={<Avatar name={name} variant="default" aria-hidden />}
      label={
        <>
          <Group gap={6} wrap="nowrap" align="baseline">
            <Text fw={700} c={palette.text} truncate>
              {name}
            </Text>
            <Text size="xs" c={palette.secondary} flex="1 0 auto">
              {plate}
            </Text>
            <Text size="xs" c={palette.secondary} flex="none">
              {lastMessage && day === shared('today') ? format.time(lastMessage.sentAt) : day}
            </Text>
          </Group>
          <Group gap="xs" wrap="nowrap">
            <Text flex={1} truncate c={palette.secondary} fw={unreadCount > 0 ? 600 : 400}>
              {lastMessage?.authorRole === 'tower' ? t('fromTower', { text }) : text}
            </Text>
            <UnreadCount count={unreadCount} />
          </Group>
        </>
      }
    />
  );
};

export const Inbox = (): ReactNode => {
  const t = useText(chatText);
  const common = useText(commonText);
  const [filters, setFilters] = useUrlFilters(InboxFilter);
  const inbox = useLiveQuery(chatRepository.inbox, { query: filters });
  const empty = filters.q
    ? { icon: IoSearchOutline, title: common('noMatch'), hint: common('noMatchHint') }
    : {
        icon: IoChatbubblesOutline,
        title: t(filters.show ? 'allRead' : 'noConversations'),
        hint: t('noConversationsHint'),
      };

  return (
    <>
      <Stack gap="xs" p="md">
        <SearchBox label={t('search')} value={filters.q} onChange={q => setFilters({ q })} />
        <FilterChips
          label={t('show')}
          options={[
            { value: '', label: common('all') },
            { value: 'unread', label: t('unread') },
          ]}
          value={filters.show}
          onChange={show => setFilters({ show })}
        />
      </Stack>
      <Divider />
      <Box flex={1} style={{ overflowY: 'auto' }}>
        <Loaded query={inbox}>
          {({ rows, next }) => (
            <>
              {rows.length === 0 && <EmptyState {...empty} />}
              {rows.map(row => (
                <InboxEntry key={row.id} {...row} />
              ))}
              <Pager next={next} />
            </>
          )}
        </Loaded>
      </Box>
    </>
  );
};
