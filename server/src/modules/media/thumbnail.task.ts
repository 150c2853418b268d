import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { palette } from '@haulnote/presentation/look/palette';
import { defineTask } from '../../core/tasks/task';
import {
  keepIncoming,
  mediaPathOf,
  removeStoredFile,
  thumbnailPathOf,
  type StoredFile,
} from './media-files';

const LONG_SIDE = 480;
const QUALITY = 65;

/** Upright and on white, so that a transparent signature shows. Null if the picture cannot be read. */
const shrink = async (path: string): Promise<Buffer | null> => {
  // Only a task's process loads the picture library.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(path, { failOn: 'none', autoOrient: true })
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: palette.card })
    .jpeg({ quality: QUALITY })
    .toBuffer()
    .catch(() => null);
};

export const makeThumbnail = defineTask({
  name: 'make_thumbnail',
  file: import.meta.url,
  length: 'moment',
  run: async (file: StoredFile, { settings: { MEDIA_DIR }, scratchDir }): Promise<void> => {
    const original = mediaPathOf(MEDIA_DIR, file);
    const jpeg = await shrink(original);
    if (!jpeg) return;
    const path = join(scratchDir, 'thumbnail');
    await writeFile(path, jpeg, { flush: true });
    await keepIncoming({ path }, thumbnailPathOf(MEDIA_DIR, file));
    // It may have been erased meanwhile.
    if (!existsSync(original)) await removeStoredFile(MEDIA_DIR, file);
  },
});
