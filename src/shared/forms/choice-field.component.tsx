import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout, palette, radius, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { Touchable } from '../ui/touchable.component';
import { boxStyles, Field } from './field.component';
import type { Controlled } from './text-field.component';

export interface Choice {
  value: string;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A few options, all in view, one tap each. */
export const ChoiceField = <Values extends FieldValues>({
  control,
  name,
  choices,
  onChoose,
  ...frame
}: Controlled<Values> & {
  choices: readonly Choice[];
  /** Takes over setting the value, where a choice changes other fields too. */
  onChoose?(value: string): void;
}): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} problem={fieldState.error?.message}>
      <View role="radiogroup" aria-label={frame.label} style={layout.wrap}>
        {choices.map(({ value, label, icon, tone = 'action' }) => {
          const isChosen = value === field.value;
          const ink = isChosen ? palette.onFill : palette.secondary;
          const chosenLook = { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => (onChoose ?? field.onChange)(value)}
              style={[
                styles.choice,
                fieldState.invalid && boxStyles.invalid,
                isChosen && chosenLook,
              ]}
            >
              {icon && <Icon name={icon} size={18} colour={ink} />}
              <Text variant="title" colour={ink} style={layout.shrink}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  choice: {
    ...layout.centred,
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    backgroundColor: palette.card,
    borderRadius: radius.group,
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
  },
});
