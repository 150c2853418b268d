import type { Cancel, Clock } from '../core/clock';
import type { Signal } from '../core/device.interface';
import { needsUpload } from '../store/outbox/item.rule';
import type { OutboxItem } from '../store/outbox/outbox.interface';
import { kindOf, readyItems } from '../store/outbox/outbox.rule';
import type { TakeStep } from './step.service';

/** Decides what is sent when. What a step does, and what its answer means, is not its business. */
export interface Engine {
  /** Starts whatever is ready and not waiting out a backoff. */
  pump(): void;
  clearWaits(which?: (item: OutboxItem) => boolean): void;
  /** Resolves when nothing is being sent. */
  idle(): Promise<void>;
  isSending(): boolean;
  stop(): void;
}

interface EngineParts {
  clock: Clock;
  online: Signal;
  items(): OutboxItem[];
  takeStep: TakeStep;
  onSending(ids: string[]): void;
}

/** Within a lane, files and records queue apart, so that no record waits behind another's upload. */
const queueOf = (item: OutboxItem): { queue: string; width: number } => {
  const { name, parallelUploads } = kindOf(item).lane;
  return needsUpload(item)
    ? { queue: `${name}/files`, width: parallelUploads }
    : { queue: name, width: 1 };
};

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 3_600_000;

export const backoffMs = (attempts: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** Math.max(0, attempts - 1));

export const createEngine = ({
  clock,
  online,
  items,
  takeStep,
  onSending,
}: EngineParts): Engine => {
  const sending = new Map<string, { queue: string; done: Promise<void> }>();
  // Timers, not stored times, so that a changed clock cannot strand an item.
  const waits = new Map<string, Cancel>();
  let isStopped = false;

  const send = async (item: OutboxItem): Promise<void> => {
    const retry = await takeStep(item);
    sending.delete(item.id);
    if (isStopped) return;
    if (retry) {
      waits.set(
        item.id,
        clock.after(backoffMs(retry.attempts), () => {
          waits.delete(item.id);
          pump();
        }),
      );
    }
    startReady();
    onSending([...sending.keys()]);
  };

  const countSending = (queue: string): number =>
    [...sending.values()].filter(entry => entry.queue === queue).length;

  const startReady = (): void => {
    if (isStopped || !online.get()) return;
    for (const item of readyItems(items())) {
      if (sending.has(item.id) || waits.has(item.id)) continue;
      const { queue, width } = queueOf(item);
      if (countSending(queue) < width) sending.set(item.id, { queue, done: send(item) });
    }
  };

  const pump = (): void => {
    const before = sending.size;
    startReady();
    if (sending.size > before) onSending([...sending.keys()]);
  };

  return {
    pump,
    isSending: () => sending.size > 0,
    clearWaits: (which = () => true) => {
      for (const { id } of items().filter(which)) {
        waits.get(id)?.();
        waits.delete(id);
      }
    },
    idle: async () => {
      while (sending.size > 0) await Promise.all([...sending.values()].map(({ done }) => done));
    },
    stop: () => {
      isStopped = true;
      waits.forEach(cancel => cancel());
    },
  };
};
