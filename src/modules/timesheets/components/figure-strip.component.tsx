import type { Figure, Minutes } from '@haulnote/contract/timesheets/timesheet.rule';
import { hoursOf } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { Text } from '../../../shared/ui/text.component';
import { useFigures } from '../hooks/figures.hook';

const BY_IMPORTANCE: Figure[] = ['worked', 'overtime', 'night', 'driving', 'otherWork'];

export const FigureStrip = ({ minutes }: { minutes: Minutes }): ReactNode => {
  const t = useText(timesheetText);
  const figures = useFigures();
  const leading = BY_IMPORTANCE.filter(figure => figures.includes(figure)).slice(0, 3);
  const parts = figures.filter(figure => !leading.includes(figure) && minutes[figure] > 0);
  return (
    <Card>
      <View style={styles.strip}>
        {leading.map((figure, index) => (
          <View key={figure} accessible style={[styles.block, index > 0 && styles.divided]}>
            <Text variant="figure" maxFontSizeMultiplier={1.2}>
              {hoursOf(minutes[figure])}
            </Text>
            <Text variant="meta" centred maxFontSizeMultiplier={1.5}>
              {t(figure)}
            </Text>
          </View>
        ))}
      </View>
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map(figure => (
            <View key={figure} accessible style={styles.part}>
              <Text>{t(figure)}</Text>
              <Text variant="label" colour={palette.text}>
                {hoursOf(minutes[figure])}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  block: { flex: 1, alignItems: 'center', gap: 2 },
  divided: { borderLeftWidth: 1, borderColor: palette.border },
  parts: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.border },
  part: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
});
