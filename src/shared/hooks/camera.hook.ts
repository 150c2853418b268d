import { useEffect, useEffectEvent, useRef } from 'react';
import type { PickedFile } from '../../core/device.interface';
import { useWorkspace } from '../app.context';
import { cameraText } from '../i18n/camera.locales';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.component';
import { usePermission, type Permission } from './permission.hook';

interface FieldCamera extends Permission {
  takePhoto(): Promise<void>;
}

/**
 * The camera of one field. If Android ended the field behind the camera, it is given its photo when
 * it next shows, so `fieldId` must be the same at every launch and unlike any other field's.
 */
export const useCamera = (
  fieldId: string,
  attach: (pick: () => Promise<PickedFile[]>) => Promise<void>,
): FieldCamera => {
  const t = useText(cameraText);
  const { camera } = useWorkspace();
  const permission = usePermission('camera');
  const isMounted = useRef(false);

  const receive = async (shot: Promise<PickedFile[]>): Promise<PickedFile[]> => {
    const photos = await shot.finally(() => isMounted.current && camera.markReceived(fieldId));
    return isMounted.current ? photos : [];
  };

  const adoptOwedPhoto = useEffectEvent(() => {
    const owed = camera.photoOwedTo(fieldId);
    if (!owed) return;
    attach(async () => {
      const photos = await receive(owed);
      if (photos.length === 0 && isMounted.current) showToast(t('noPhoto'), 'failed');
      return photos;
    });
  });

  useEffect(() => {
    isMounted.current = true;
    adoptOwedPhoto();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    ...permission,
    takePhoto: () =>
      attach(async () => ((await permission.request()) ? receive(camera.takePhoto(fieldId)) : [])),
  };
};
