import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout } from '../theme';
import { AppBar } from '../ui/app-bar.component';
import { Button } from '../ui/button.component';
import { Footer } from '../ui/footer.component';
import { IconButton } from '../ui/icon-button.component';
import { Modal } from '../ui/modal.component';
import { MediaImage, type MediaSource } from './media-image.component';

export interface PhotoViewerProps {
  photos: readonly MediaSource[];
  startAt?: number;
  onRemove?(index: number): void;
  onClose(): void;
}

export const PhotoViewer = ({
  photos,
  startAt = 0,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode => {
  const t = useText(commonText);
  const [index, setIndex] = useState(startAt);
  const photo = photos[index];
  const title = t('photo', { number: index + 1 });

  const remove = (): void => {
    onRemove?.(index);
    onClose();
  };

  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <View style={layout.fill}>
        <AppBar
          title={`${title} / ${photos.length}`}
          left={<IconButton icon="close" label={t('close')} onPress={onClose} />}
        >
          <IconButton
            icon="chevron-back"
            label={t('previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('next')}
            disabled={index >= photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </AppBar>
        {photo ? (
          <MediaImage source={photo} label={title} fit="contain" style={layout.fill} />
        ) : null}
        {onRemove && (
          <Footer>
            <Button
              variant="outline"
              tone="failed"
              icon="trash-outline"
              label={t('removePhoto')}
              onPress={remove}
            />
          </Footer>
        )}
      </View>
    </Modal>
  );
};
