import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, tones } from '../theme';

/** A picture of a count that the text beside it gives. */
export const ProgressBar = ({ done, total }: { done: number; total: number }): ReactNode => (
  <View style={styles.track} aria-hidden>
    <View
      style={{ flex: done, backgroundColor: done === total ? tones.done.solid : palette.focus }}
    />
    <View style={{ flex: total - done }} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
});
