import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space, type Tone } from '../theme';
import { Button, type Action } from './button.component';
import { IconDisc, type IconName } from './icon.component';
import { Text } from './text.component';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: Action;
}

export const EmptyState = ({ icon, tone, title, hint, action }: EmptyStateProps): ReactNode => (
  <View style={styles.box}>
    <IconDisc name={icon} tone={tone} size={72} />
    <Text variant="heading" centred>
      {title}
    </Text>
    <Text centred>{hint}</Text>
    {action && <Button variant="outline" style={styles.action} {...action} />}
  </View>
);

/** An empty state outside any list. It scrolls, so that large text cannot push its button out of reach. */
export const EmptyScreen = (props: EmptyStateProps): ReactNode => (
  <ScrollView contentContainerStyle={layout.page}>
    <EmptyState {...props} />
  </ScrollView>
);

const styles = StyleSheet.create({
  box: { ...layout.centred, flexGrow: 1, gap: space.md, padding: space.xl },
  action: { paddingHorizontal: space.xl },
});
