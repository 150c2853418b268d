import { termText } from '@haulnote/presentation/text/term.locales';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { OutboxItem } from '../../store/outbox/outbox.interface';
import { isFailed } from '../../store/outbox/outbox.rule';
import { outboxItemText } from '../i18n/outbox-item.locales';
import { useFormat, useText } from '../i18n/text.hook';
import { layout } from '../theme';
import { IconDisc, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';

const ICONS: Record<keyof typeof outboxItemText.en, IconName> = {
  start: 'play-outline',
  end: 'flag-outline',
  note: 'clipboard-outline',
  photo: 'image-outline',
  file: 'document-outline',
  acceptance: 'paper-plane-outline',
  hand_back: 'return-up-back-outline',
  journey_event: 'time-outline',
  expense: 'wallet-outline',
  chat_message: 'chatbubble-outline',
};

/** One pending item in plain words. */
export const OutboxItemRow = ({
  item,
  children,
}: PropsWithChildren<{ item: OutboxItem }>): ReactNode => {
  const t = useText(outboxItemText);
  const term = useText(termText);
  const format = useFormat();
  const kind = item.entity === 'attachment' ? item.payload.kind : item.entity;

  const detail = (): string | null | undefined => {
    switch (item.entity) {
      case 'start':
      case 'end':
        return `${format.number(item.payload.odometer)} km`;
      case 'note':
        return term(`status.${item.payload.outcome}`);
      case 'journey_event':
        return term(`journey.${item.payload.type}`);
      case 'expense':
        return `${term(`category.${item.payload.category}`)} ${format.money(item.payload.amount, item.payload.currency)}`;
      case 'chat_message':
        return item.payload.body || t('photo');
      default:
        return kind === 'file' ? item.file?.name : null;
    }
  };

  return (
    <View style={layout.row}>
      <IconDisc name={ICONS[kind]} tone={isFailed(item) ? 'failed' : 'unsent'} />
      <View style={layout.grow}>
        <Text variant="title">{t(kind)}</Text>
        <Text variant="meta" numberOfLines={3}>
          {[detail(), item.customerName, item.trip?.code].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
};
