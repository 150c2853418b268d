import { ignore } from '../core/async.util';
import type { Clock } from '../core/clock';
import type { PickedFile, Pickers } from '../core/device.interface';
import { photoAwaited, photoReceived, type AwaitedPhoto } from '../store/drafts/drafts.slice';
import type { DriverStore } from '../store/store';

/** Behind the camera Android may end the screens or the whole app. This remembers who asked. */
export interface Camera {
  takePhoto(fieldId: string): Promise<PickedFile[]>;
  /** What this field asked for and never received. Null if it is owed nothing. */
  photoOwedTo(fieldId: string): Promise<PickedFile[]> | null;
  markReceived(fieldId: string): void;
}

export const createCamera = (store: DriverStore, pickers: Pickers, clock: Clock): Camera => {
  let shot: Promise<PickedFile[]> | null = null;

  const awaitedBy = (fieldId: string): AwaitedPhoto | null => {
    const { awaitedPhoto } = store.getState().drafts;
    return awaitedPhoto?.fieldId === fieldId ? awaitedPhoto : null;
  };

  return {
    takePhoto: fieldId => {
      store.dispatch(photoAwaited({ fieldId, since: clock.now() }));
      shot = store.commit('drafts').catch(ignore).then(pickers.takePhoto);
      return shot;
    },
    photoOwedTo: fieldId => {
      const awaited = awaitedBy(fieldId);
      return awaited && (shot ??= pickers.recoverPhoto(awaited.since));
    },
    markReceived: fieldId => {
      if (awaitedBy(fieldId)) store.dispatch(photoReceived());
    },
  };
};
