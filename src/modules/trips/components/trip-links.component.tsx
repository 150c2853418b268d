import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { Icon } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { tripsText } from '../trips.locales';

const LINKS = [
  { screen: 'DeliveriesMap', icon: 'map-outline', label: 'map' },
  { screen: 'Journey', icon: 'time-outline', label: 'journey' },
  { screen: 'Expenses', icon: 'wallet-outline', label: 'expenses' },
] as const;

export const TripLinks = ({ tripId }: { tripId: string }): ReactNode => {
  const t = useText(tripsText);
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LINKS.map(({ screen, icon, label }) => (
        <Card
          key={screen}
          onPress={() => navigation.navigate(screen, { tripId })}
          style={styles.link}
        >
          <Icon name={icon} size={22} colour={palette.link} />
          <Text variant="label" colour={palette.text} centred maxFontSizeMultiplier={1.5}>
            {t(label)}
          </Text>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: space.sm },
  link: {
    ...layout.centred,
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
  },
});
