import { useHotkeys } from '@mantine/hooks';

const TAKES_THE_KEYS = '[aria-modal], textarea, select, input:not([type=checkbox])';

/** Keys that act on a list of stops, unless somebody is typing or a dialog is open. */
export const useListKeys = (actions: Record<string, () => void>): void =>
  useHotkeys(
    Object.entries(actions).map(([key, run]) => [
      key,
      event => {
        if ((event.target as HTMLElement).closest(TAKES_THE_KEYS)) return;
        event.preventDefault();
        run();
      },
      { preventDefault: false },
    ]),
    [],
  );
