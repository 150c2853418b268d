import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, palette, radius, space, tones, type Tone } from '../theme';
import type { Action } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface IconButtonProps extends Action {
  icon: IconName;
  colour?: string;
  count?: number;
  countTone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  colour = palette.text,
  count = 0,
  countTone = 'action',
  disabled,
  style,
}: IconButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={[layout.centred, style]}
  >
    <Icon name={icon} size={23} colour={disabled ? palette.decorative : colour} />
    {count > 0 && (
      <View style={[styles.count, { backgroundColor: tones[countTone].solid }]}>
        <Text variant="badge" colour={palette.onFill} maxFontSizeMultiplier={1.2}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  count: {
    ...layout.centred,
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.card,
  },
});
