import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { layout, palette, radius, space, tones } from '../theme';
import { useFooterHeight } from './footer-height.hook';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

type ToastTone = 'done' | 'failed';

const SHOWN_MS: Record<ToastTone, number> = { done: 2000, failed: 5000 };

const ICONS: Record<ToastTone, IconName> = {
  done: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
};

export const showToast = (text: string, tone: ToastTone = 'done'): void => {
  Toast.show({ text1: text, props: { tone }, visibilityTime: SHOWN_MS[tone] });
  AccessibilityInfo.announceForAccessibility(text);
};

const config: ToastConfig = {
  success: ({ text1, props, isVisible }) =>
    isVisible && (
      <View role="alert" style={[styles.toast, props.tone === 'failed' && styles.failed]}>
        <Icon name={ICONS[props.tone as ToastTone]} colour={palette.onFill} />
        <Text variant="title" colour={palette.onFill} style={layout.fill}>
          {text1}
        </Text>
      </View>
    ),
};

// Clears the tab bar and the chat's composer.
const LEAST_BOTTOM_BAR = 68;

/** A toast rises above the screen's main button, and lets taps through. */
export const Toasts = (): ReactNode => {
  const barHeight = Math.max(useFooterHeight(), useSafeAreaInsets().bottom + LEAST_BOTTOM_BAR);
  return (
    <View pointerEvents="none" style={[styles.area, { bottom: barHeight }]}>
      <Toast config={config} swipeable={false} position="bottom" bottomOffset={space.sm} />
    </View>
  );
};

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  toast: {
    ...layout.row,
    gap: space.sm,
    width: '92%',
    padding: space.md,
    backgroundColor: palette.text,
    borderRadius: radius.group,
    boxShadow: `0 4px 16px ${palette.backdrop}33`,
  },
  failed: { backgroundColor: tones.failed.solid },
});
