import { palette } from '@haulnote/presentation/look/palette';
import type { NotificationAndroid } from '@notifee/react-native';
import { Platform } from 'react-native';

/** Without a press action, a tap does nothing. */
export const ANDROID_LOOK: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: palette.action,
  pressAction: { id: 'default' },
};

/** On Android the library reads a title or a body as HTML. */
export const literally = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
