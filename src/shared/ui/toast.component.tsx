import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { palette, radius, space, tones } from '../theme';
import { Text } from './text.component';

type ToastTone = 'done' | 'failed';

const SHOWN_MS: Record<ToastTone, number> = { done: 2000, failed: 5000 };

export const showToast = (text: string, tone: ToastTone = 'done'): void => {
  Toast.show({ text1: text, props: { tone }, visibilityTime: SHOWN_MS[tone] });
  AccessibilityInfo.announceForAccessibility(text);
};

const config: ToastConfig = {
  success: ({ text1, props, isVisible }) =>
    isVisible && (
      <View
        role="alert"

        style={[styles.toast, { borderLeftColor: tones[props.tone as ToastTone].solid }]}
      >
        <Text variant="title">{text1}</Text>
      </View>
    ),
};

// Taps pass through, so that a toast never blocks the app bar beneath it.
export const Toasts = (): ReactNode => (
  <View pointerEvents="none" style={StyleSheet.absoluteFill}>
    <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />
  </View>
);

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    padding: space.md,
    backgroundColor: palette.card,
    borderRadius: radius.group,
    borderLeftWidth: 5,
    boxShadow: `0 4px 16px ${palette.backdrop}33`,
  },
});
