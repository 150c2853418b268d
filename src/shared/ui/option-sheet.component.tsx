import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, palette, space } from '../theme';
import { Icon } from './icon.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

export const OptionSheet = <Value extends string | null>({
  title,
  options,
  chosen,
  onChoose,
  onClose,
}: OptionSheetProps<Value>): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {options.map(({ value, label, hint }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={styles.option}
        >
          <Icon
            name={value === chosen ? 'radio-button-on' : 'radio-button-off'}
            colour={value === chosen ? palette.link : palette.decorative}
          />
          <View style={layout.grow}>
            <Text variant="input">{label}</Text>
            {hint ? <Text variant="meta">{hint}</Text> : null}
          </View>
        </Touchable>
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  option: {
    ...layout.row,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.well,
  },
});
