/** Hears how much of some work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** For one stage of the work, which takes the whole from one share to another. */
export const stageOf =
  (whole: OnProgress | undefined, from: number, to: number): OnProgress =>
  share =>
    whole?.(from + share * (to - from));
