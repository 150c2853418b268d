import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, palette, radius, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

export interface Action {
  label: string;
  onPress(): unknown;
}

interface ButtonProps extends Action {
  icon?: IconName;
  /** A screen has at most one filled button: its main action. */
  variant?: 'filled' | 'outline' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'action',
  disabled,
  busy,
  style,
}: ButtonProps): ReactNode => {
  const isFilled = variant === 'filled';
  const enabledInk = isFilled ? palette.onFill : tones[tone].ink;
  const ink = disabled ? palette.muted : enabledInk;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[variant],
        isFilled && { backgroundColor: disabled ? palette.border : tones[tone].solid },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <Text variant={isFilled ? 'button' : 'title'} colour={ink} centred style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  filled: { minHeight: 54 },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.fieldBorder },
  plain: {},
});
