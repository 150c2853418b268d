import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../app.context';
import type { ScannerProps } from '../device-views.interface';
import { usePermission } from '../hooks/permission.hook';
import { layout, palette, radius } from '../theme';
import type { Action } from '../ui/button.component';
import { EmptyScreen } from '../ui/empty-state.component';

interface CameraState {
  canScan: boolean;
  /** Neither this nor `canScan` holds while the permission is being read. */
  isRefused: boolean;
  remedy: Action | undefined;
  onUnavailable(): void;
}

export const useCodeCamera = (): CameraState => {
  const { state, remedy } = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const canScan = state === 'granted' && !isUnavailable;
  return {
    canScan,
    isRefused: !canScan && state !== null,
    remedy: isUnavailable ? undefined : remedy,
    onUnavailable: () => setIsUnavailable(true),
  };
};

export interface CodeCameraProps extends Pick<ScannerProps, 'format' | 'onScan'> {
  camera: CameraState;
  /** Stands in the camera's place while it cannot be used. */
  refusal: { title: string; hint: string };
}

export const CodeCamera = ({ camera, format, refusal, onScan }: CodeCameraProps): ReactNode => {
  const { Scanner } = useApp().device.views;
  if (camera.isRefused)
    return <EmptyScreen icon="camera-outline" action={camera.remedy} {...refusal} />;
  return (
    camera.canScan && (
      <View style={styles.camera}>
        <Scanner format={format} onScan={onScan} onUnavailable={camera.onUnavailable} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={[styles.sight, styles[format]]} />
        </View>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palette.backdrop },
  overlay: { ...layout.centred, pointerEvents: 'none' },
  sight: { borderRadius: radius.card, borderWidth: 3, borderColor: palette.onFill },
  barcode: { width: '84%', height: 120 },
  qr: { width: 230, height: 230 },
});
