import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../core/device.interface';
import type { LocalFile } from '../../store/outbox/outbox.interface';
import { useWorkspace } from '../app.context';
import { PhotoGrid } from '../components/photo-grid.component';
import { usePermission } from '../hooks/permission.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout } from '../theme';
import { Button } from '../ui/button.component';
import { showToast } from '../ui/toast.component';
import { Field, type FieldProps } from './field.component';

interface PhotosFieldProps extends FieldProps {
  photos: LocalFile[];
  limit: number;
  onChange(photos: LocalFile[]): void;
  keepDraft(): Promise<void>;
}

export const PhotosField = ({
  photos,
  limit,
  onChange,
  keepDraft,
  hint,
  ...frame
}: PhotosFieldProps): ReactNode => {
  const t = useText(commonText);
  const { device, media } = useWorkspace();
  const camera = usePermission('camera');
  const [isAdding, setIsAdding] = useState(false);
  const room = limit - photos.length;

  const add = async (pick: () => Promise<PickedFile[]>): Promise<void> => {
    setIsAdding(true);
    try {
      await keepDraft();
      const kept = await Promise.all((await pick()).slice(0, room).map(media.keep));
      onChange([...photos, ...kept]);
      await keepDraft();
    } catch {
      showToast(t('pickFailed'), 'failed');
    }
    setIsAdding(false);
  };

  const takePhoto = async (): Promise<PickedFile[]> =>
    (await camera.request()) ? device.pickers.takePhoto() : [];

  return (
    <Field {...frame} hint={camera.isDenied ? t('cameraDenied') : hint}>
      <PhotoGrid
        photos={photos}
        onRemove={index => onChange(photos.filter((_, other) => other !== index))}
      />
      {room > 0 && (
        <View style={layout.row}>
          {!camera.isDenied && (
            <Button
              variant="outline"
              icon="camera-outline"
              label={t('takePhoto')}
              disabled={isAdding}
              style={layout.fill}
              onPress={() => add(takePhoto)}
            />
          )}
          <Button
            variant="outline"
            icon="images-outline"
            label={t('fromGallery')}
            disabled={isAdding}
            style={layout.fill}
            onPress={() => add(() => device.pickers.choosePhotos(room))}
          />
          {camera.isDenied && <Button variant="plain" style={layout.fill} {...camera.remedy} />}
        </View>
      )}
    </Field>
  );
};
