import type { Cancel, Clock } from '../core/clock';
import type { Signal } from '../core/device.interface';
import type { OutboxItem } from '../store/outbox/outbox.interface';
import { needsUpload, readyItems } from '../store/outbox/outbox.rule';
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

// Lanes keep chat from waiting behind a file, and overlap uploads to hide each one's round trip.
const LANE_WIDTHS = { records: 1, files: 3, chat: 1, chatFiles: 1 };

type Lane = keyof typeof LANE_WIDTHS;

const laneOf = (item: OutboxItem): Lane => {
  if (item.entity === 'chat_message') return needsUpload(item) ? 'chatFiles' : 'chat';
  return needsUpload(item) ? 'files' : 'records';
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
  const sending = new Map<string, { lane: Lane; done: Promise<void> }>();
  // Timers, not stored times, so that a changed clock cannot strand an item.
  const waits = new Map<string, Cancel>();
  let isStopped = false;

  const send = async (item: OutboxItem): Promise<void> => {
    const setback = await takeStep(item);
    sending.delete(item.id);
    if (isStopped) return;
    if (setback) {
      waits.set(
        item.id,
        clock.after(backoffMs(setback.attempts), () => {
          waits.delete(item.id);
          pump();
        }),
      );
    }
    startReady();
    onSending([...sending.keys()]);
  };

  const startReady = (): void => {
    if (isStopped || !online.get()) return;
    const free = { ...LANE_WIDTHS };
    sending.forEach(({ lane }) => free[lane]--);
    for (const item of readyItems(items())) {
      const lane = laneOf(item);
      if (free[lane] === 0 || sending.has(item.id) || waits.has(item.id)) continue;
      free[lane]--;
      sending.set(item.id, { lane, done: send(item) });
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
