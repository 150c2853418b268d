import type { CommonReport, StopAction } from '@haulnote/contract/imports/import.schema';
import type { Tone } from '../../shared/theme';

export const ACTION_TONES: Record<StopAction, Tone> = {
  added: 'done',
  updated: 'action',
  kept: 'neutral',
};

/** The things in the files that the Control Tower does not take. Only with none is an import shown in green. */
export const notTakenIn = ({ declinedCount, unchangeableCount }: CommonReport): number =>
  declinedCount + unchangeableCount;

export const takenIn = ({ changeCount, declinedCount }: CommonReport): number =>
  changeCount - declinedCount;

/** Whether the files hold anything that the Control Tower lacks. */
export const hasNews = ({ added, changeCount }: CommonReport): boolean => added + changeCount > 0;
