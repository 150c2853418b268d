import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, radius, space, TOUCH_TARGET } from '../theme';
import { Text } from './text.component';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Drawn above the title, which is then centred. */
  emblem?: ReactNode;
  onClose(): void;
}

const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, styles.surface]} />
);

const Handle = (): ReactNode => <View style={styles.handle} />;

/** Shows for as long as it is mounted. The modal gives it Android's back button and keeps focus inside. */
export const Sheet = ({ title, emblem, onClose, children }: SheetProps): ReactNode => {
  const t = useText(commonText);
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={layout.fill}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <BottomSheet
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
            <View style={[styles.content, { paddingBottom: space.lg + insets.bottom }]}>
              {emblem && <View style={layout.centred}>{emblem}</View>}
              <Text variant="heading" role="heading" centred={Boolean(emblem)}>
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
