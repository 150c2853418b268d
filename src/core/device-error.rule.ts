/** By the system's words, or the image resizer's on iOS. */
export const isDiskFull = (error: unknown): boolean =>
  /ENOSPC|No space left|Can't save the image/.test(String(error));

export type PickError = 'unreadable' | 'no_camera' | 'storage';

/** A picker could not give what the driver chose. */
export class PickFailed extends Error {
  readonly reason: PickError;

  constructor(reason: PickError) {
    super(reason);
    this.reason = reason;
  }
}

export const rethrowAsUnreadable = (error: unknown): never => {
  throw new PickFailed(isDiskFull(error) ? 'storage' : 'unreadable');
};

/** Why a photo or file was not added. Every step but the picker's is a write to the disk. */
export const pickErrorOf = (error: unknown): PickError =>
  error instanceof PickFailed ? error.reason : 'storage';
