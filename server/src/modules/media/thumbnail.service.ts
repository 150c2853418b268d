import { readFile } from 'node:fs/promises';
import type { Services } from '../../core/module';
import { forCaller, type TaskCaller } from '../../core/tasks/for-caller';
import { createTurns } from '../../core/tasks/turns';
import { thumbnailPathOf, type StoredFile } from './media-files';
import { makeThumbnail } from './thumbnail.task';

// One at a time goes to the task runner, so that no import or proof queues behind a page of them.
const thumbnailTurns = createTurns(1);

/** Makes the thumbnail when it is first asked for. Null if none can be made. */
export const readThumbnail = async (
  { settings, tasks, log }: Services,
  caller: TaskCaller,
  { companyId, sha256 }: StoredFile,
): Promise<Buffer | null> => {
  const file = { companyId, sha256 };
  const readKept = (): Promise<Buffer | null> =>
    readFile(thumbnailPathOf(settings.MEDIA_DIR, file)).catch(() => null);

  const kept = await readKept();
  if (kept) return kept;

  const endTurn = await thumbnailTurns.take(companyId, 'moment', forCaller(caller).signal);
  await tasks
    // Once begun it is not stopped: finishing costs less than a new process.
    .run(makeThumbnail, file, { companyId, signal: new AbortController().signal })
    .catch(err => log.warn({ err }, 'thumbnail not made'))
    .finally(endTurn);
  return readKept();
};
