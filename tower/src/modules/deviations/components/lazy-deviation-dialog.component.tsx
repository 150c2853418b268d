import { lazy, Suspense, useDeferredValue, type ComponentProps, type ReactNode } from 'react';

const Dialog = lazy(async () => ({
  default: (await import('./deviation-dialog.component')).DeviationDialog,
}));

/** Keeps the views of every kind of evidence out of the live board's download. */
export const DeviationDialog = (props: ComponentProps<typeof Dialog>): ReactNode => {
  // A deferred render waits for the code. A fallback, once shown, would stay for 300 ms.
  const isWanted = useDeferredValue(true, false);
  return <Suspense>{isWanted && <Dialog {...props} />}</Suspense>;
};
