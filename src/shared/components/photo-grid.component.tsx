import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, radius, TOUCH_TARGET } from '../theme';
import { Touchable } from '../ui/touchable.component';
import { MediaImage } from './media-image.component';
import { PhotoViewer, type PhotoViewerProps } from './photo-viewer.component';

interface PhotoGridProps extends Pick<PhotoViewerProps, 'photos' | 'onRemove'> {
  /** What a single photo shows, in place of its number. */
  label?: string;
  isSmall?: boolean;
}

/** Tiles that open the viewer. Removing happens there, where a slip of the thumb cannot do it. */
export const PhotoGrid = ({ photos, onRemove, label, isSmall }: PhotoGridProps): ReactNode => {
  const t = useText(commonText);
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {photos.map((photo, index) => (
        <Touchable
          key={typeof photo === 'string' ? photo : photo.id}
          aria-label={label ?? t('photo', { number: index + 1 })}
          onPress={() => setViewed(index)}
        >
          <MediaImage
            source={photo}
            size="thumbnail"
            label={label ?? t('photo', { number: index + 1 })}
            style={[styles.tile, isSmall && styles.small]}
          />
        </Touchable>
      ))}
      {viewed !== null && (
        <PhotoViewer
          photos={photos}
          startAt={viewed}
          onRemove={onRemove}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 76,
    height: 76,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: palette.border,
  },
  small: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
