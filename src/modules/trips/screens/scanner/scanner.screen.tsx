import type { Routes } from '../../../../navigation/routes';
import { useCodeCamera } from '../../../../shared/components/code-camera.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { InvoiceCamera } from '../../components/invoice-camera.component';
import { withTrip } from '../../components/with-trip.component';
import { tripsText } from '../../trips.locales';
import { useScannerViewModel } from './scanner.view-model';

export const ScannerScreen = withTrip<Routes['Scanner']>(function InvoiceScanner({ trip }) {
  const t = useText(tripsText);
  const camera = useCodeCamera();
  const { miss, onScan } = useScannerViewModel(trip);

  return (
    <Screen
      title={t('scan')}
      subtitle={trip.code}
      footer={
        camera.canScan && (
          <Banner
            tone={miss ? 'failed' : 'action'}
            icon="barcode-outline"
            text={miss ?? t('scanHint')}
          />
        )
      }
    >
      <InvoiceCamera camera={camera} onScan={onScan} />
    </Screen>
  );
});
