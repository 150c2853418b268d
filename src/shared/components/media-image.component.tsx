import type { MediaSize } from '@haulnote/contract/media/media.route';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { useEffect, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { asFailure, Failure } from '../../core/failure';
import type { LocalFile } from '../../store/outbox/outbox.interface';
import { useAppSelector } from '../../store/store.hook';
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
  const lastErasureAt = useAppSelector(({ catalog }) => catalog.profile?.company.lastErasureAt);
  const privacy = useText(privacyText);
  const [found, setFound] = useState<string | Failure>();
  const isRemoved = found instanceof Failure && found.code === 'file_removed';

  useEffect(() => {
    let isWanted = true;
    media
      .uriOf(source, size)
      .catch(asFailure)
      .then(result => isWanted && setFound(result));
    return () => {
      isWanted = false;
    };
  }, [media, source, size, isOnline, lastErasureAt]);

  return (
    <View style={[styles.frame, style]}>
      {typeof found === 'string' ? (
        <Image
          source={{ uri: found }}
          accessible
          accessibilityLabel={label}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {found === undefined && (
        <ActivityIndicator aria-label={t('loading')} color={palette.decorative} />
      )}
      {found instanceof Failure && (
        <>
          <Icon
            name={isRemoved ? 'eye-off-outline' : 'cloud-offline-outline'}
            colour={palette.muted}
          />
          <Text variant="meta" centred>
            {isRemoved ? privacy('removed') : t(isOnline ? 'imageFailed' : 'imageUnavailable')}
          </Text>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { ...layout.centred, overflow: 'hidden', backgroundColor: palette.well },
});
