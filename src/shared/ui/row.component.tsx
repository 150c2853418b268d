import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, palette, space } from '../theme';
import { Card } from './card.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface RowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?(): void;
}

/** A fact, or a way to another screen when it has `onPress`. */
export const Row = ({ icon, label, value, onPress }: RowProps): ReactNode => {
  const content = (
    <>
      <Icon name={icon} colour={onPress ? palette.link : palette.muted} />
      <View style={layout.grow}>
        {value !== undefined && <Text variant="meta">{label}</Text>}
        <Text variant="input">{value ?? label}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" colour={palette.decorative} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

export const RowGroup = ({ children }: PropsWithChildren): ReactNode => (
  <Card style={styles.group}>
    {Children.map(Children.toArray(children), (row, index) => (
      <View style={index > 0 && styles.divided}>{row}</View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  row: { ...layout.row, minHeight: 54, paddingHorizontal: 14, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderColor: palette.border },
});
