import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, radius, space, TOUCH_TARGET, type Tone } from '../theme';
import { IconDisc, type IconName } from './icon.component';
import { Modal } from './modal.component';
import { Text } from './text.component';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Drawn above the title, which is then centred. */
  icon?: IconName;
  tone?: Tone;
  onClose(): void;
}

const OPENING_MS = 500;

const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, styles.surface]} />
);

const Handle = (): ReactNode => <View style={styles.handle} />;

/** Shows for as long as it is mounted. The modal gives it Android's back button and keeps focus inside. */
export const Sheet = ({ title, icon, tone, onClose, children }: SheetProps): ReactNode => {
  const t = useText(commonText);
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);
  // On a busy phone the library can miss its own opening. This does nothing to an open sheet.
  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => sheet.current?.expand(), OPENING_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={layout.fill}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + TOUCH_TARGET}
          backgroundComponent={Surface}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <View
              onLayout={() => setIsLaidOut(true)}
              style={[styles.content, { paddingBottom: space.lg + insets.bottom }]}
            >
              {icon && (
                <View style={layout.centred}>
                  <IconDisc name={icon} tone={tone} size={56} />
                </View>
              )}
              <Text variant="heading" role="heading" centred={Boolean(icon)}>
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop, opacity: 0.5 },
  surface: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.fieldBorder,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
