import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

export const Pill = ({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode => (
  <View style={[styles.pill, { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }]}>
    {icon && <Icon name={icon} size={14} colour={tones[tone].ink} />}
    <Text variant="badge" colour={tones[tone].ink} style={layout.shrink}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
