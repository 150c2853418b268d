import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '../../../../shared/app.context';
import { Screen } from '../../../../shared/components/screen.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { IconButton } from '../../../../shared/ui/icon-button.component';
import { withTrip } from '../../../trips';
import { UnpinnedSheet } from '../../components/unpinned-sheet.component';
import { deliveriesMapText } from '../../map.locales';
import { styles } from './deliveries-map.style';
import { useDeliveriesMapViewModel } from './deliveries-map.view-model';

export const DeliveriesMapScreen = withTrip(({ trip }) => {
  const t = useText(deliveriesMapText);
  const { Map } = useApp().device.views;
  const model = useDeliveriesMapViewModel(trip);
  const { location, unpinned } = model;

  const renderContent = (): ReactNode => {
    if (!trip.deliveries.length) {
      return <EmptyState icon="map-outline" title={t('noStops')} hint={t('noStopsHint')} />;
    }
    if (!model.map.pins.length) {
      return (
        <EmptyState
          icon="map-outline"
          title={t('unpinned', { count: unpinned.length })}
          hint={t('noPinsHint')}
          action={{ label: t('showStops'), onPress: model.listUnpinned }}
        />
      );
    }
    return (
      <>
        {(location.isMissing || unpinned.length > 0) && (
          <View style={styles.notices}>
            {location.isMissing && (
              <Banner
                tone="action"
                icon="location-outline"
                text={t('permission')}
                action={location.remedy}
              />
            )}
            {unpinned.length > 0 && (
              <Banner
                tone="neutral"
                text={t('unpinned', { count: unpinned.length })}
                action={{ label: t('showUnpinned'), onPress: model.listUnpinned }}
              />
            )}
          </View>
        )}
        <View style={layout.fill}>
          <Map {...model.map} />
          <View style={styles.buttons}>
            <IconButton icon="expand-outline" label={t('showTrip')} onPress={model.showTrip} />
            <View style={styles.divider} />
            <IconButton
              icon="locate-outline"
              label={t('showPosition')}
              onPress={model.showPosition}
            />
          </View>
        </View>
      </>
    );
  };

  return (
    <Screen title={t('title')} subtitle={trip.code}>
      {renderContent()}
      {model.isListingUnpinned && (
        <UnpinnedSheet stops={unpinned} onOpen={model.openStop} onClose={model.closeUnpinned} />
      )}
    </Screen>
  );
});
