import { Fragment } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { DeviceViews } from '../../src/shared/device-views.interface';

/** Holds its props, so that a test can fire their events. */
const holder = (testID: string) => props => <View testID={testID} {...props} />;

export const views: DeviceViews = {
  KeyboardProvider: Fragment,
  KeyboardAvoider: Fragment,
  KeyboardFooter: Fragment,
  FormScroll: ScrollView,
  SignaturePad: holder('pad'),
  DatePicker: holder('date-picker'),
  Scanner: holder('scanner'),
  Map: ({ pins, onPinPress }) =>
    pins.map(({ id, label }) => (
      <Pressable key={id} role="button" aria-label={label} onPress={() => onPinPress(id)} />
    )),
};
