import { useState } from 'react';
import { View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { useApp } from '../../../../shared/app.context';
import { Screen } from '../../../../shared/components/screen.component';
import { usePermission } from '../../../../shared/hooks/permission.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyScreen } from '../../../../shared/ui/empty-state.component';
import { withTrip } from '../../components/with-trip.component';
import { tripsText } from '../../trips.locales';
import { styles } from './scanner.style';
import { useScannerViewModel } from './scanner.view-model';

export const ScannerScreen = withTrip<Routes['Scanner']>(function InvoiceScanner({ trip }) {
  const t = useText(tripsText);
  const { Scanner } = useApp().device.views;
  const camera = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const { miss, onScan } = useScannerViewModel(trip);
  const canScan = camera.state === 'granted' && !isUnavailable;

  return (
    <Screen
      title={t('scan')}
      subtitle={trip.code}
      footer={
        canScan && (
          <Banner
            tone={miss ? 'failed' : 'action'}
            icon="barcode-outline"
            text={miss ?? t('scanHint')}
          />
        )
      }
    >
      {canScan && (
        <View style={styles.camera}>
          <Scanner onScan={onScan} onUnavailable={() => setIsUnavailable(true)} />
          <View style={styles.sight} />
        </View>
      )}
      {!canScan && camera.state !== null && (
        <EmptyScreen
          icon="camera-outline"
          title={t('scanNeedsCamera')}
          hint={t('scanNeedsCameraHint')}
          action={isUnavailable ? undefined : camera.remedy}
        />
      )}
    </Screen>
  );
});
