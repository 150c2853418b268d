import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { tripsText } from '../trips.locales';

const LINKS = [
  { screen: 'DeliveriesMap', icon: 'map-outline', label: 'map' },
  { screen: 'Journey', icon: 'time-outline', label: 'journey' },
  { screen: 'Expenses', icon: 'wallet-outline', label: 'expenses' },
] as const;

interface TileProps {
  icon: IconName;
  label: string;
  /** Without it the tile is disabled. */
  onPress?(): void;
}

const Tile = ({ icon, label, onPress }: TileProps): ReactNode => (
  <Touchable
    disabled={!onPress}
    onPress={onPress}
    style={[styles.tile, !onPress && styles.disabled]}
  >
    <Icon name={icon} size={22} colour={onPress ? palette.link : palette.muted} />
    <Text
      variant="badge"
      colour={onPress ? palette.text : palette.muted}
      centred
      maxFontSizeMultiplier={1.2}
    >
      {label}
    </Text>
  </Touchable>
);

/** Until End trip can be pressed it waits beside the links, which leaves its room to the stops. */
export const TripLinks = ({
  tripId,
  isEndBlocked,
  canCheckLoad,
}: {
  tripId: string;
  isEndBlocked: boolean;
  canCheckLoad: boolean;
}): ReactNode => {
  const t = useText(tripsText);
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LINKS.map(({ screen, icon, label }) => (
        <Tile
          key={screen}
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(screen, { tripId })}
        />
      ))}
      {canCheckLoad && (
        <Tile
          icon="barcode-outline"
          label={t('checkLoad')}
          onPress={() => navigation.navigate('LoadCheck', { tripId })}
        />
      )}
      {isEndBlocked && <Tile icon="flag-outline" label={t('endTrip')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginVertical: -space.xs, marginHorizontal: -space.xs },
  tile: { ...layout.centred, flexGrow: 1, gap: 2, paddingHorizontal: space.xs },
  disabled: { flexShrink: 1, backgroundColor: palette.well, borderRadius: radius.group },
});
