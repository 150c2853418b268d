import { translator } from '@haulnote/presentation/text/translate';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useLanguage } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { IconDisc } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { isFailed } from '../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { kindOf } from '../../../store/outbox/outbox.rule';

/** One pending item in plain words. */
export const OutboxItemRow = ({
  item,
  children,
}: PropsWithChildren<{ item: OutboxItem }>): ReactNode => {
  const language = useLanguage();
  const format = useFormat();
  const { icon, label, detail } = kindOf(item).describe(item, {
    text: bundle => translator(bundle, language),
    format,
  });

  return (
    <View style={layout.row}>
      <IconDisc name={icon} tone={isFailed(item) ? 'failed' : 'unsent'} />
      <View style={layout.grow}>
        <View style={layout.spread}>
          <Text variant="title" style={layout.shrink}>
            {label}
          </Text>
          {children}
        </View>
        <Text variant="meta">
          {[detail, item.customerName, item.trip?.code].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
};
