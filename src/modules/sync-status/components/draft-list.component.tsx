import type { ReactNode } from 'react';
import { View } from 'react-native';
import { draftText } from '../../../shared/i18n/draft.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette } from '../../../shared/theme';
import { Card, Section } from '../../../shared/ui/card.component';
import { Icon, IconDisc } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import type { ListedDraft } from '../hooks/listed-drafts.hook';

export const DraftList = ({ drafts }: { drafts: ListedDraft[] }): ReactNode => {
  const t = useText(draftText);
  if (drafts.length === 0) return null;
  return (
    <Section title={t('listTitle')}>
      <Text>{t('listHint')}</Text>
      {drafts.map(({ id, icon, label, detail, tripCode, open }) => (
        <Card key={id} onPress={open} style={layout.row}>
          <IconDisc name={icon} tone="unsent" />
          <View style={layout.grow}>
            <Text variant="title">{label}</Text>
            <Text variant="meta">{[detail, tripCode].filter(Boolean).join(' · ')}</Text>
          </View>
          <Icon name="chevron-forward" colour={palette.decorative} />
        </Card>
      ))}
    </Section>
  );
};
