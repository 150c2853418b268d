import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { chatText } from '../chat.locales';
import { chatRepository } from '../chat.repository';

export const UnreadCount = ({ count = 0 }: { count?: number }): ReactNode => {
  const t = useText(chatText);
  return (
    count > 0 && (
      <Badge role="img" aria-label={t('unreadCount', { count })} px={6} fz={12} flex="none">
        {count > 99 ? '99+' : count}
      </Badge>
    )
  );
};

export const UnreadTotal = (): ReactNode => (
  <UnreadCount count={useLiveQuery(chatRepository.unreadCount, {}).data?.count} />
);
