import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, palette, space } from '../theme';
import { Icon } from './icon.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** The heading over this option and its neighbours of the same group. */
  group?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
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
      {options.map(({ value, label, hint, group }, index) => (
        <Fragment key={value}>
          {group !== options[index - 1]?.group && (
            <Text variant="section" style={styles.group}>
              {group}
            </Text>
          )}
          <Touchable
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
        </Fragment>
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  group: { paddingTop: space.md, paddingBottom: space.sm },
  option: {
    ...layout.row,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.well,
  },
});
