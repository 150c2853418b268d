import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { TripsTab } from '../../../../navigation/routes';
import { Screen } from '../../../../shared/components/screen.component';
import { usePullToRefresh } from '../../../../shared/hooks/pull-to-refresh.hook';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { IconButton } from '../../../../shared/ui/icon-button.component';
import { SkeletonList } from '../../../../shared/ui/skeleton.component';
import { Text } from '../../../../shared/ui/text.component';
import { StatusBanners } from '../../../sync-status';
import { FormerTrips } from '../../components/former-trips.component';
import { TripCard } from '../../components/trip-card.component';
import { tripsText } from '../../trips.locales';
import { styles } from './trips.style';
import { useTripsViewModel } from './trips.view-model';

export const TripsScreen = ({ route: { name: tab } }: { route: { name: TripsTab } }): ReactNode => {
  const t = useText(tripsText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const { driverName, trips, showsFormerTrips, failure, retry } = useTripsViewModel(tab);

  const renderEmpty = (): ReactElement => {
    if (trips)
      return <EmptyState icon="cube-outline" title={t('empty')} hint={t(`emptyHint.${tab}`)} />;
    if (!failure) return <SkeletonList />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="unsent"
        title={t('notLoaded')}
        hint={common(`failure.${failure}`)}
        action={{ label: common('retry'), onPress: retry }}
      />
    );
  };

  return (
    <Screen
      isTab
      title={t('title')}
      subtitle={driverName}
      actions={
        <IconButton
          icon="person-circle-outline"
          label={common('profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
    >
      <FlatList
        data={trips}
        contentContainerStyle={layout.page}
        initialNumToRender={7}
        renderItem={({ item }) => (
          <TripCard
            trip={item}
            onPress={() => navigation.navigate('TripDetail', { tripId: item.id })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StatusBanners />
            {trips?.length ? (
              <Text variant="figure">{t('trips', { count: trips.length })}</Text>
            ) : null}
          </View>
        }
        ListEmptyComponent={showsFormerTrips ? undefined : renderEmpty()}
        ListFooterComponent={showsFormerTrips ? <FormerTrips /> : undefined}
        {...pullToRefresh}
      />
    </Screen>
  );
};
