import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '../theme';

/** Pins a screen's main action above the home bar. */
export const Footer = ({ children }: PropsWithChildren): ReactNode => (
  <View style={[styles.footer, { paddingBottom: space.md + useSafeAreaInsets().bottom }]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
