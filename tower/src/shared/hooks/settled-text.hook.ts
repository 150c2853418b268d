import { LIMITS } from '@haulnote/contract/core/limits';
import { useDebouncedValue } from '@mantine/hooks';

const TYPING_PAUSE_MS = 120;

/** What is being typed, fit to search for, once the typist pauses. */
export const useSettledText = (typed: string): string =>
  useDebouncedValue(typed.trim().slice(0, LIMITS.shortText), TYPING_PAUSE_MS)[0];
