import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, space } from '../theme';
import { Text } from './text.component';

interface AppBarProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  children?: ReactNode;
}

export const AppBar = ({ title, subtitle, left, children }: AppBarProps): ReactNode => (
  <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
    <View style={styles.content}>
      {left}
      <View style={[layout.fill, styles.titles, !left && styles.indented]}>
        <Text variant="bar" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  surface: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  titles: { paddingVertical: space.xs },
  indented: { paddingLeft: space.md },
});
