import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromBuffer } from 'file-type';
import { sideBySide } from '../../core/database/batches';

export interface MediaContent {
  sha256: string;
  sizeBytes: number;
  /** By the file's own bytes, never by what the sender claimed. */
  mime: string;
}

export interface IncomingFile extends MediaContent {
  path: string;
}

export interface StoredFile {
  companyId: string;
  sha256: string;
}

/** A file is named by its content, so that a repeated upload cannot replace different bytes. */
export const mediaPathOf = (mediaDir: string, { companyId, sha256 }: StoredFile): string =>
  join(mediaDir, companyId, sha256.slice(0, 2), sha256);

export const thumbnailPathOf = (mediaDir: string, file: StoredFile): string =>
  `${mediaPathOf(mediaDir, file)}.thumbnail`;

/**
 * Removes a file and all that derives from it, and is safe to repeat. Rows of `media` with the same
 * content share one file, so the caller must know that none of them still needs it.
 */
export const removeStoredFile = async (mediaDir: string, file: StoredFile): Promise<void> => {
  // The original first: a thumbnail that is being made checks for it afterwards.
  await rm(mediaPathOf(mediaDir, file), { force: true });
  await rm(thumbnailPathOf(mediaDir, file), { force: true });
};

// A file's type shows within its first bytes.
const TELLING_BYTES = 65_536;

// Chunks that arrive during a write go to the disk together, so a photo needs few trips there.
const GATHERED_BYTES = 2 ** 20;

export const writeIncoming = async (
  path: string,
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<IncomingFile> => {
  const hash = createHash('sha256');
  const head: Buffer[] = [];
  let sizeBytes = 0;
  async function* measured(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      if (sizeBytes < TELLING_BYTES) head.push(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await pipeline(measured, createWriteStream(path, { flush: true, highWaterMark: GATHERED_BYTES }));
  // A damaged file is still evidence.
  const type = await fileTypeFromBuffer(Buffer.concat(head)).catch(() => undefined);
  return {
    path,
    sizeBytes,
    sha256: hash.digest('hex'),
    mime: type?.mime ?? 'application/octet-stream',
  };
};

/** Puts a file in its place for good: it survives a power cut from here on. `isWanted` is settled meanwhile. */
export const keepIncoming = async (
  file: Pick<IncomingFile, 'path'>,
  target: string,
  isWanted: Promise<boolean> | true = true,
): Promise<void> => {
  const opening = mkdir(dirname(target), { recursive: true }).then(() =>
    // Windows cannot sync a folder.
    process.platform === 'win32' ? undefined : open(dirname(target), 'r'),
  );
  try {
    const [folder, isKept] = await sideBySide(opening, isWanted);
    if (!isKept) return;
    await rename(file.path, target);
    await folder?.sync();
  } finally {
    opening.then(folder => folder?.close()).catch(() => {});
  }
};
