import { useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react';

interface OpenDialog {
  id: string;
  dismiss(): void;
}

let stack: OpenDialog[] = [];
const watchers = new Set<() => void>();

const setStack = (dialogs: OpenDialog[]): void => {
  stack = dialogs;
  for (const notify of watchers) notify();
};

const watchStack = (notify: () => void): (() => void) => {
  watchers.add(notify);
  return () => watchers.delete(notify);
};

export const topDialog = (): OpenDialog | undefined => stack.at(-1);

export const useHasOpenDialog = (): boolean =>
  useSyncExternalStore(watchStack, () => stack.length > 0);

/** Counts a dialog among the open ones. What it returns dismisses the dialog, unless another covers it. */
export const useDialogStack = (dismiss: () => void): (() => void) => {
  const id = useId();
  const dismissNow = useEffectEvent(dismiss);
  useEffect(() => {
    setStack([...stack, { id, dismiss: () => dismissNow() }]);
    return () => setStack(stack.filter(dialog => dialog.id !== id));
  }, [id]);
  return () => {
    if (topDialog()?.id === id) dismiss();
  };
};
