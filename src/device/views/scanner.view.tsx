import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { systemClock } from '../../core/clock';
import type { ScannerProps } from '../../shared/device-views.interface';
import { useSignal } from '../../shared/hooks/signal.hook';
import { layout } from '../../shared/theme';
import { foreground } from '../foreground.adapter';

// Constants, since a new array would restart the camera.
const FORMATS: Record<ScannerProps['format'], TargetBarcodeFormat[]> = {
  barcode: ['code-128'],
  qr: ['qr-code'],
};

// The library gives no camera both while it looks for one and when there is none.
const CAMERA_SEARCH_MS = 8000;

export const Scanner = ({ format, onScan, onUnavailable }: ScannerProps): ReactNode => {
  const camera = useCameraDevice('back');
  const isActive = useSignal(foreground);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS[format],
    // The bars of a 44-character key blur together at the preview's size.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    onError: onUnavailable,
  });

  const giveUp = useEffectEvent(onUnavailable);
  useEffect(
    () => (camera ? undefined : systemClock.after(CAMERA_SEARCH_MS, () => giveUp())),
    [camera],
  );

  return (
    camera && (
      <Camera
        device={camera}
        outputs={[output]}
        isActive={isActive}
        enableNativeTapToFocusGesture
        onError={onUnavailable}
        style={layout.fill}
      />
    )
  );
};
