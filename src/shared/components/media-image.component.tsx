import type { MediaSize } from '@haulnote/contract/media/media.route';
import { useEffect, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { LocalFile } from '../../store/outbox/outbox.interface';
import { useWorkspace } from '../app.context';
import { useSignal } from '../hooks/signal.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette } from '../theme';
import { Icon } from '../ui/icon.component';
import { Text } from '../ui/text.component';

/** A file of a draft, or a storage key. */
export type MediaSource = LocalFile | string;

interface MediaImageProps {
  source: MediaSource;
  label: string;
  fit?: 'cover' | 'contain';
  /** What to download, if the phone does not hold the picture. */
  size?: MediaSize;
  style: StyleProp<ViewStyle>;
}

export const MediaImage = ({
  source,
  label,
  fit = 'cover',
  size,
  style,
}: MediaImageProps): ReactNode => {
  const t = useText(commonText);
  const { media, device } = useWorkspace();
  const isOnline = useSignal(device.online);
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let isWanted = true;
    media
      .uriOf(source, size)
      .catch(() => null)
      .then(found => isWanted && setUri(found));
    return () => {
      isWanted = false;
    };
  }, [media, source, size, isOnline]);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === undefined && (
        <ActivityIndicator aria-label={t('loading')} color={palette.decorative} />
      )}
      {uri === null && (
        <>
          <Icon name="cloud-offline-outline" colour={palette.muted} />
          <Text variant="meta" centred>
            {t(isOnline ? 'imageFailed' : 'imageUnavailable')}
          </Text>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { ...layout.centred, overflow: 'hidden', backgroundColor: palette.well },
});
