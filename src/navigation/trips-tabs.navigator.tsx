import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectActiveTrip } from '../modules/catalog';
import { TripsScreen } from '../modules/trips/screens/trips/trips.screen';
import { tripsText } from '../modules/trips/trips.locales';
import { useText } from '../shared/i18n/text.hook';
import { palette, typography } from '../shared/theme';
import { Icon } from '../shared/ui/icon.component';
import { useAppSelector } from '../store/store.hook';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'available', icon: 'albums' },
  { name: 'in_progress', icon: 'navigate-circle' },
  { name: 'finished', icon: 'checkmark-circle' },
] as const;

const BAR_HEIGHT = 58;

const iconOf =
  (icon: (typeof TABS)[number]['icon']): BottomTabNavigationOptions['tabBarIcon'] =>
  ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} colour={color} />
  );

export const TripsTabs = (): ReactNode => {
  const t = useText(tripsText);
  const isOnTrip = useAppSelector(state => selectActiveTrip(state) !== undefined);
  const { fontSize, fontWeight } = typography.badge;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      initialRouteName={isOnTrip ? 'in_progress' : 'available'}
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize, fontWeight, fontFamily: 'System' },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TripsScreen}
          options={{ title: t(`tab.${name}`), tabBarIcon: iconOf(icon) }}
        />
      ))}
    </Tabs.Navigator>
  );
};
