import { useHotkeys } from '@mantine/hooks';

/** Single letters that act on a list's ticked stops, unless a dialog is open. */
export const useListKeys = (actions: Record<string, () => void>): void =>
  useHotkeys(
    Object.entries(actions).map(([key, run]) => [
      key,
      event => (event.target as HTMLElement).closest('[aria-modal]') || run(),
    ]),
  );
