import type { LoadLine } from '@haulnote/contract/loading/load.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCodeCamera } from '../../../shared/components/code-camera.component';
import { useText } from '../../../shared/i18n/text.hook';
import { radius, space, type Tone } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { InvoiceCamera, tripsText, useScannedInvoice } from '../../trips';
import { loadCheckText } from '../load-check.locales';

interface LoadScannerProps {
  trip: Trip;
  onFound(line: LoadLine): void;
  onClose(): void;
}

/** Stays open from one invoice to the next, and says what the last one was. */
export const LoadScanner = ({ trip, onFound, onClose }: LoadScannerProps): ReactNode => {
  const t = useText(loadCheckText);
  const tripWords = useText(tripsText);
  const camera = useCodeCamera();
  const findScanned = useScannedInvoice(trip);
  const [result, setResult] = useState<{ tone: Tone; text: string }>({
    tone: 'action',
    text: tripWords('scanHint'),
  });
  // The camera reports one barcode many times a second.
  const say = (tone: Tone, text: string): void =>
    setResult(shown => (shown.text === text ? shown : { tone, text }));

  const onScan = (code: string): void => {
    const found = findScanned(code);
    if ('miss' in found) return say('failed', found.miss);
    onFound(found);
    const { invoice, stop } = found;
    say('done', t('scanned', { number: invoice.number, sequence: stop.sequence }));
  };

  return (
    <View style={styles.scanner}>
      {camera.isRefused ? (
        <Banner
          tone="unsent"
          icon="camera-outline"
          text={tripWords('scanNeedsCamera')}
          action={camera.remedy}
          onDismiss={onClose}
        />
      ) : (
        <>
          <View style={styles.camera}>
            <InvoiceCamera camera={camera} onScan={onScan} />
          </View>
          <Banner {...result} icon="barcode-outline" onDismiss={onClose} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  camera: { height: 168, overflow: 'hidden', borderRadius: radius.card },
});
