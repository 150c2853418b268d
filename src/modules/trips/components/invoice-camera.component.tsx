import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../shared/app.context';
import { usePermission } from '../../../shared/hooks/permission.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, radius } from '../../../shared/theme';
import type { Action } from '../../../shared/ui/button.component';
import { EmptyScreen } from '../../../shared/ui/empty-state.component';
import { tripsText } from '../trips.locales';

const SIGHT_HEIGHT = 120;

interface CameraState {
  canScan: boolean;
  /** Neither this nor `canScan` holds while the permission is being read. */
  isRefused: boolean;
  remedy: Action | undefined;
  onUnavailable(): void;
}

export const useInvoiceCamera = (): CameraState => {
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

export const InvoiceCamera = ({
  camera,
  onScan,
}: {
  camera: CameraState;
  onScan(code: string): void;
}): ReactNode => {
  const t = useText(tripsText);
  const { Scanner } = useApp().device.views;
  if (camera.isRefused)
    return (
      <EmptyScreen
        icon="camera-outline"
        title={t('scanNeedsCamera')}
        hint={t('scanNeedsCameraHint')}
        action={camera.remedy}
      />
    );
  return (
    camera.canScan && (
      <View style={styles.camera}>
        <Scanner onScan={onScan} onUnavailable={camera.onUnavailable} />
        <View style={styles.sight} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palette.backdrop },
  sight: {
    position: 'absolute',
    top: '50%',
    left: '8%',
    right: '8%',
    height: SIGHT_HEIGHT,
    marginTop: -SIGHT_HEIGHT / 2,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: palette.onFill,
    pointerEvents: 'none',
  },
});
