import { getProfile } from '@haulnote/contract/auth/auth.route';
import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import { isVersionMismatch } from '@haulnote/contract/core/version';
import type { DeviceServices } from '../core/device.interface';
import { asFailure, type Failure, type FailureCode } from '../core/failure';
import { ATTEMPTS_BEFORE_FAILED, needsUpload, POSTPONING_CODE } from '../store/outbox/item.rule';
import type { Notice, OutboxItem } from '../store/outbox/outbox.interface';
import { isFileOnly, kindOf, partsOf } from '../store/outbox/outbox.rule';
import type { SendContext } from '../store/outbox/record-kind.interface';
import type { OutboxService } from './outbox.service';

/** Moves an item one step on: its upload, or its record. Gives the failed attempts if it must wait. */
export type TakeStep = (item: OutboxItem) => Promise<{ attempts: number } | void>;

interface StepParts
  extends Pick<DeviceServices, 'online' | 'reportCrash'>, Omit<SendContext, 'parts'> {
  outbox: OutboxService;
  notify(notice: Notice): void;
}

// With these the server has kept the record as evidence, so the item is done and the driver is told.
const NOTICES: Partial<Record<FailureCode | NoteFlag, Notice['reason']>> = {
  trip_cancelled: 'trip_cancelled',
  trip_taken: 'trip_taken',
  after_reassignment: 'trip_taken',
  after_removal: 'stop_removed',
};

// A server restored from a backup may not know a file that it once took.
const namesUnknownMedia = ({ fields = {} }: Failure): boolean =>
  Object.entries(fields).some(([field, problem]) => field.endsWith('Key') && problem === 'unknown');

const tookNothing = ({ kind, code }: Failure): boolean =>
  (kind === 'rejected' && code !== 'id_reused') ||
  kind === 'rate_limited' ||
  isVersionMismatch(kind);

export const createStep = ({
  outbox,
  api,
  socket,
  clock,
  notify,
  online,
  reportCrash,
}: StepParts): TakeStep => {
  const finish = async (
    item: OutboxItem,
    outcome: FailureCode | NoteFlag | null,
  ): Promise<void> => {
    const reason = outcome && NOTICES[outcome];
    if (reason && item.trip) notify({ reason, tripCode: item.trip.code });
    await outbox.progress(item, { state: 'synced', isUnconfirmed: false, lastError: null });
  };

  const fail = async (item: OutboxItem, failure: Failure): ReturnType<TakeStep> => {
    const { kind, code, fields } = failure;
    if (failure.status === 409 && code in NOTICES) return finish(item, code);
    if (kind === 'offline' || kind === 'signed_out' || (kind === 'unreachable' && !online.get()))
      return item;
    // An answer speaks only of its own request: an earlier one that got none may still have landed.
    if (tookNothing(failure)) await outbox.progress(item, { isUnconfirmed: item.isUnconfirmed });
    // The record is not at fault, so it neither fails nor is tried again soon.
    if (isVersionMismatch(kind)) return { attempts: ATTEMPTS_BEFORE_FAILED };
    if (kind === 'rate_limited') {
      await outbox.progress(item, { attempts: 0, lastError: { kind, code } });
      return { attempts: ATTEMPTS_BEFORE_FAILED };
    }
    if (code === POSTPONING_CODE) {
      await outbox.progress(item, { attempts: 0, lastError: { kind, code } });
      // A pull that finds no trip running cuts this wait short.
      return { attempts: Infinity };
    }

    const failed = { attempts: item.attempts + 1, lastError: { kind, code, fields } };
    const isFinal = kind === 'rejected' && !namesUnknownMedia(failure);
    if (isFinal || failed.attempts === ATTEMPTS_BEFORE_FAILED)
      reportCrash({ kind: 'sync_failed', code, recordKind: item.kind, recordId: item.id });
    if (isFinal) return outbox.progress(item, { ...failed, state: 'rejected' });
    if (kind === 'rejected') {
      for (const part of [...partsOf(outbox.items(), item.id).filter(isFileOnly), item])
        await outbox.progress(part, { state: 'queued', storageKey: null });
    }
    await outbox.progress(item, failed);
    return failed;
  };

  /**
   * No network error shows that a request never left: Android repeats one unasked and reports only
   * its last try, and iOS gives a translated sentence. So a record that the driver may still change
   * goes only to a server that has just answered something else.
   */
  const lockOnceServerAnswers = async (item: OutboxItem): Promise<OutboxItem | undefined> => {
    await api.call(getProfile, {}).catch(error => {
      const { kind, status } = asFailure(error);
      if (kind === 'unreachable' || status === undefined) throw error;
    });
    return outbox.markUnconfirmed(item);
  };

  const advance = async (item: OutboxItem): Promise<void> => {
    if (item.file && needsUpload(item)) {
      const storageKey = await api.upload(item.file);
      return outbox.progress(item, {
        storageKey,
        attempts: 0,
        lastError: null,
        state: isFileOnly(item) ? 'synced' : 'queued',
      });
    }
    const { send, isEditableWhileQueued } = kindOf(item);
    const mustLock = isEditableWhileQueued && !item.isUnconfirmed;
    const sendable = mustLock ? await lockOnceServerAnswers(item) : item;
    if (!sendable) return;
    // Where the mark locks nothing, the request need not wait for it.
    if (!sendable.isUnconfirmed) outbox.progress(item, { isUnconfirmed: true });
    const parts = partsOf(outbox.items(), item.id);
    const receipt = await send?.(sendable, { api, socket, clock, parts });
    await finish(item, receipt?.flag ?? null);
  };

  return item => advance(item).catch(error => fail(item, asFailure(error)));
};
