import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { EXTRACT_START_BYTES, startsLikeExtract } from '@haulnote/contract/map/region.rule';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';

/** Among the scratch files, so it is in no backup and is swept a day after its last use. */
export const extractPathOf = (mediaDir: string, extractId: string): string =>
  join(mediaDir, 'incoming', `${extractId}.osm.pbf`);

export const refuseOtherFiles = async (path: string): Promise<void> => {
  const start = await text(createReadStream(path, { end: EXTRACT_START_BYTES - 1 }));
  if (!startsLikeExtract(start)) throw new ApiError('extract_damaged');
};

/** A file that cannot be removed is left to the sweep. */
export const deleteExtract = async (
  tx: CompanyTransaction,
  mediaDir: string,
  id: string,
): Promise<void> => {
  await tx.db.deleteFrom('mapExtracts').where('id', '=', id).execute();
  tx.afterCommit(() => rm(extractPathOf(mediaDir, id)).catch(() => {}));
};
