import type { StopStage } from '@haulnote/contract/deliveries/delivery.rule';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, statusTones, tones } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { tripsText } from '../trips.locales';
import { StopSearch, type StopSearchProps } from './stop-search.component';

export type StopChip = StopStage | 'all';

export interface StopFilterProps extends StopSearchProps {
  chip: StopChip;
  countOf(chip: StopChip): number;
  onChip(chip: StopChip): void;
}

const CHIPS: [StopChip, IconName][] = [
  ['all', 'list-outline'],
  ['pending', 'time-outline'],
  ['attempted', 'refresh-outline'],
  ['late_note', 'document-text-outline'],
  ['delivered', 'checkmark-circle-outline'],
  ['partial', 'remove-circle-outline'],
  ['refused', 'close-circle-outline'],
];

export const StopFilter = ({ chip, countOf, onChip, ...search }: StopFilterProps): ReactNode => {
  const t = useText(tripsText);
  const term = useText(termText);
  const chips = CHIPS.filter(([key]) => key === chip || countOf(key) > 0);
  const areStopsAlike = chip === 'all' && chips.length <= 2;
  return (
    <View style={areStopsAlike ? styles.searchAlone : styles.filter}>
      <StopSearch {...search} />
      {!areStopsAlike && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('stops')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.chips}
        >
          {chips.map(([key, icon]) => {
            const { solid, ink } = tones[key === 'all' ? 'neutral' : statusTones[key]];
            const isChosen = key === chip;
            return (
              <Touchable
                key={key}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChip(key)}
                style={layout.centred}
              >
                <View
                  style={[styles.chip, isChosen && { backgroundColor: solid, borderColor: solid }]}
                >
                  <Icon name={icon} size={16} colour={isChosen ? palette.onFill : ink} />
                  <Text variant="label" colour={isChosen ? palette.onFill : palette.text}>
                    {key === 'all' ? t('all') : term(`status.${key}`)} {countOf(key)}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  filter: { gap: space.xs },
  searchAlone: { marginBottom: space.sm },
  bleed: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    ...layout.row,
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.md,
    backgroundColor: palette.card,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
  },
});
