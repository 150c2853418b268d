import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../core/module';
import { withScratchFile } from '../core/scratch-files';
import { forCaller, type TaskCaller } from '../core/tasks/for-caller';
import { defineTask, lengthOf, type Task } from '../core/tasks/task';
import { asDownload } from './download.util';

interface DownloadName {
  name: string;
  ending: Parameters<typeof asDownload>[2];
}

export interface Download extends DownloadName {
  content: Buffer | AsyncIterable<Buffer | string>;
}

export type DownloadTask<Input> = Task<{ input: Input; path: string }, void, DownloadName>;

// Until then a failure is answered as one. After it, a proxy might give up on a silent server.
const START_SENDING_AFTER_MS = 10_000;
const GROWTH_CHECK_MS = 100;
const CHUNK_BYTES = 256 * 1024;

/** Declares a task whose result is a file for its caller to save. */
export const defineDownloadTask = <Input>(task: Task<Input, Download>): DownloadTask<Input> =>
  defineTask({
    ...task,
    length: ({ input }) => lengthOf(task, input),
    run: async ({ input, path }, context) => {
      const { content, ...name } = await task.run(input, context);
      context.report(name);
      await writeFile(path, content);
    },
  });

async function* readAsItGrows(file: FileHandle, written: Promise<void>): AsyncGenerator<Buffer> {
  for (let isWhole = false; !isWhole;) {
    isWhole = await Promise.race([written.then(() => true), sleep(GROWTH_CHECK_MS, false)]);
    for (;;) {
      const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(CHUNK_BYTES) });
      if (bytesRead === 0) break;
      yield buffer.subarray(0, bytesRead);
    }
  }
}

/** Answers with a task's file. It passes through the disk, so that a slow reader holds no turn. */
export const sendDownload = <Input>(
  call: TaskCaller,
  { settings, tasks }: Pick<Services, 'settings' | 'tasks'>,
  task: DownloadTask<Input>,
  input: NoInfer<Input>,
): Promise<void> =>
  withScratchFile(settings.MEDIA_DIR, async path => {
    const file = await open(path, 'w+');
    let onProgress: ((name: DownloadName) => void) | undefined;
    const named = new Promise<DownloadName>(resolve => (onProgress = resolve));
    const written = tasks.run(task, { input, path }, { ...forCaller(call), onProgress });
    try {
      const waited = sleep(START_SENDING_AFTER_MS, undefined, { ref: false });
      await Promise.race([written, Promise.all([named, waited])]);
      const { name, ending } = await named;
      const content = Readable.from(readAsItGrows(file, written), { objectMode: false });
      await asDownload(call.reply, name, ending).send(content);
    } finally {
      await Promise.allSettled([written, file.close()]);
    }
  });
