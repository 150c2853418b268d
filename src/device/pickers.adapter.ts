import ImageResizer from '@bam.tech/react-native-image-resizer';
import { LIMITS } from '@haulnote/contract/core/limits';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { ignore } from '../core/async.util';
import { PickFailed, rethrowAsUnreadable } from '../core/device-error.rule';
import type { PickedFile, Pickers } from '../core/device.interface';
import { discard, pathOfUri, uriOfPath } from './files/disk.util';

// On Android the camera app writes straight to a file of this name, which the picker made for it.
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The resizer turns a photo upright, and drops its metadata. */
const shrink = async (original: string): Promise<PickedFile> => {
  const { uri, size } = await ImageResizer.createResizedImage(
    original,
    LIMITS.photoLongSide,
    LIMITS.photoLongSide,
    'JPEG',
    Math.round(LIMITS.photoQuality * 100),
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  ).catch(rethrowAsUnreadable);
  // The picker's temporary copy, which would otherwise outlive a sign-out.
  discard(pathOfUri(original)).catch(ignore);
  return { uri, mime: 'image/jpeg', name: null, sizeBytes: size };
};

const photosOf = async ({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<PickedFile[]> => {
  if (errorCode === 'camera_unavailable') throw new PickFailed('no_camera');
  if (errorCode) rethrowAsUnreadable(errorMessage);
  const photos: PickedFile[] = [];
  // One at a time: ten decoded photos do not fit in a cheap phone's memory.
  for (const { uri } of assets) {
    if (!uri) throw new PickFailed('unreadable');
    photos.push(await shrink(uri));
  }
  return photos;
};

export const pickers: Pickers = {
  takePhoto: () => launchCamera({ mediaType: 'photo', cameraType: 'back' }).then(photosOf),
  recoverPhoto: async since => {
    const cached = await BlobUtil.fs.lstat(BlobUtil.fs.dirs.CacheDir);
    const shot = cached.find(
      ({ filename, size, lastModified }) =>
        filename.startsWith(PICKER_FILE_PREFIX) &&
        Number(size) > 0 &&
        Number(lastModified) >= since,
    );
    return shot ? [await shrink(uriOfPath(shot.path))] : [];
  },
  choosePhotos: selectionLimit =>
    launchImageLibrary({ mediaType: 'photo', selectionLimit }).then(photosOf),
  chooseDocuments: async () => {
    try {
      const documents = await pick({ mode: 'import', allowMultiSelection: true });
      return documents.map(({ uri, type, name, size }) => ({
        uri,
        mime: type ?? 'application/octet-stream',
        name,
        sizeBytes: size,
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      return rethrowAsUnreadable(error);
    }
  },
};
