import type { Ref } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DeviceViews } from '../../shared/device-views.interface';
import { layout } from '../../shared/theme';

/** The footer with Save, and under the caret the rest of its field and one line of error. */
const ROOM_ABOVE_KEYBOARD = 128;

const KeyboardAvoider: DeviceViews['KeyboardAvoider'] = ({ children }) => (
  <KeyboardAvoidingView automaticOffset behavior="padding" style={layout.fill}>
    {children}
  </KeyboardAvoidingView>
);

const FormScroll: DeviceViews['FormScroll'] = ({ ref, ...props }) => (
  <KeyboardAwareScrollView
    ref={ref as Ref<KeyboardAwareScrollViewRef>}
    bottomOffset={ROOM_ABOVE_KEYBOARD}
    {...props}
  />
);

// The footer's padding for the home bar slides behind the keyboard, which covers that bar.
const KeyboardFooter: DeviceViews['KeyboardFooter'] = ({ children }) => (
  <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
    {children}
  </KeyboardStickyView>
);

export const keyboardViews = { KeyboardProvider, KeyboardAvoider, FormScroll, KeyboardFooter };
