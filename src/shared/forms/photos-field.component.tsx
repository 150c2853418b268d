import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pickErrorOf } from '../../core/device-error.rule';
import type { PickedFile } from '../../core/device.interface';
import type { LocalFile } from '../../store/outbox/outbox.interface';
import { useWorkspace } from '../app.context';
import { PhotoGrid } from '../components/photo-grid.component';
import { useCamera } from '../hooks/camera.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout } from '../theme';
import { Button } from '../ui/button.component';
import { showToast } from '../ui/toast.component';
import { useAttaching } from './attaching.hook';
import { Field, type FieldProps } from './field.component';

interface PhotosFieldProps extends FieldProps {
  /** The record's id, followed by a name if its form has several photo fields. */
  fieldId: string;
  photos: LocalFile[];
  limit: number;
  onChange(photos: LocalFile[]): void;
  keepDraft(): Promise<void>;
}

export const PhotosField = ({
  fieldId,
  photos,
  limit,
  onChange,
  keepDraft,
  hint,
  ...frame
}: PhotosFieldProps): ReactNode => {
  const t = useText(commonText);
  const { device, media } = useWorkspace();
  const { isAttaching, attach } = useAttaching(keepDraft);
  const room = limit - photos.length;

  const add = (pick: () => Promise<PickedFile[]>): Promise<void> =>
    attach(async () => {
      const kept = await Promise.all((await pick()).slice(0, room).map(media.keep));
      onChange([...photos, ...kept]);
    }).catch(error => showToast(t(`pick.${pickErrorOf(error)}`), 'failed'));

  const camera = useCamera(fieldId, add);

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
              disabled={isAttaching}
              style={layout.fill}
              onPress={camera.takePhoto}
            />
          )}
          <Button
            variant="outline"
            icon="images-outline"
            label={t('fromGallery')}
            disabled={isAttaching}
            style={layout.fill}
            onPress={() => add(() => device.pickers.choosePhotos(room))}
          />
          {camera.isDenied && <Button variant="plain" style={layout.fill} {...camera.remedy} />}
        </View>
      )}
    </Field>
  );
};
