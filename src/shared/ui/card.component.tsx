import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, palette, radius, space, tones, type Tone } from '../theme';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface CardProps extends PropsWithChildren {
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ tone, onPress, style, children }: CardProps): ReactNode => {
  const look = [
    styles.card,
    tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>): ReactNode => (
  <View style={layout.stack}>
    <Text variant="section" role="heading" aria-level={2} style={styles.sectionTitle}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: 14,
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  sectionTitle: { marginTop: space.xs },
});
