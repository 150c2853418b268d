import { join } from 'node:path';

/** Beside the company's media, so that a backup of the folder holds its packs. */
export const packPathOf = (mediaDir: string, companyId: string, packId: string): string =>
  join(mediaDir, companyId, 'packs', `${packId}.zip`);
