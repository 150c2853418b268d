import type { LoadLine } from '@haulnote/contract/loading/load.rule';
import { shorten } from '@haulnote/presentation/text/shorten.util';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, tones } from '../../../shared/theme';
import { Icon } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { loadCheckText } from '../load-check.locales';

interface LoadRowProps {
  line: LoadLine;
  isTicked: boolean;
  onTick(line: LoadLine, isTicked: boolean): void;
}

export const LoadRow = ({ line, isTicked, onTick }: LoadRowProps): ReactNode => {
  const t = useText(loadCheckText);
  const format = useFormat();
  const { sequence, customer } = line.stop;
  const { number, volumes, weightKg } = line.invoice;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onTick(line, !isTicked)}
      style={[styles.row, isTicked && styles.ticked]}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={26}
        colour={isTicked ? tones.done.solid : palette.link}
      />
      <View style={layout.lead}>
        <Text variant="title">{t('invoice', { number })}</Text>
        <Text>{t('stop', { sequence, name: shorten(customer.name, 40) })}</Text>
      </View>
      <View style={styles.figures}>
        {volumes ? <Text variant="label">{t('volumes', { count: volumes })}</Text> : null}
        {weightKg ? <Text variant="label">{format.number(weightKg, 3)} kg</Text> : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    ...layout.spread,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.card,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: palette.border,
  },
  ticked: { backgroundColor: tones.done.tint, borderColor: tones.done.edge },
  figures: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
});
