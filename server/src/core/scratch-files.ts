import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const removeScratch = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

/** A path on the media volume, for a caller that moves its file away or removes it. */
export const newScratchPath = async (mediaDir: string): Promise<string> => {
  const path = join(mediaDir, 'incoming', randomUUID());
  await mkdir(dirname(path), { recursive: true });
  return path;
};

/** Lends a scratch path on the media volume, and removes what is left there. */
export const withScratchFile = async <Result>(
  mediaDir: string,
  run: (path: string) => Promise<Result>,
): Promise<Result> => {
  const path = await newScratchPath(mediaDir);
  return run(path).finally(() => removeScratch(path));
};

/** Lends an empty folder there. */
export const withScratchDir = <Result>(
  mediaDir: string,
  run: (path: string) => Promise<Result>,
): Promise<Result> => withScratchFile(mediaDir, path => mkdir(path).then(() => run(path)));

const ABANDONED_AFTER_MS = 24 * 3_600_000;

/** Removes the scratch files that a killed process left behind. */
export const sweepScratchFiles = (mediaDir: string): Promise<void> =>
  withScratchFile(mediaDir, async own => {
    for (const name of await readdir(dirname(own))) {
      const path = join(dirname(own), name);
      const file = await stat(path).catch(() => null);
      if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await removeScratch(path);
    }
  });
