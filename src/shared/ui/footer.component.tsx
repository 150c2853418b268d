import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSignal } from '../../core/signal.util';
import { useSignal } from '../hooks/signal.hook';
import { palette, space } from '../theme';
import { useFooterLayout } from './footer-height.hook';

const DOUBLE_TAP_MS = 350;

// Every screen has its main action in the same place, so a double tap would press the next screen's too.
const wasJustTapped = createSignal(false);

/** Pins a screen's main action above the home bar. */
export const Footer = ({ children }: PropsWithChildren): ReactNode => {
  const [wasTappedHere, setWasTappedHere] = useState(false);
  const isDeaf = useSignal(wasJustTapped) && !wasTappedHere;

  const markTap = (isRecent: boolean): void => {
    setWasTappedHere(isRecent);
    wasJustTapped.set(isRecent);
  };
  const noticeTap = (): false => {
    markTap(true);
    setTimeout(() => markTap(false), DOUBLE_TAP_MS);
    return false;
  };

  return (
    <View
      onLayout={useFooterLayout()}
      onStartShouldSetResponderCapture={noticeTap}
      style={[
        styles.footer,
        isDeaf && styles.deaf,
        { paddingBottom: space.md + useSafeAreaInsets().bottom },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  deaf: { pointerEvents: 'none' },
});
