import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, radius, space } from '../theme';
import { Card } from './card.component';

export const SkeletonList = (): ReactNode => (
  <View role="progressbar" aria-label={useText(commonText)('loading')} style={styles.list}>
    {[1, 0.7, 0.4].map(opacity => (
      <Card key={opacity} style={[layout.row, { opacity }]}>
        <View style={[styles.bone, styles.disc]} />
        <View style={[layout.fill, layout.stack]}>
          <View style={[styles.bone, styles.short]} />
          <View style={styles.bone} />
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.md },
  bone: { height: 12, borderRadius: radius.round, backgroundColor: palette.border },
  disc: { width: 42, height: 42 },
  short: { width: '55%' },
});
