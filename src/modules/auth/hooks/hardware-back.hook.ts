import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** No navigator runs before sign-in, so Android's Back would leave the app. Null lets it. */
export const useHardwareBack = (onBack: (() => void) | null): void =>
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
